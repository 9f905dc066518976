import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useRuntime, useServices } from '../../runtime/RuntimeContext';
import { sendUntilAccepted } from './sendUntilAccepted';
import { isFinished } from './sessionReducer';

function useIsForeground() {
  const [appState, setAppState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  return appState !== 'background';
}

/**
 * Plays the host's voice while the screen is in front. `room` is from `useSessionRoom`.
 * The returned `status` is 'on', 'muted' or 'failed'.
 */
export function useSessionAudio(code, room) {
  const { realtime } = useRuntime();
  const { voice } = useServices();
  const [status, setStatus] = useState('on');
  const playbackRef = useRef(null);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isJoined = room.status === 'joined';
  const isInSession = room.joinCount > 0 && !isFinished(room.status);
  const isPlaying = status === 'on' && isFocused && isForeground && isInSession;

  // The server stops sending after four unacknowledged chunks, so every chunk is acknowledged.
  useEffect(
    () =>
      realtime.on('session:audio', (chunk, acknowledge) => {
        if (chunk.code !== code) return;
        acknowledge();
        playbackRef.current?.push(chunk);
      }),
    [realtime, code],
  );

  useEffect(() => {
    if (!isJoined) return undefined;
    return sendUntilAccepted(realtime, 'session:mute', { code, isMuted: !isPlaying });
  }, [realtime, code, isJoined, room.joinCount, isPlaying]);

  useEffect(() => {
    if (!isPlaying) return undefined;
    let isCancelled = false;
    const onError = () => isCancelled || setStatus('failed');
    voice.startPlayback({ onError }).then((playback) => {
      if (isCancelled) playback.stop();
      else playbackRef.current = playback;
    }, onError);

    return () => {
      isCancelled = true;
      playbackRef.current?.stop();
      playbackRef.current = null;
    };
  }, [voice, isPlaying]);

  return { status, toggleMute: () => setStatus(status === 'on' ? 'muted' : 'on') };
}
