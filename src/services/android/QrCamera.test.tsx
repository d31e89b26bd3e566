import { act, render } from '@testing-library/react-native';
import { Camera, VisionCamera } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import QrCamera from './QrCamera';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  VisionCamera: { createDeviceFactory: jest.fn() },
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const BACK_CAMERA = { position: 'back', hasTorch: true };
const FRONT_CAMERA = { position: 'front', hasTorch: false };

async function renderCamera(cameraDevices) {
  VisionCamera.createDeviceFactory.mockResolvedValue({
    cameraDevices,
    getDefaultCamera: position =>
      cameraDevices.find(device => device.position === position),
  });
  const listeners = {
    onScan: jest.fn(),
    onStatusChange: jest.fn(),
    onDeviceFound: jest.fn(),
  };
  render(<QrCamera isActive isTorchOn {...listeners} />);
  await act(async () => undefined);
  return listeners;
}

const getCameraProps = () => Camera.mock.lastCall[0];

test('prefers the back camera', async () => {
  await renderCamera([FRONT_CAMERA, BACK_CAMERA]);
  expect(getCameraProps().device).toBe(BACK_CAMERA);
});

test('uses the front camera when there is no other', async () => {
  const { onDeviceFound } = await renderCamera([FRONT_CAMERA]);
  expect(getCameraProps().device).toBe(FRONT_CAMERA);
  expect(onDeviceFound).toHaveBeenCalledWith({ hasTorch: false });
});

test('reports a device without a camera', async () => {
  const { onStatusChange } = await renderCamera([]);
  expect(onStatusChange).toHaveBeenCalledWith('missing');
});

test('reports an interruption as busy', async () => {
  const { onStatusChange } = await renderCamera([BACK_CAMERA]);
  getCameraProps().onInterruptionStarted('unknown');
  expect(onStatusChange).toHaveBeenCalledWith('busy');
});

test('reports only codes that hold text', async () => {
  const { onScan } = await renderCamera([BACK_CAMERA]);
  const { onBarcodeScanned } = useBarcodeScannerOutput.mock.lastCall[0];
  onBarcodeScanned([]);
  onBarcodeScanned([{ rawValue: undefined }, { rawValue: 'hello' }]);
  expect(onScan.mock.calls).toEqual([['hello']]);
});

test('sets the torch only once the camera has started', async () => {
  await renderCamera([BACK_CAMERA]);
  const setTorchMode = jest.fn(async () => undefined);
  getCameraProps().ref.current = { controller: { setTorchMode } };
  expect(getCameraProps().torchMode).toBeUndefined();
  act(() => getCameraProps().onStarted());
  expect(setTorchMode.mock.calls).toEqual([['on']]);
});
