import NativePerchApps from '../../specs/NativePerchApps';
import type { AppsService } from '../apps';
import { toUnsubscribe } from './toUnsubscribe';

export const androidApps: AppsService = {
  listApps: () => NativePerchApps.listApps(),
  onAppsChange: listener =>
    toUnsubscribe(NativePerchApps.onAppsChange(listener)),
  launchApp: appId => NativePerchApps.launchApp(appId),
  openAppInfo: appId => NativePerchApps.openAppInfo(appId),
  uninstallApp: appId => NativePerchApps.uninstallApp(appId),
};
