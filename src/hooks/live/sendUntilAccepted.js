export const SEND_RETRY_DELAY_MS = 1000;

/** Emits `event` until the server accepts it. Returns a function that cancels further attempts. */
export function sendUntilAccepted(realtime, event, payload) {
  let isCancelled = false;
  let retryTimer = null;

  async function sendEvent() {
    const { ok } = await realtime.emitWithAck(event, payload).catch(() => ({ ok: false }));
    if (!ok && !isCancelled) retryTimer = setTimeout(sendEvent, SEND_RETRY_DELAY_MS);
  }

  sendEvent();
  return () => {
    isCancelled = true;
    clearTimeout(retryTimer);
  };
}
