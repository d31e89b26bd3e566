import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useRuntime';
import { useSearchWindowState } from '../../hooks/useSearchWindowState';
import { useToast } from '../../hooks/useToast';
import type { Recording } from '../../services/recorder';

export interface Playback {
  recordingId: string;
  isPlaying: boolean;
  positionMs: number;
}

export interface PlaybackControls {
  start: (recording: Recording) => void;
  setPlaying: (isPlaying: boolean) => void;
  seek: (positionMs: number) => void;
  stop: () => void;
}

/** Playback pauses with the window, which covers a call, and stops with the screen. */
export function usePlayback(): [Playback | null, PlaybackControls] {
  const { t } = useTranslation();
  const { player } = useServices().recorder;
  const showToast = useToast();
  const { isResumed } = useSearchWindowState();
  const [playback, setPlayback] = useState<Playback | null>(null);

  const controls = useMemo((): PlaybackControls => {
    const updatePlayback = (changes: Partial<Playback>): void =>
      setPlayback(current => current && { ...current, ...changes });
    const watchCall = (call: Promise<void>): void => {
      call.catch(() => {
        setPlayback(null);
        showToast(t('recorder.errors.play'));
      });
    };
    const stopPlayback = (): void => {
      setPlayback(null);
      watchCall(player.stop());
    };
    return {
      start({ id, fileUri }) {
        setPlayback({ recordingId: id, isPlaying: true, positionMs: 0 });
        watchCall(
          player.start(fileUri, {
            onProgress: positionMs => updatePlayback({ positionMs }),
            onEnd: stopPlayback,
          }),
        );
      },
      setPlaying(isPlaying) {
        updatePlayback({ isPlaying });
        watchCall(isPlaying ? player.resume() : player.pause());
      },
      seek(positionMs) {
        updatePlayback({ positionMs });
        watchCall(player.seek(positionMs));
      },
      stop: stopPlayback,
    };
  }, [player, showToast, t]);

  const mustPause = !isResumed && playback?.isPlaying;
  useEffect(() => {
    if (mustPause) {
      controls.setPlaying(false);
    }
  }, [controls, mustPause]);
  useEffect(() => controls.stop, [controls]);

  return [playback, controls];
}
