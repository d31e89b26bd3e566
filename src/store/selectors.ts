import type { PermissionId } from '../types/permission';
import type { WidgetConfig } from '../types/widget';
import type { RootState } from './createStore';

/** True until the first attempt to load stored data has ended. */
export function selectIsLoading(state: RootState): boolean {
  return state.persistence.loadStatus === 'loading';
}

export function selectHasPermission(
  state: RootState,
  permission: PermissionId,
): boolean {
  return state.device.grantedPermissions?.includes(permission) ?? false;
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
