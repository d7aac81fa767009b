import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { camera } from '../../src/platform/camera.js';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(() => null),
}));

function renderCamera(props) {
  render(<camera.BarcodeCamera {...props} />);
  return CameraView.mock.lastCall[0];
}

it.each([
  ['granted', { granted: true, canAskAgain: true }],
  ['undetermined', { granted: false, canAskAgain: true }],
  ['denied', { granted: false, canAskAgain: false }],
])('reports the permission as %s', async (status, permission) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(permission);
  Camera.requestCameraPermissionsAsync.mockResolvedValue(permission);
  expect(await camera.getPermissionStatus()).toBe(status);
  expect(await camera.requestPermission()).toBe(status);
});

it('scans only product barcodes, with the torch as asked', () => {
  expect(renderCamera({ isTorchOn: true })).toMatchObject({
    enableTorch: true,
    barcodeScannerSettings: { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] },
  });
});

it.each([
  ['ean13', '042100005264', '042100005264'],
  ['upc_e', '01234565', '01234565'],
  ['ean8', '01234565', '0000001234565'],
])('reports the %s %s as %s', (type, data, expected) => {
  const onBarcode = jest.fn();
  renderCamera({ onBarcode }).onBarcodeScanned({ type, data });
  expect(onBarcode).toHaveBeenCalledWith(expected);
});

it('reports a camera that fails to start', () => {
  const onError = jest.fn();
  renderCamera({ onError }).onMountError({ message: 'Camera is in use' });
  expect(onError).toHaveBeenCalledTimes(1);
});
