import { useCallback, useEffect, useReducer } from 'react';

import { useRuntime } from '../../runtime/RuntimeContext';
import { initialSessionState, isFinished, reduceSession } from './sessionReducer';

const SESSION_EVENTS = ['session:page', 'session:microphone', 'session:presence', 'session:end'];
const JOIN_RETRY_DELAY_MS = 5000;

/**
 * Stays in the session `code` as 'host' or 'listener' while mounted, and returns its state (see
 * sessionReducer.js) with `retryJoin`. Unmounting leaves, which for the host ends the session.
 */
export function useSessionRoom(code, role) {
  const { realtime } = useRuntime();
  const [state, dispatch] = useReducer(reduceSession, initialSessionState);
  const hasFinished = isFinished(state.status);

  const retryJoin = useCallback(async () => {
    const payload = await realtime
      .emitWithAck('session:join', { code, role })
      .catch((error) => ({ ok: false, code: error.code }));
    dispatch({ event: 'session:join', payload });
  }, [realtime, code, role]);

  useEffect(() => {
    if (hasFinished) return undefined;
    const cleanups = [
      ...SESSION_EVENTS.map((event) =>
        realtime.on(event, (payload) => payload.code === code && dispatch({ event, payload })),
      ),
      realtime.on('disconnect', () => dispatch({ event: 'disconnect' })),
      realtime.joinRoom({
        joinEvent: 'session:join',
        leaveEvent: 'session:leave',
        payload: { code, role },
        onJoin: (payload) => dispatch({ event: 'session:join', payload }),
      }),
    ];
    return () => cleanups.forEach((cleanup) => cleanup());
  }, [realtime, code, role, hasFinished]);

  // While the socket cannot connect, the retry also turns the wait into an error with a cause.
  const isAwaitingJoin = !hasFinished && (state.status === 'connecting' || state.error !== null);
  useEffect(() => {
    if (!isAwaitingJoin) return undefined;
    const timer = setTimeout(retryJoin, JOIN_RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isAwaitingJoin, state.error, retryJoin]);

  return { ...state, retryJoin };
}
