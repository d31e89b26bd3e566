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

/** Reads the phone when the first preview mounts, and on each resume while one is mounted. */
function createPhoneStateStore(services: Services): PhoneStateStore {
  const changes = createEmitter();
  let listenerCount = 0;
  let state: PhoneState = {
    nowPlaying: null,
    recentAppIds: [],
    wallpaperPalettes: null,
    appsById: new Map(),
  };

  async function refreshState(): Promise<void> {
    try {
      const [liveState, apps] = await Promise.all([
        services.widgets.readLiveState(),
        services.apps.listApps(),
      ]);
      const appsById = new Map(apps.map(app => [app.id, app]));
      state = { ...liveState, appsById };
      changes.emit();
    } catch (error) {
      reportError(services, error);
    }
  }

  services.device.onForegroundChange(isForeground => {
    if (isForeground && listenerCount > 0) {
      refreshState();
    }
  });

  return {
    getState: () => state,
    subscribe(listener) {
      const unsubscribe = changes.subscribe(listener);
      if (listenerCount++ === 0) {
        refreshState();
      }
      return () => {
        listenerCount--;
        unsubscribe();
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
