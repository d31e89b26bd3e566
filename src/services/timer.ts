export type TimerPhase = 'idle' | 'running' | 'paused' | 'finished';

export interface TimerState {
  phase: TimerPhase;
  /** The duration that was last started; 0 before the first start. */
  durationMs: number;
  remainingMs: number;
}

/** One countdown that outlives the process. Each call resolves with its new state. */
export interface TimerService {
  getState(): Promise<TimerState>;
  start(durationMs: number): Promise<TimerState>;
  pause(): Promise<TimerState>;
  resume(): Promise<TimerState>;
  /** Also silences a finished timer. */
  reset(): Promise<TimerState>;
}
