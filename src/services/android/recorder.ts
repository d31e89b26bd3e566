import type { EventSubscription } from 'react-native';
import NativePerchRecorder from '../../specs/NativePerchRecorder';
import { createEmitter } from '../../utils/createEmitter';
import { createSerialQueue } from '../../utils/createSerialQueue';
import type {
  RecorderService,
  Recording,
  RecordingProgress,
  RecordingStartResult,
} from '../recorder';
import { androidAudioPlayer, loadSoundLibrary } from './audioPlayer';
import {
  createVoiceFilePath,
  deleteVoiceFile,
  listVoiceFiles,
  shareVoiceFile,
} from './voiceFiles';

const BITS_PER_SECOND = 96_000;
const BYTES_PER_MS = BITS_PER_SECOND / 8 / 1000;
const SAMPLE_RATE_HZ = 44_100;
const SILENCE_DB = -160;
/** The library reports no write error, so a recording ends before storage fills. */
const RESERVED_BYTE_COUNT = 50_000_000;
const MIN_DURATION_MS = 10_000;

const progressChanges = createEmitter();
let progress: RecordingProgress | null = null;
let session: { path: string; stopRequests: EventSubscription } | null = null;
/** Keeps a listing from renaming a file that is being opened or closed. */
const enqueueOperation = createSerialQueue();

function setProgress(value: RecordingProgress | null): void {
  progress = value;
  progressChanges.emit();
}

async function endSession(): Promise<void> {
  if (!session) {
    return;
  }
  const { Sound } = await loadSoundLibrary();
  Sound.removeRecordBackListener();
  // MediaRecorder throws when it captured nothing; what it wrote stays playable.
  await Sound.stopRecorder().catch(error =>
    console.warn('stopRecorder failed', error),
  );
  session.stopRequests.remove();
  session = null;
  setProgress(null);
  await NativePerchRecorder.stopMicrophoneService();
}

function stopRecording(): Promise<void> {
  return enqueueOperation(endSession);
}

async function beginSession(): Promise<RecordingStartResult> {
  if (session) {
    return 'started';
  }
  const availableByteCount = await NativePerchRecorder.getAvailableByteCount();
  const maxDurationMs =
    (availableByteCount - RESERVED_BYTE_COUNT) / BYTES_PER_MS;
  if (maxDurationMs < MIN_DURATION_MS) {
    return 'storageFull';
  }
  const { AudioEncoderAndroidType, OutputFormatAndroidType, Sound } =
    await loadSoundLibrary();
  const path = await createVoiceFilePath();
  session = {
    path,
    stopRequests: NativePerchRecorder.onStopRequest(stopRecording),
  };
  try {
    await NativePerchRecorder.startMicrophoneService();
    // ADTS has no index to write on stop, so the file survives process death.
    await Sound.startRecorder(
      path,
      {
        OutputFormatAndroid: OutputFormatAndroidType.AAC_ADTS,
        AudioEncoderAndroid: AudioEncoderAndroidType.AAC,
        AudioChannels: 1,
        AudioSamplingRate: SAMPLE_RATE_HZ,
        AudioEncodingBitRate: BITS_PER_SECOND,
      },
      true,
    );
  } catch (error) {
    await endSession();
    throw error;
  }
  setProgress({ elapsedMs: 0, levelDb: SILENCE_DB });
  Sound.addRecordBackListener(
    ({ currentPosition, currentMetering = SILENCE_DB }) => {
      // An event can still be in flight when the session ends.
      if (session?.path !== path) {
        return;
      }
      setProgress({ elapsedMs: currentPosition, levelDb: currentMetering });
      if (currentPosition >= maxDurationMs) {
        stopRecording();
      }
    },
  );
  return 'started';
}

async function listScreenRecordings(): Promise<Recording[]> {
  const recordings = await NativePerchRecorder.listScreenRecordings();
  return recordings.map(({ uri, durationMs, createdAtMs, source }) => ({
    id: uri,
    kind: 'screen',
    fileUri: uri,
    durationMs,
    createdAt: new Date(createdAtMs).toISOString(),
    source,
  }));
}

export const androidRecorder: RecorderService = {
  getProgress: () => progress,
  onProgressChange: progressChanges.subscribe,
  startRecording: () => enqueueOperation(beginSession),
  stopRecording,
  listRecordings: async () => [
    ...(await enqueueOperation(() => listVoiceFiles(session?.path))),
    ...(await listScreenRecordings()),
  ],
  // react-native-share treats a content URI as a file path, so Kotlin shares videos.
  shareRecording: recording =>
    recording.kind === 'voice'
      ? shareVoiceFile(recording)
      : NativePerchRecorder.shareScreenRecording(recording.fileUri),
  deleteRecording: recording =>
    recording.kind === 'voice'
      ? deleteVoiceFile(recording)
      : NativePerchRecorder.deleteScreenRecording(recording.fileUri),
  openVideo: ({ fileUri }) => NativePerchRecorder.openScreenRecording(fileUri),
  player: androidAudioPlayer,
};
