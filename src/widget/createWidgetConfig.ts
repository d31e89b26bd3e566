import type { ButtonKey } from '../constants/buttons';
import { DEFAULT_ENGINE_ID } from '../constants/engines';
import { i18n } from '../locales/i18n';
import type { ButtonSlot, WidgetConfig } from '../types/widget';
import { createId } from '../utils/createId';

/** None needs a permission, so a first bar works at once. */
export const DEFAULT_BUTTON_KEYS: ButtonKey[] = [
  'voiceSearch',
  'imageLens',
  'flashlight',
];

export function createButtonSlot(
  type: ButtonKey,
  param: string | null = null,
  paramLabel: string | null = null,
): ButtonSlot {
  return { id: createId(), type, param, paramLabel };
}

/** Creates the default bar with new ids and timestamps, then applies `overrides`. */
export function createWidgetConfig(
  overrides: Partial<WidgetConfig> = {},
): WidgetConfig {
  const createdAt = new Date().toISOString();
  return {
    id: createId(),
    name: i18n.t('widget.defaultName'),
    size: '4x1',
    style: 'material',
    colorHex: '#FFF6EE',
    autoColor: true,
    transparency: 0,
    blur: 0,
    cornerRadius: 28,
    themeMode: 'system',
    dynamicColor: false,
    engineId: DEFAULT_ENGINE_ID,
    showRecentApps: false,
    showNowPlaying: false,
    buttons: DEFAULT_BUTTON_KEYS.map(key => createButtonSlot(key)),
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
}
