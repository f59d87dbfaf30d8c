import { UNLOCK_PRODUCT_ID } from '../src/constants/billing';
import type { Billing } from '../src/services/billing';
import { BillingError } from '../src/services/billingError';

export const BILLING_OUTCOMES = ['succeed', 'cancel', 'pending', 'timeout', 'fail'] as const;
export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

export const PRICE_OUTCOMES = ['succeed', 'timeout', 'fail'] as const;
type PriceOutcome = (typeof PRICE_OUTCOMES)[number];

export interface FakeBilling extends Billing {
  /**
   * How `buy` ends. With `timeout`, `restore` hangs too; with `fail`, `restore` rejects too; with
   * `cancel`, a `restore` that finds nothing is cancelled at the sign-in prompt.
   */
  outcome: BillingOutcome;
  /** How `getProduct` ends. With `timeout`, it hangs. */
  priceOutcome: PriceOutcome;
  /** With `false`, every request rejects as unavailable, `getProduct` included. */
  isStoreReachable: boolean;
  /** What the store account owns. */
  ownedTransactionIds: string[];
  /** Completes the purchase late: resolves a hanging `buy`, or else notifies the subscribers. */
  completePurchase(): void;
}

export function createFakeBilling(): FakeBilling {
  const listeners = new Set<(txnId: string) => void>();
  const hangingPurchases: ((result: { txnId: string }) => void)[] = [];

  function assertStoreReachable(): void {
    if (!billing.isStoreReachable) throw new BillingError('unavailable');
  }

  function addTransaction(): string {
    const txnId = `fake-transaction-${billing.ownedTransactionIds.length + 1}`;
    billing.ownedTransactionIds = [...billing.ownedTransactionIds, txnId];
    return txnId;
  }

  const billing: FakeBilling = {
    outcome: 'succeed',
    priceOutcome: 'succeed',
    isStoreReachable: true,
    ownedTransactionIds: [],

    async getProduct() {
      assertStoreReachable();
      if (billing.priceOutcome === 'timeout') return new Promise(() => undefined);
      if (billing.priceOutcome === 'fail') throw new BillingError('unavailable');
      return { id: UNLOCK_PRODUCT_ID, localizedPrice: '9,99 €' };
    },

    async buy() {
      assertStoreReachable();
      switch (billing.outcome) {
        case 'succeed':
          return { txnId: addTransaction() };
        case 'timeout':
          return new Promise((resolve) => hangingPurchases.push(resolve));
        case 'cancel':
          throw new BillingError('cancelled');
        case 'pending':
          throw new BillingError('pending');
        case 'fail':
          throw new BillingError('unavailable');
      }
    },

    async restore() {
      assertStoreReachable();
      if (billing.outcome === 'timeout') return new Promise(() => undefined);
      if (billing.outcome === 'fail') throw new BillingError('unavailable');
      if (billing.outcome === 'cancel' && billing.ownedTransactionIds.length === 0) {
        throw new BillingError('cancelled');
      }
      return [...billing.ownedTransactionIds];
    },

    async getOwnedTransactionIds() {
      assertStoreReachable();
      return [...billing.ownedTransactionIds];
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    completePurchase() {
      const txnId = addTransaction();
      if (hangingPurchases.length === 0) listeners.forEach((listener) => listener(txnId));
      hangingPurchases.splice(0).forEach((resolve) => resolve({ txnId }));
    },
  };
  return billing;
}
