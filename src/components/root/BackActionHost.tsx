import {
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { BackActionContext } from '../../hooks/useBackAction';
import { useServices } from '../../hooks/useRuntime';

interface BackActionHostProps {
  isEnabled: boolean;
  onUnhandledBack?: () => void;
  children: ReactNode;
}

/**
 * Both activities share one list of Back listeners, so each root keeps its own
 * stack of actions and subscribes only the top one.
 */
export function BackActionHost({
  isEnabled,
  onUnhandledBack,
  children,
}: BackActionHostProps): ReactElement {
  const { device } = useServices();
  const [actions, setActions] = useState<(() => void)[]>([]);
  const topAction = actions.at(-1) ?? onUnhandledBack;

  const pushAction = useCallback((action: () => void) => {
    setActions(current => [...current, action]);
    return () =>
      setActions(current => current.filter(other => other !== action));
  }, []);

  useEffect(() => {
    if (!isEnabled || !topAction) {
      return undefined;
    }
    return device.onBackPress(() => {
      topAction();
      return true;
    });
  }, [device, isEnabled, topAction]);

  return <BackActionContext value={pushAction}>{children}</BackActionContext>;
}
