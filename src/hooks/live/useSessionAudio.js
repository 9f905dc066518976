import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useRuntime, useServices } from '../../runtime/RuntimeContext';
import { sendUntilAccepted } from './sendUntilAccepted';
import { isFinished } from './sessionReducer';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const getIsForeground = () => AppState.currentState !== 'background';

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
  const isForeground = useSyncExternalStore(subscribeToAppState, getIsForeground);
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
