import type { Sound } from 'react-native-nitro-sound';
import { createSerialQueue } from '../../utils/createSerialQueue';
import type { AudioPlayer } from '../recorder';

const PROGRESS_INTERVAL_SECONDS = 0.1;

const enqueueOperation = createSerialQueue();

/** The library's `Sound` singleton holds both its recorder and its player. */
export async function loadSoundLibrary(): Promise<
  typeof import('react-native-nitro-sound')
> {
  const library = await import('react-native-nitro-sound');
  library.Sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
  return library;
}

/** Calls are queued because the library rejects them while a file is being prepared. */
function callPlayer(
  call: (sound: typeof Sound) => Promise<string>,
): Promise<void> {
  return enqueueOperation(async () => {
    await call((await loadSoundLibrary()).Sound);
  });
}

export const androidAudioPlayer: AudioPlayer = {
  start: (fileUri, { onProgress, onEnd }) =>
    callPlayer(async sound => {
      await sound.stopPlayer();
      sound.addPlayBackListener(({ currentPosition }) =>
        onProgress(currentPosition),
      );
      sound.addPlaybackEndListener(onEnd);
      return sound.startPlayer(fileUri);
    }),
  pause: () => callPlayer(sound => sound.pausePlayer()),
  resume: () => callPlayer(sound => sound.resumePlayer()),
  seek: positionMs => callPlayer(sound => sound.seekToPlayer(positionMs)),
  stop: () =>
    callPlayer(sound => {
      sound.removePlayBackListener();
      sound.removePlaybackEndListener();
      return sound.stopPlayer();
    }),
};
