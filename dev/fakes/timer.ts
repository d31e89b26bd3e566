import type {
  TimerPhase,
  TimerService,
  TimerState,
} from '../../src/services/timer';

export function createFakeTimer(): TimerService {
  let state: TimerState = { phase: 'idle', durationMs: 0, remainingMs: 0 };
  let savedAtMs = 0;

  function readState(): TimerState {
    if (state.phase !== 'running') {
      return state;
    }
    const remainingMs = state.remainingMs - (Date.now() - savedAtMs);
    return remainingMs > 0
      ? { ...state, remainingMs }
      : { ...state, phase: 'finished', remainingMs: 0 };
  }

  async function saveState(
    phase: TimerPhase,
    changes?: Partial<TimerState>,
  ): Promise<TimerState> {
    state = { ...readState(), ...changes, phase };
    savedAtMs = Date.now();
    return state;
  }

  return {
    getState: async () => readState(),
    start: durationMs =>
      saveState('running', { durationMs, remainingMs: durationMs }),
    pause: () => saveState('paused'),
    resume: () => saveState('running'),
    reset: () => saveState('idle', { remainingMs: 0 }),
  };
}
