import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { LoadFailure } from '../tools/LoadFailure';
import { ToolScreen } from '../tools/ToolScreen';
import { PermissionOffer } from './PermissionOffer';
import { TimerControls } from './TimerControls';
import { TimerDial } from './TimerDial';
import { TimerSetup } from './TimerSetup';
import { useTimer } from './useTimer';

interface TimerScreenProps {
  onClose: () => void;
}

export function TimerScreen({ onClose }: TimerScreenProps): ReactElement {
  const { t } = useTranslation();
  const { state, hasReadFailed, readState, runCommand } = useTimer();

  if (hasReadFailed || !state) {
    return (
      <ToolScreen title={t('timer.title')} onClose={onClose}>
        {hasReadFailed ? (
          <LoadFailure tool="timer" onRetry={readState} />
        ) : (
          <LoadingIndicator />
        )}
      </ToolScreen>
    );
  }

  const { phase, durationMs, remainingMs } = state;
  if (phase === 'idle') {
    return (
      <TimerSetup
        initialDurationMs={durationMs}
        onStart={newDurationMs =>
          runCommand(timer => timer.start(newDurationMs))
        }
        onClose={onClose}
      />
    );
  }
  return (
    <ToolScreen
      title={t('timer.title')}
      onClose={onClose}
      controls={
        <>
          <PermissionOffer />
          <TimerControls
            phase={phase}
            durationMs={durationMs}
            runCommand={runCommand}
          />
        </>
      }
    >
      <TimerDial
        phase={phase}
        durationMs={durationMs}
        remainingMs={remainingMs}
      />
    </ToolScreen>
  );
}
