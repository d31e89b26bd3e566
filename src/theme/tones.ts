import type { ColorName } from './theme';

/** Background and content colours for badges, tiles and notes. */
export const TONES = {
  neutral: { background: 'surfaceVariant', content: 'onSurfaceVariant' },
  primary: { background: 'primaryContainer', content: 'primary' },
  warning: { background: 'warningContainer', content: 'warning' },
  error: { background: 'errorContainer', content: 'error' },
  private: { background: 'privateContainer', content: 'private' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

export type Tone = keyof typeof TONES;
