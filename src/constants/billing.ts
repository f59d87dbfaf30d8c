/** The id of the one non-consumable product, the same in App Store Connect and the Play Console. */
export const UNLOCK_PRODUCT_ID = 'zwoelfnacht_unlock';
