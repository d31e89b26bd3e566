import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  listGranted(): Promise<string[]>;
  openSystemSettings(permissionId: string): Promise<void>;
  openAppInfo(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PerchPermissions');
