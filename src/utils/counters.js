// The server enforces the same limits.
export const MAX_COUNTER_TARGET = 9999;
export const MAX_COUNTER_COUNT = 200;

/** Returns the target typed in `text`, or null unless it is a whole number within the limit. */
export function parseCounterTarget(text) {
  const digits = text.trim().replace(/^(\d)[.,\s](\d{3})$/, '$1$2');
  const target = /^\d+$/.test(digits) ? Number(digits) : 0;
  return target >= 1 && target <= MAX_COUNTER_TARGET ? target : null;
}
