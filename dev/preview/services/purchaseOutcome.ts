/** Set this localStorage key to `pending` or `unavailable` to make a purchase end that way. */
export const PURCHASE_OUTCOME_STORAGE_KEY = 'tomoni.preview.purchaseOutcome';
