import type { ReactElement } from 'react';
import { useSearchWindowState } from '../../hooks/useSearchWindowState';
import { LaunchSession } from './LaunchSession';

/** Starts afresh on each intent. */
export function SearchWindow(): ReactElement {
  const { request, isResumed } = useSearchWindowState();
  return (
    <LaunchSession
      key={request.id}
      initialRequest={request}
      isResumed={isResumed}
    />
  );
}
