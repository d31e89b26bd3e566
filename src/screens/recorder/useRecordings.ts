import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../hooks/useRuntime';
import { useSearchWindowState } from '../../hooks/useSearchWindowState';
import type { Recording } from '../../services/recorder';

interface RecordingsModel {
  /** Newest first; null until the first load. */
  recordings: Recording[] | null;
  hasFailed: boolean;
  reloadRecordings: () => void;
}

/**
 * Reloads when a recording ends and when the user returns, since the gallery
 * can delete a video and the notification shade can finish one.
 */
export function useRecordings(isRecording: boolean): RecordingsModel {
  const { recorder } = useServices();
  const { hasFocus, isResumed } = useSearchWindowState();
  const [recordings, setRecordings] = useState<Recording[] | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const reloadRecordings = useCallback(() => {
    recorder.listRecordings().then(
      list => {
        setRecordings(
          list.sort(
            (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
          ),
        );
        setHasFailed(false);
      },
      () => setHasFailed(true),
    );
  }, [recorder]);

  useEffect(() => {
    if (isResumed) {
      reloadRecordings();
    }
  }, [hasFocus, isRecording, isResumed, reloadRecordings]);

  return { recordings, hasFailed, reloadRecordings };
}
