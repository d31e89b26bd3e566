import { useEffect } from 'react';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../hooks/useStore';
import { prepareSources } from '../../search/sources/createSearchSources';
import { selectIsLoading } from '../../store/selectors';

/** Brings the indexes up to date when Search comes to the front or gains a permission. */
export function useSourcePreparation(isResumed: boolean): void {
  const { sources } = useRuntime();
  const isLoading = useAppSelector(selectIsLoading);
  const enabledSources = useAppSelector(state => state.settings.enabledSources);
  const grantedPermissions = useAppSelector(
    state => state.device.grantedPermissions,
  );

  useEffect(() => {
    if (isResumed && !isLoading) {
      prepareSources(sources, enabledSources);
    }
  }, [sources, isResumed, isLoading, enabledSources, grantedPermissions]);
}
