import { useEffect } from 'react';
import { View } from 'react-native';

/** A camera whose `emitScan(text)` acts as a QR code in front of the lens. */
export function createFakeCamera({ permission = 'granted' } = {}) {
  let scanListener = null;

  function QrScanner({ onScan, style }) {
    useEffect(() => subscribeToScans(onScan), [onScan]);
    return <View testID="qr-scanner" style={style} />;
  }

  function subscribeToScans(listener) {
    scanListener = listener;
    return () => {
      scanListener = null;
    };
  }

  const camera = {
    QrScanner,
    permission,
    requestPermission: async () => camera.permission !== 'denied',
    hasPermission: async () => camera.permission !== 'denied',
    emitScan: (text) => scanListener?.(text),
  };
  return camera;
}
