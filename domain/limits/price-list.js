export const PRICE_LIST_LIMITS = { itemLength: 160, unitLength: 24 };
