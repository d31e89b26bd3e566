import type { Unsubscribe } from '../types/subscription';

export interface InstalledApp {
  /** `<user serial number>|<flattened component name>`. */
  id: string;
  label: string;
  iconUri: string;
  isWorkProfile: boolean;
  canUninstall: boolean;
}

/** Each action rejects when Android refuses it or the app is gone. */
export interface AppsService {
  listApps(): Promise<InstalledApp[]>;
  onAppsChange(listener: () => void): Unsubscribe;
  launchApp(appId: string): Promise<void>;
  openAppInfo(appId: string): Promise<void>;
  uninstallApp(appId: string): Promise<void>;
}
