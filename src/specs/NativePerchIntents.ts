import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  openWebUrl(url: string): Promise<void>;
  dialNumber(phoneNumber: string): Promise<void>;
  composeMessage(phoneNumber: string): Promise<void>;
  composeEmail(address: string): Promise<void>;
  filterResolvableActions(actions: string[]): Promise<string[]>;
  recognizeSpeech(): Promise<string | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PerchIntents');
