import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

type ScreenRecording = {
  uri: string;
  durationMs: number;
  createdAtMs: number;
  source: 'mic' | 'internal';
};

export interface Spec extends TurboModule {
  /** Keeps microphone access in the background. Call it while the app is visible. */
  startMicrophoneService(): Promise<void>;
  stopMicrophoneService(): Promise<void>;
  /** The notification's Stop action was tapped, or Android refused the service. */
  readonly onStopRequest: CodegenTypes.EventEmitter<void>;
  /** Unlike `freeSpace` of react-native-fs, this excludes the blocks reserved for the system. */
  getAvailableByteCount(): Promise<number>;
  /** The duration in milliseconds of the complete frames in an ADTS file. */
  measureAudioDuration(path: string): Promise<number>;
  listScreenRecordings(): Promise<ScreenRecording[]>;
  openScreenRecording(uri: string): Promise<void>;
  shareScreenRecording(uri: string): Promise<void>;
  deleteScreenRecording(uri: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PerchRecorder');
