import { randomUUID } from 'expo-crypto';

import { ApiError, isRefusal } from '../api/ApiError';
import { createBackoffTimer } from '../utils/backoff';
import { createQueueStore } from './createQueueStore';

/**
 * The persisted queue of writes that work offline. Writes are sent one at a time, in order, and
 * leave the queue only when the server confirms or refuses them. ./handlers/index.js documents
 * `handlers`.
 */
export function createWriteQueue(options) {
  const { storage, handlers, handlerContext, getUserId, isOnline, saveCache } = options;
  const { store, commit, clear, load } = createQueueStore({ storage, getUserId });
  const retryTimer = createBackoffTimer(flush);
  let activeFlush = null;
  let isStopped = false;

  const getFirstWrite = () => store.getState().writes[0];
  const canSend = () => !isStopped && isOnline() && getFirstWrite() !== undefined;

  /**
   * Resolves once `newWrites` are persisted. Each replaces an earlier write with its key, unless
   * that one was attempted: the server may have committed it, so it must be settled first.
   */
  async function enqueue(newWrites) {
    const writesByKey = new Map(newWrites.map((write) => [write.key, write]));
    await commit(({ writes }) => ({
      writes: [
        ...writes.filter((write) => write.isAttempted || !writesByKey.has(write.key)),
        ...[...writesByKey.values()].map((write) => ({ ...write, id: randomUUID() })),
      ],
    }));
    flush();
  }

  async function markFirstWriteAttempted() {
    await commit(({ writes }) => ({
      writes: writes.map((write, index) => (index === 0 ? { ...write, isAttempted: true } : write)),
    }));
  }

  async function confirmWrite(write, result) {
    const { onConfirmed, rebase } = handlers[write.kind];
    await onConfirmed?.(result, write.payload, handlerContext);
    await saveCache();
    const rebaseSuccessor = (other) =>
      rebase && other.key === write.key
        ? { ...other, payload: rebase(other.payload, result, write.payload) }
        : other;
    await commit(({ writes }) => ({
      writes: writes.filter(({ id }) => id !== write.id).map(rebaseSuccessor),
    }));
  }

  async function dropRefusedWrite(write, error) {
    const report = await handlers[write.kind].onRefused?.(error, write.payload, handlerContext);
    await commit(({ writes, reports }) => {
      const remainingWrites = writes.filter(({ id }) => id !== write.id);
      const isSuperseded = remainingWrites.some(({ key }) => key === write.key);
      return {
        writes: remainingWrites,
        reports: report && !isSuperseded ? [...reports, { ...report, id: write.id }] : reports,
      };
    });
  }

  async function sendWrite(write) {
    const isStillQueued = () => !isStopped && getFirstWrite()?.id === write.id;
    let result;
    try {
      result = await handlers[write.kind].send(write.payload, handlerContext);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (isStillQueued()) await dropRefusedWrite(write, error);
      return;
    }
    if (isStillQueued()) await confirmWrite(write, result);
  }

  async function sendWrites() {
    try {
      while (canSend()) {
        if (getFirstWrite().isAttempted) {
          await sendWrite(getFirstWrite());
          retryTimer.reset();
        } else {
          await markFirstWriteAttempted();
        }
      }
    } catch (error) {
      if (!(error instanceof ApiError)) console.warn('Sending a queued write failed', error);
      if (!isStopped) retryTimer.schedule();
    } finally {
      activeFlush = null;
    }
  }

  /** Sends until the queue is empty or a write fails, which schedules a retry. Never rejects. */
  async function flush() {
    if (!activeFlush && canSend()) activeFlush = sendWrites();
    await activeFlush;
  }

  /** Sends the queue before a request that must not overtake it. Rejects if a write remains. */
  async function drain() {
    await flush();
    if (getFirstWrite() === undefined) return;
    throw new ApiError({ code: isOnline() ? 'writes_unsent' : 'needs_connection' });
  }

  const dismissReports = (reportIds) =>
    commit(({ reports }) => ({ reports: reports.filter(({ id }) => !reportIds.includes(id)) }));

  function stop() {
    isStopped = true;
    retryTimer.reset();
  }

  return { store, load, enqueue, flush, drain, dismissReports, clear, stop };
}
