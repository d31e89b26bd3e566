import NativePerchTimer from '../../specs/NativePerchTimer';
import type { TimerService } from '../timer';

export const androidTimer: TimerService = NativePerchTimer;
