import { useSyncExternalStore } from 'react';
import type { SearchWindowState } from '../services/searchWindow';
import { useServices } from './useRuntime';

export function useSearchWindowState(): SearchWindowState {
  const { searchWindow } = useServices();
  return useSyncExternalStore(
    searchWindow.onStateChange,
    searchWindow.getState,
  );
}
