import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  hasRestrictedSettings(): boolean;
  setNavigationBarDark(isDark: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PerchDevice');
