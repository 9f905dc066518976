import { useCallback, useEffect } from 'react';

import { useRuntime } from '../../runtime/RuntimeContext';
import { sendUntilAccepted } from './sendUntilAccepted';
import { isFinished } from './sessionReducer';
import { useMicrophone } from './useMicrophone';
import { useSessionRoom } from './useSessionRoom';

/** Hosts the session `code` while mounted: sends the page, the verse and the microphone's audio. */
export function useSessionHost({ code, pageId, verseKey = null }) {
  const { realtime } = useRuntime();
  const { status, endReason, listenerCount, joinCount } = useSessionRoom(code, 'host');
  const isJoined = status === 'joined';
  const hasEnded = isFinished(status);

  const onChunk = useCallback(
    (chunk) => realtime.emit('session:audio', { code, ...chunk }),
    [realtime, code],
  );
  const microphone = useMicrophone({ isAvailable: !hasEnded, onChunk });

  // The server does not store the verse, so a change of `listenerCount` sends it again.
  useEffect(() => {
    if (!isJoined) return undefined;
    return sendUntilAccepted(realtime, 'session:page', { code, page: pageId, verseKey });
  }, [realtime, code, isJoined, joinCount, listenerCount, pageId, verseKey]);

  useEffect(() => {
    if (!isJoined) return undefined;
    return sendUntilAccepted(realtime, 'session:microphone', { code, audioOn: microphone.isOn });
  }, [realtime, code, isJoined, joinCount, microphone.isOn]);

  return { status, hasEnded, endReason, listenerCount, microphone };
}
