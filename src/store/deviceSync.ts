import type { Services } from '../services';
import type { AppStore, AppThunk } from './createStore';
import { deviceStateRead } from './deviceSlice';

/** Rereads permissions, widget bindings and action failures from Android. */
export function refreshDeviceState(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { permissions, widgets }) => {
    const [grantedPermissions, bindings, failedButtons] = await Promise.all([
      permissions.listGranted(),
      widgets.listBindings(),
      widgets.listFailedButtons(),
    ]);
    dispatch(deviceStateRead({ grantedPermissions, bindings, failedButtons }));
  };
}

/** Keeps the `device` slice current for the lifetime of the process. */
export function startDeviceSync(store: AppStore, services: Services): void {
  const refreshState = (): Promise<void> =>
    store.dispatch(refreshDeviceState());

  services.device.watchConnectivity(isOnline =>
    store.dispatch(deviceStateRead({ isOnline })),
  );
  services.device.onForegroundChange(isForeground => {
    if (isForeground) {
      refreshState();
    }
  });
  services.widgets.onBindingsChange(refreshState);
  refreshState();
}
