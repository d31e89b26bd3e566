import type {
  AudioPlayer,
  PlaybackListeners,
  RecorderService,
  Recording,
  RecordingProgress,
} from '../../src/services/recorder';
import { createEmitter } from '../../src/utils/createEmitter';
import { createId } from '../../src/utils/createId';
import type { FakePhone } from './phone';

const TICK_MS = 100;

export interface FakeRecorder extends RecorderService {
  recordings: Recording[];
  isStorageFull: boolean;
  readonly player: FakePlayer;
}

interface FakePlayer extends AudioPlayer {
  isPlaying(): boolean;
}

function createFakePlayer(getDuration: (uri: string) => number): FakePlayer {
  let interval: ReturnType<typeof setInterval> | undefined;
  let listeners: PlaybackListeners;
  let durationMs = 0;
  let positionMs = 0;

  async function pause(): Promise<void> {
    clearInterval(interval);
    interval = undefined;
  }
  async function resume(): Promise<void> {
    interval ??= setInterval(() => {
      positionMs += TICK_MS;
      listeners.onProgress(positionMs);
      if (positionMs >= durationMs) {
        pause();
        listeners.onEnd();
      }
    }, TICK_MS);
  }

  return {
    start(fileUri, newListeners) {
      listeners = newListeners;
      durationMs = getDuration(fileUri);
      positionMs = 0;
      return resume();
    },
    pause,
    resume,
    async seek(newPositionMs) {
      positionMs = newPositionMs;
    },
    stop: pause,
    isPlaying: () => interval !== undefined,
  };
}

export function createFakeRecorder(phone: FakePhone): FakeRecorder {
  const changes = createEmitter();
  let interval: ReturnType<typeof setInterval>;
  let progress: RecordingProgress | null = null;

  function setElapsed(elapsedMs: number): void {
    const envelope = Math.sin(elapsedMs / 430) * Math.sin(elapsedMs / 170);
    progress = { elapsedMs, levelDb: -48 + 44 * Math.abs(envelope) };
    changes.emit();
  }

  const recorder: FakeRecorder = {
    recordings: [],
    isStorageFull: false,
    getProgress: () => progress,
    onProgressChange: changes.subscribe,
    async startRecording() {
      if (recorder.isStorageFull) {
        return 'storageFull';
      }
      setElapsed(0);
      interval = setInterval(
        () => setElapsed(progress!.elapsedMs + TICK_MS),
        TICK_MS,
      );
      return 'started';
    },
    async stopRecording() {
      clearInterval(interval);
      const id = createId();
      recorder.recordings.push({
        id,
        kind: 'voice',
        fileUri: `file:///recordings/${id}.aac`,
        durationMs: progress!.elapsedMs,
        createdAt: new Date().toISOString(),
        source: 'mic',
      });
      progress = null;
      changes.emit();
    },
    listRecordings: async () => [...recorder.recordings],
    shareRecording: ({ fileUri }) => phone.openTarget('share', fileUri),
    async deleteRecording({ id }) {
      recorder.recordings = recorder.recordings.filter(item => item.id !== id);
    },
    openVideo: ({ fileUri }) => phone.openTarget('video', fileUri),
    player: createFakePlayer(
      uri => recorder.recordings.find(item => item.fileUri === uri)!.durationMs,
    ),
  };
  return recorder;
}
