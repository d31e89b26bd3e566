import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../../hooks/useRuntime';
import { useSearchWindowState } from '../../hooks/useSearchWindowState';
import type { RecordingProgress } from '../../services/recorder';

/**
 * Updates only while the window is resumed. React Native queues every view
 * update of a paused activity, and applies the whole queue on resume.
 */
export function useRecordingProgress(): RecordingProgress | null {
  const { recorder } = useServices();
  const { isResumed } = useSearchWindowState();
  const subscribe = useCallback(
    (listener: () => void) =>
      isResumed ? recorder.onProgressChange(listener) : () => undefined,
    [isResumed, recorder],
  );
  return useSyncExternalStore(subscribe, recorder.getProgress);
}
