import type { AppsService, InstalledApp } from '../../src/services/apps';
import { createEmitter } from '../../src/utils/createEmitter';
import type { FakePhone } from './phone';

export interface FakeApps extends AppsService {
  setInstalledApps(apps: InstalledApp[]): void;
}

export function createFakeApps(
  phone: FakePhone,
  initialApps: InstalledApp[],
): FakeApps {
  const changes = createEmitter();
  let installedApps = initialApps;

  function setInstalledApps(apps: InstalledApp[]): void {
    installedApps = apps;
    changes.emit();
  }

  async function openAppTarget(kind: string, appId: string): Promise<void> {
    const app = installedApps.find(({ id }) => id === appId);
    if (!app) {
      throw new Error(`No installed app has appId "${appId}"`);
    }
    await phone.openTarget(kind, app.label);
  }

  return {
    setInstalledApps,
    listApps: async () => installedApps,
    onAppsChange: changes.subscribe,
    launchApp: appId => openAppTarget('app', appId),
    openAppInfo: appId => openAppTarget('appInfo', appId),
    async uninstallApp(appId) {
      await openAppTarget('uninstall', appId);
      setInstalledApps(installedApps.filter(({ id }) => id !== appId));
    },
  };
}
