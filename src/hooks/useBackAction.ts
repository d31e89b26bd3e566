import { createContext, useEffect, useEffectEvent } from 'react';
import type { Unsubscribe } from '../types/subscription';
import { useRequiredContext } from './useRequiredContext';

export const BackActionContext = createContext<
  ((action: () => void) => Unsubscribe) | null
>(null);

/** Runs `action` on Back while `isEnabled`. The action enabled last wins. */
export function useBackAction(action: () => void, isEnabled = true): void {
  const pushAction = useRequiredContext(BackActionContext, 'BackActionContext');
  const runAction = useEffectEvent(action);
  useEffect(
    () => (isEnabled ? pushAction(() => runAction()) : undefined),
    [isEnabled, pushAction],
  );
}
