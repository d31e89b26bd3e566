import type { WidgetConfig } from '../types/widget';
import type { ButtonKey } from './buttons';

export const TEMPLATE_IDS = ['music', 'focus', 'travel'] as const;
export type TemplateId = (typeof TEMPLATE_IDS)[number];

interface Template {
  /** The fields that differ from the default bar. */
  config: Partial<WidgetConfig>;
  buttonKeys: ButtonKey[];
}

export const TEMPLATES: Record<TemplateId, Template> = {
  music: {
    config: {
      size: '5x2',
      style: 'lumen',
      colorHex: '#0B0F1A',
      autoColor: false,
      transparency: 25,
      blur: 12,
      cornerRadius: 28,
      themeMode: 'dark',
      showNowPlaying: true,
    },
    buttonKeys: [
      'switchMediaApp',
      'openPlayer',
      'voiceSearch',
      'skipPrevious',
      'playPause',
      'skipNext',
    ],
  },
  focus: {
    config: {
      size: '4x1',
      colorHex: '#15181A',
      autoColor: false,
      cornerRadius: 16,
      themeMode: 'dark',
    },
    buttonKeys: ['timer', 'doNotDisturb', 'lockScreen'],
  },
  travel: {
    config: {
      size: '5x2',
      colorHex: '#DCEAFF',
      autoColor: false,
      cornerRadius: 28,
    },
    buttonKeys: [
      'voiceSearch',
      'imageLens',
      'translate',
      'weather',
      'calculator',
      'qrScanner',
      'camera',
      'flashlight',
    ],
  },
};
