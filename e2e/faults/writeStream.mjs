import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';

import { sendRequest } from '../support/api.mjs';
import { waitUntil } from '../support/waitUntil.mjs';

const RETRY_TIMEOUT_MS = 90_000;
const WRITE_INTERVAL_MS = 20;

/**
 * Each of `writers`, a `{ user, parts }`, claims and marks their parts one after another, and
 * repeats a request that got no answer or a 503. `acknowledgedParts` holds each success's body.
 */
export function startWriteStream(writers) {
  const acknowledgedParts = [];

  async function sendAction(user, part, action, body) {
    const path = `/api/parts/${part.id}/${action}`;
    const response = await waitUntil(async () => {
      const attempt = await sendRequest(user, 'POST', path, body).catch(() => null);
      return attempt?.status !== 503 && attempt;
    }, RETRY_TIMEOUT_MS);
    if (response.status === 200) acknowledgedParts.push(response.body);
    // Only a repeated claim whose first attempt committed is refused.
    else assert.deepEqual([action, response.body.code], ['claim', 'part_changed']);
    await setTimeout(WRITE_INTERVAL_MS);
  }

  async function writeParts({ user, parts }) {
    for (const part of parts) {
      await sendAction(user, part, 'claim', { version: part.version });
      const mark = { version: part.version + 1, viaPrint: true, readAt: new Date().toISOString() };
      await sendAction(user, part, 'read', mark);
    }
  }

  return { acknowledgedParts, finished: Promise.all(writers.map(writeParts)) };
}
