/** The paid feature from which the user came to the purchase. */
export type PaidFeature = 'nights' | 'shareCard' | 'months' | 'yearReview' | 'transition' | 'pdf';
