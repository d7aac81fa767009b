import { CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

const SCANNER_SETTINGS = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };

/** Fills its parent with the back camera, and calls `onBarcode(digits)` while one is in view. */
export default function BarcodeCamera({ isTorchOn, onBarcode, onError }) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      // Padded to 13 digits, an EAN-8 cannot be mistaken for another product's UPC-E.
      onBarcodeScanned={({ type, data }) =>
        onBarcode(type === 'ean8' ? data.padStart(13, '0') : data)
      }
      onMountError={() => onError()}
    />
  );
}
