import type { AudioPlayer } from '../recorder';

type SoundLibrary = typeof import('react-native-nitro-sound');

const PROGRESS_INTERVAL_SECONDS = 0.1;

/** The library's singleton, which holds both its recorder and its player. */
export async function loadSoundLibrary(): Promise<SoundLibrary> {
  const library = await import('react-native-nitro-sound');
  library.Sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
  return library;
}

export const androidAudioPlayer: AudioPlayer = {
  async start(fileUri, { onProgress, onEnd }) {
    const { Sound } = await loadSoundLibrary();
    await Sound.stopPlayer();
    Sound.addPlayBackListener(({ currentPosition }) =>
      onProgress(currentPosition),
    );
    Sound.addPlaybackEndListener(() => onEnd());
    await Sound.startPlayer(fileUri);
  },
  async pause() {
    const { Sound } = await loadSoundLibrary();
    await Sound.pausePlayer();
  },
  async resume() {
    const { Sound } = await loadSoundLibrary();
    await Sound.resumePlayer();
  },
  async seek(positionMs) {
    const { Sound } = await loadSoundLibrary();
    await Sound.seekToPlayer(positionMs);
  },
  async stop() {
    const { Sound } = await loadSoundLibrary();
    Sound.removePlayBackListener();
    Sound.removePlaybackEndListener();
    await Sound.stopPlayer();
  },
};
