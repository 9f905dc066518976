import { Camera, CameraView } from 'expo-camera';

const BARCODE_SETTINGS = { barcodeTypes: ['qr'] };

function QrScanner({ onScan, style }) {
  return (
    <CameraView
      style={style}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

export const camera = {
  QrScanner,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
};
