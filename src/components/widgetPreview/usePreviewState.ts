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
  installedApps: InstalledApp[];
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
    installedApps: [],
  };

  /** Most redraws change nothing, and must not render every preview again. */
  function mergeState(values: Partial<PhoneState>): void {
    const nextState = { ...state, ...values };
    if (JSON.stringify(nextState) !== JSON.stringify(state)) {
      state = nextState;
      changes.emit();
    }
  }

  /** Merges the result of `read` into the state, now and on each change. */
  function watchSource(
    read: () => Promise<Partial<PhoneState>>,
    onChange: (listener: () => void) => Unsubscribe,
  ): Unsubscribe {
    const refreshState = (): Promise<void> =>
      read().then(mergeState, error => reportError(services, error));
    refreshState();
    return onChange(refreshState);
  }

  async function readApps(): Promise<Partial<PhoneState>> {
    return { installedApps: await apps.listApps() };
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
