import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  VisionCamera,
  type CameraDevice,
  type CameraRef,
} from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { QrCameraProps } from '../qrCamera';

/** The hook recreates its output when this array's identity changes. */
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

/** `useCameraDevice` is avoided because it reports loading and absence alike. */
async function findCameraDevice(): Promise<CameraDevice | undefined> {
  const factory = await VisionCamera.createDeviceFactory();
  return factory.getDefaultCamera('back') ?? factory.cameraDevices[0];
}

export default function QrCamera({
  isActive,
  isTorchOn,
  onScan,
  onStatusChange,
  onDeviceFound,
}: QrCameraProps): ReactElement | null {
  const cameraRef = useRef<CameraRef>(null);
  const [device, setDevice] = useState<CameraDevice>();
  const [isRunning, setIsRunning] = useState(false);

  const scannerOutput = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      const text = barcodes.find(({ rawValue }) => rawValue)?.rawValue;
      if (text) {
        onScan(text);
      }
    },
    // A frame can fail while the camera closes; the next one is decoded afresh.
    onError: error => console.warn('Frame decoding failed', error),
  });

  const reportFailure = (error: unknown): void => {
    console.warn('Camera failed', error);
    onStatusChange('failed');
  };
  const loadDevice = useEffectEvent((): void => {
    findCameraDevice().then(foundDevice => {
      setDevice(foundDevice);
      if (foundDevice) {
        onDeviceFound({ hasTorch: foundDevice.hasTorch });
      } else {
        onStatusChange('missing');
      }
    }, reportFailure);
  });
  useEffect(() => loadDevice(), []);

  // The `torchMode` prop applies before the camera opens, which CameraX rejects.
  useEffect(() => {
    if (isRunning && device?.hasTorch) {
      cameraRef.current?.controller
        ?.setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(error => console.warn('setTorchMode failed', error));
    }
  }, [device, isRunning, isTorchOn]);

  if (!device) {
    return null;
  }
  return (
    <Camera
      ref={cameraRef}
      device={device}
      outputs={[scannerOutput]}
      isActive={isActive}
      // The default SurfaceView ignores rounded corners and window translucency.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => {
        setIsRunning(true);
        onStatusChange('running');
      }}
      onStopped={() => setIsRunning(false)}
      onInterruptionStarted={() => onStatusChange('busy')}
      onError={reportFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}
