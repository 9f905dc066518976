export const BAB_COUNT = 100;

/** The closing prayer is stored and addressed as the bab after the last: `cevsen:bab101`. */
export const CLOSING_PRAYER_BAB = BAB_COUNT + 1;
