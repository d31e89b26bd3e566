import {
  useEffect,
  useEffectEvent,
  type ComponentType,
  type ReactElement,
} from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { CameraStatus, QrCameraProps } from '../../src/services/qrCamera';
import { createEmitter } from '../../src/utils/createEmitter';
import type { FakePhone } from './phone';
import { FakeGradient } from './views';

const SAMPLE_CODE = 'https://menu.example.com/lunch?table=12';

export interface FakeCamera {
  /** What the next mount reports. */
  status: CameraStatus;
  hasTorch: boolean;
  isActive: boolean;
  isTorchOn: boolean;
  /** Holds a code in front of the camera. In the preview, a tap does so too. */
  showCode(text: string): void;
  QrCamera: ComponentType<QrCameraProps>;
}

export function createFakeCamera(phone: FakePhone): FakeCamera {
  const codes = createEmitter<string>();

  function QrCamera({
    isActive,
    isTorchOn,
    onScan,
    onStatusChange,
    onDeviceFound,
  }: QrCameraProps): ReactElement {
    const openCamera = useEffectEvent(() => {
      onDeviceFound({ hasTorch: camera.hasTorch });
      onStatusChange(
        phone.grantedPermissions.has('camera') ? camera.status : 'failed',
      );
    });
    useEffect(() => openCamera(), []);
    useEffect(() => {
      Object.assign(camera, { isActive, isTorchOn });
      return () => {
        Object.assign(camera, { isActive: false, isTorchOn: false });
      };
    }, [isActive, isTorchOn]);
    useEffect(
      () => (isActive ? codes.subscribe(onScan) : undefined),
      [isActive, onScan],
    );
    return (
      <Pressable
        aria-hidden
        onPress={() => camera.showCode(SAMPLE_CODE)}
        style={StyleSheet.absoluteFill}
      >
        <FakeGradient
          angle={150}
          colors={isTorchOn ? ['#EADFCB', '#A8957C'] : ['#8C7B68', '#3A4148']}
          style={StyleSheet.absoluteFill}
        />
      </Pressable>
    );
  }

  const camera: FakeCamera = {
    status: 'running',
    hasTorch: true,
    isActive: false,
    isTorchOn: false,
    showCode: codes.emit,
    QrCamera,
  };
  return camera;
}
