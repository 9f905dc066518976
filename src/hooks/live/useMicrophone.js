import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { useServices } from '../../runtime/RuntimeContext';

/**
 * Captures while `status` is 'on' and `isAvailable`. The other statuses are 'off', 'requesting',
 * and the three that need a notice: 'denied', 'interrupted' and 'failed'. Only the host turns the
 * microphone back on. `level` is a shared value, so the meter moves without renders.
 */
export function useMicrophone({ isAvailable, onChunk }) {
  const { voice } = useServices();
  const navigation = useNavigation();
  const [status, setStatus] = useState('off');
  const level = useSharedValue(0);
  const isOn = status === 'on' && isAvailable;

  async function turnOn() {
    setStatus('requesting');
    const nextStatus = await voice.requestMicrophonePermission().then(
      (isGranted) => (isGranted ? 'on' : 'denied'),
      () => 'failed',
    );
    setStatus((currentStatus) => (currentStatus === 'requesting' ? nextStatus : currentStatus));
  }

  useEffect(() => {
    if (!isOn) return undefined;
    let capture = null;
    let isCancelled = false;

    function releaseMicrophone() {
      isCancelled = true;
      capture?.stop();
    }

    // Releases without waiting for a render, which a suspended app does not get.
    function onInterrupt() {
      releaseMicrophone();
      setStatus('interrupted');
    }

    voice.startCapture({ onChunk, onInterrupt, onLevel: (value) => level.set(value) }).then(
      (startedCapture) => {
        capture = startedCapture;
        if (isCancelled) capture.stop();
      },
      () => isCancelled || setStatus('failed'),
    );
    const removeBlurListener = navigation.addListener('blur', onInterrupt);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') onInterrupt();
    });

    return () => {
      releaseMicrophone();
      removeBlurListener();
      subscription.remove();
      level.set(0);
    };
  }, [isOn, voice, navigation, onChunk, level]);

  return { status, isOn, level, turnOn, turnOff: () => setStatus('off') };
}
