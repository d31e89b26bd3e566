import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  beginSession(): Promise<void>;
  endSession(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PerchPrivateBrowsing');
