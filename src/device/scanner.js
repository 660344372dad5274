import { Camera, CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { StyleSheet } from 'react-native';

const ONLY_QR = { barcodeTypes: ['qr'] };

// Android's `data` is tidied for display, and its `raw` is the code itself. iOS has only `data`.
const textOf = ({ raw, data }) => raw || data;

const CodeCamera = ({ isTorchOn, onCode, onError }) => {
  // Nobody touches the screen while a queue boards, so it would go to sleep.
  useKeepAwake();

  return (
    <CameraView
      barcodeScannerSettings={ONLY_QR}
      enableTorch={isTorchOn}
      onBarcodeScanned={(barcode) => onCode(textOf(barcode))}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
};

export default {
  /** Both give `{ granted, canAskAgain }`. */
  getPermission: () => Camera.getCameraPermissionsAsync(),
  requestPermission: () => Camera.requestCameraPermissionsAsync(),
  /** Fills its parent, and calls `onCode` again and again while a code is in view. */
  Camera: CodeCamera,
};
