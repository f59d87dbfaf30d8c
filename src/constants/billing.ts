/** The id of the one non-consumable product, the same in App Store Connect and the Play Console. */
export const UNLOCK_PRODUCT_ID = 'zwoelfnacht_unlock';

/** How long a screen waits for the store before it offers a retry. */
export const BILLING_TIMEOUT_MS = 20_000;
