export type CameraStatus =
  'starting' | 'running' | 'busy' | 'missing' | 'failed';

/** A viewfinder that fills its parent. Mount it only with the camera permission. */
export interface QrCameraProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Runs for every frame that holds a code. */
  onScan: (text: string) => void;
  /** Reports each change from the initial `starting`. */
  onStatusChange: (status: CameraStatus) => void;
  onDeviceFound: (device: { hasTorch: boolean }) => void;
}
