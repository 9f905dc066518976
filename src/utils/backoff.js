const INITIAL_DELAY_MS = 500;
const MAX_DELAY_MS = 15_000;

/** Exponential backoff with jitter, so that phones do not all return to a restarted server at once. */
function getBackoffDelay(failureCount) {
  return Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** failureCount) * (0.5 + Math.random() / 2);
}

/** Holds at most one scheduled call of `task`, each later than the previous one until `reset`. */
export function createBackoffTimer(task) {
  let timeoutId;
  let failureCount = 0;
  return {
    schedule() {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(task, getBackoffDelay(failureCount++));
    },
    reset() {
      clearTimeout(timeoutId);
      failureCount = 0;
    },
  };
}
