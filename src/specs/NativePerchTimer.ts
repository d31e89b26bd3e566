import { TurboModuleRegistry, type TurboModule } from 'react-native';

type TimerState = {
  phase: 'idle' | 'running' | 'paused' | 'finished';
  durationMs: number;
  remainingMs: number;
};

export interface Spec extends TurboModule {
  getState(): Promise<TimerState>;
  start(durationMs: number): Promise<TimerState>;
  pause(): Promise<TimerState>;
  resume(): Promise<TimerState>;
  reset(): Promise<TimerState>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PerchTimer');
