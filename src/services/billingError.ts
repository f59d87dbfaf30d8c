/** `unavailable` covers every failure of the store: offline, refused, or an unverified purchase. */
export type BillingErrorReason = 'cancelled' | 'unavailable' | 'pending';

export class BillingError extends Error {
  readonly reason: BillingErrorReason;

  constructor(reason: BillingErrorReason, options?: ErrorOptions) {
    super(`Billing request ended with reason "${reason}"`, options);
    this.name = 'BillingError';
    this.reason = reason;
  }
}
