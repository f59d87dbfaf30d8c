import * as v from 'valibot';
import { BILLING_OUTCOMES, PRICE_OUTCOMES } from './billing.fake';
import { SCENARIO_NAMES } from './scenarios/scenarios';

export const PERMISSION_RESULTS = ['granted', 'denied'] as const;

/** What the dev panel sets. In the preview, the same names are URL parameters. */
export const devOptionsSchema = v.partial(
  v.object({
    scenario: v.picklist(SCENARIO_NAMES),
    /** A local date and time such as `2026-12-24T17:50`, or empty for the system clock. */
    now: v.string(),
    unlocked: v.picklist(['0', '1']),
    billingOutcome: v.picklist(BILLING_OUTCOMES),
    priceOutcome: v.picklist(PRICE_OUTCOMES),
    photoPermission: v.picklist(PERMISSION_RESULTS),
    notificationPermission: v.picklist(PERMISSION_RESULTS),
    authenticationFailure: v.picklist(['0', '1']),
    storageFailure: v.picklist(['0', '1']),
  }),
);

export type DevOptions = v.InferOutput<typeof devOptionsSchema>;
