import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  hasRestrictedSettings(): boolean;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PerchDevice');
