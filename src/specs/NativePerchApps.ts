import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

type NativeApp = {
  id: string;
  label: string;
  iconUri: string;
  isWorkProfile: boolean;
  canUninstall: boolean;
};

export interface Spec extends TurboModule {
  listApps(): Promise<NativeApp[]>;
  launchApp(appId: string): Promise<void>;
  openAppInfo(appId: string): Promise<void>;
  uninstallApp(appId: string): Promise<void>;
  readonly onAppsChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PerchApps');
