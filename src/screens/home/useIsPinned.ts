import { useAppSelector } from '../../hooks/useStore';

/** Whether a widget on the home screen shows `configId`; undefined until known. */
export function useIsPinned(configId: string): boolean | undefined {
  return useAppSelector(state =>
    state.device.bindings?.some(binding => binding.configId === configId),
  );
}
