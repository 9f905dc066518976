import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/** Resolves to the first truthy result of `predicate`. */
export async function waitUntil(predicate, timeoutMs = 20_000) {
  const deadline = Date.now() + timeoutMs;
  do {
    const result = await predicate();
    if (result) return result;
    await setTimeout(POLL_INTERVAL_MS);
  } while (Date.now() < deadline);
  throw new Error(`The predicate stayed false for ${timeoutMs} ms: ${predicate}`);
}
