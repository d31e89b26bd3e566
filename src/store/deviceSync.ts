import type { Services } from '../services';
import { reportError } from '../utils/telemetry';
import type { AppStore, AppThunk } from './createStore';
import { deviceStateRead } from './deviceSlice';

/**
 * Rereads permissions, widget bindings and action failures from Android.
 * A failed read keeps its previous value and does not affect the others.
 */
export function refreshDeviceState(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const { permissions, widgets } = services;
    const reads = [
      permissions
        .listGranted()
        .then(grantedPermissions => ({ grantedPermissions })),
      widgets.listBindings().then(bindings => ({ bindings })),
      widgets.listFailedButtons().then(failedButtons => ({ failedButtons })),
    ];
    await Promise.all(
      reads.map(read =>
        read.then(
          fields => dispatch(deviceStateRead(fields)),
          error => reportError(services, error),
        ),
      ),
    );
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
