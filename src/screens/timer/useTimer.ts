import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useRuntime';
import { useSearchWindowState } from '../../hooks/useSearchWindowState';
import { useToast } from '../../hooks/useToast';
import type { TimerService, TimerState } from '../../services/timer';

const POLL_INTERVAL_MS = 200;

export type RunTimerCommand = (
  command: (timer: TimerService) => Promise<TimerState>,
) => void;

interface TimerModel {
  /** Null until the first read succeeds. */
  state: TimerState | null;
  hasReadFailed: boolean;
  readState: () => void;
  runCommand: RunTimerCommand;
}

/** Mirrors the native timer, which its alarm and notification also change. */
export function useTimer(): TimerModel {
  const { t } = useTranslation();
  const { timer } = useServices();
  const showToast = useToast();
  const { isResumed } = useSearchWindowState();
  const [state, setState] = useState<TimerState | null>(null);
  const [hasReadFailed, setHasReadFailed] = useState(false);
  const canChangeNatively =
    state?.phase === 'running' || state?.phase === 'finished';

  const readState = useCallback(() => {
    timer.getState().then(
      newState => {
        setState(newState);
        setHasReadFailed(false);
      },
      () => setHasReadFailed(true),
    );
  }, [timer]);

  useEffect(readState, [readState]);
  useEffect(() => {
    if (!isResumed || !canChangeNatively) {
      return undefined;
    }
    const interval = setInterval(readState, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [canChangeNatively, isResumed, readState]);

  return {
    state,
    hasReadFailed,
    readState,
    runCommand(command) {
      command(timer).then(setState, () => showToast(t('timer.failed')));
    },
  };
}
