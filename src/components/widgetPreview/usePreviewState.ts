import { weakMapMemoize } from '@reduxjs/toolkit';
import { useSyncExternalStore } from 'react';
import { useServices } from '../../hooks/useRuntime';
import { useAppSelector } from '../../hooks/useStore';
import type { Services } from '../../services';
import type { InstalledApp } from '../../services/apps';
import type { WidgetLiveState } from '../../services/widgets';
import type { Unsubscribe } from '../../types/subscription';
import { createEmitter } from '../../utils/createEmitter';
import { reportError } from '../../utils/telemetry';
import type { ButtonEnvironment } from '../../widget/buttonState';

interface PhoneState extends WidgetLiveState {
  appsById: Map<string, InstalledApp>;
}

export type PreviewState = PhoneState & ButtonEnvironment;

interface PhoneStateStore {
  getState(): PhoneState;
  subscribe(listener: () => void): Unsubscribe;
}

/** Follows the phone while at least one preview is mounted. */
function createPhoneStateStore(services: Services): PhoneStateStore {
  const { apps, widgets } = services;
  const changes = createEmitter();
  let listenerCount = 0;
  let subscriptions: Unsubscribe[] = [];
  let state: PhoneState = {
    nowPlaying: null,
    recentAppIds: [],
    wallpaperPalettes: null,
    appsById: new Map(),
  };

  /** Merges the result of `read` into the state, now and on each change. */
  function watchSource(
    read: () => Promise<Partial<PhoneState>>,
    onChange: (listener: () => void) => Unsubscribe,
  ): Unsubscribe {
    const refreshState = (): Promise<void> =>
      read().then(
        values => {
          state = { ...state, ...values };
          changes.emit();
        },
        error => reportError(services, error),
      );
    refreshState();
    return onChange(refreshState);
  }

  async function readApps(): Promise<Partial<PhoneState>> {
    const installedApps = await apps.listApps();
    return { appsById: new Map(installedApps.map(app => [app.id, app])) };
  }

  return {
    getState: () => state,
    subscribe(listener) {
      const unsubscribe = changes.subscribe(listener);
      if (listenerCount++ === 0) {
        subscriptions = [
          watchSource(widgets.readLiveState, widgets.onRedraw),
          watchSource(readApps, apps.onAppsChange),
        ];
      }
      return () => {
        unsubscribe();
        if (--listenerCount === 0) {
          subscriptions.forEach(stopWatching => stopWatching());
        }
      };
    },
  };
}

// A list of previews shares one store, and so one read.
const getPhoneStateStore = weakMapMemoize(createPhoneStateStore);

/** The state of the phone that a bar shows besides its snapshot. */
export function usePreviewState(): PreviewState {
  const services = useServices();
  const { subscribe, getState } = getPhoneStateStore(services);
  const phoneState = useSyncExternalStore(subscribe, getState);
  const { grantedPermissions, failedButtons } = useAppSelector(
    state => state.device,
  );
  return {
    ...phoneState,
    apiLevel: services.device.apiLevel,
    grantedPermissions,
    failedButtons,
  };
}
