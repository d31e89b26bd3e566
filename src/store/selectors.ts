import type { PermissionId } from '../types/permission';
import type { WidgetConfig } from '../types/widget';
import type { RootState } from './createStore';

/** True until the first attempt to load stored data has ended. */
export function selectIsLoading(state: RootState): boolean {
  return state.persistence.loadStatus === 'loading';
}

type StorageFault = 'newerVersion' | 'readFailed' | 'writeFailed' | 'corrupt';

/** The most urgent storage fault, or null when there is none. */
export function selectStorageFault(state: RootState): StorageFault | null {
  const { loadStatus, hasWriteFailed, corruptKinds } = state.persistence;
  if (loadStatus === 'newerVersion') {
    return 'newerVersion';
  }
  if (loadStatus === 'failed') {
    return 'readFailed';
  }
  if (hasWriteFailed) {
    return 'writeFailed';
  }
  return corruptKinds.length > 0 ? 'corrupt' : null;
}

/** Undefined until the permissions have been read. */
export function selectIsGranted(
  state: RootState,
  permission: PermissionId,
): boolean | undefined {
  return state.device.grantedPermissions?.includes(permission);
}

export function selectHasPermission(
  state: RootState,
  permission: PermissionId,
): boolean {
  return selectIsGranted(state, permission) ?? false;
}

/** The config shown by `widgetId`; undefined for the default bar or no widget. */
export function selectWidgetConfig(
  state: RootState,
  widgetId: number | null,
): WidgetConfig | undefined {
  const configId = state.device.bindings?.find(
    binding => binding.widgetId === widgetId,
  )?.configId;
  return state.configs.find(config => config.id === configId);
}
