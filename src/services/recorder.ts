import type { Unsubscribe } from '../types/subscription';

export interface Recording {
  id: string;
  kind: 'voice' | 'screen';
  fileUri: string;
  durationMs: number;
  /** ISO 8601. */
  createdAt: string;
  source: 'mic' | 'internal';
}

export interface RecordingProgress {
  elapsedMs: number;
  /** Peak input level in dBFS, at most 0. */
  levelDb: number;
}

export type RecordingStartResult = 'started' | 'storageFull';

export interface PlaybackListeners {
  onProgress(positionMs: number): void;
  onEnd(): void;
}

/** Plays one voice recording at a time. */
export interface AudioPlayer {
  start(fileUri: string, listeners: PlaybackListeners): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  seek(positionMs: number): Promise<void>;
  stop(): Promise<void>;
}

/** A recording belongs to the process, so it continues after its screen closes. */
export interface RecorderService {
  /** Null when idle. Returns the same object until the progress changes. */
  getProgress(): RecordingProgress | null;
  onProgressChange(listener: () => void): Unsubscribe;
  startRecording(): Promise<RecordingStartResult>;
  stopRecording(): Promise<void>;
  /** Finished voice and screen recordings, in no particular order. */
  listRecordings(): Promise<Recording[]>;
  shareRecording(recording: Recording): Promise<void>;
  deleteRecording(recording: Recording): Promise<void>;
  /** Plays a screen recording in the device's video player. */
  openVideo(recording: Recording): Promise<void>;
  readonly player: AudioPlayer;
}
