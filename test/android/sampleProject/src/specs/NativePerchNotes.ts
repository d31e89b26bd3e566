import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  countWords(text: string, limit: number): Promise<number>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PerchNotes');
