import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useServices } from '../../hooks/useRuntime';
import type { ThemeMode } from '../../types/settings';
import { reportError } from '../../utils/telemetry';
import { BackActionHost } from './BackActionHost';
import { NavigationBarStyle } from './NavigationBarStyle';
import { RecoveryScreen } from './RecoveryScreen';
import { SheetHost } from './SheetHost';
import { ThemeHost } from './ThemeHost';
import { ToastHost } from './ToastHost';

interface WindowShellProps {
  themeMode: ThemeMode;
  /** False while another activity receives Back. */
  isResumed?: boolean;
  /** Consumes a Back press that no sheet or screen has claimed. */
  onUnhandledBack?: () => void;
  children: ReactNode;
}

/** The theme, Back handling, sheets, toasts and error recovery of one activity. */
export function WindowShell({
  themeMode,
  isResumed = true,
  onUnhandledBack,
  children,
}: WindowShellProps): ReactElement {
  const services = useServices();
  return (
    <ThemeHost themeMode={themeMode}>
      {isResumed && <NavigationBarStyle />}
      <BackActionHost isEnabled={isResumed} onUnhandledBack={onUnhandledBack}>
        <ErrorBoundary
          FallbackComponent={RecoveryScreen}
          onError={error => reportError(services, error)}
        >
          <ToastHost>
            <SheetHost>{children}</SheetHost>
          </ToastHost>
        </ErrorBoundary>
      </BackActionHost>
    </ThemeHost>
  );
}
