import type { EngineId } from '../constants/engines';

export const THEME_MODES = ['light', 'dark', 'system'] as const;
export type ThemeMode = (typeof THEME_MODES)[number];

export const LOCAL_SOURCE_IDS = [
  'apps',
  'contacts',
  'settings',
  'files',
] as const;
export type LocalSourceId = (typeof LOCAL_SOURCE_IDS)[number];

export interface AppSettings {
  defaultEngineId: EngineId;
  suggestionsEnabled: boolean;
  historyEnabled: boolean;
  appTheme: ThemeMode;
  enginePrefixes: Record<EngineId, string>;
  enabledSources: Record<LocalSourceId, boolean>;
  hiddenAppIds: string[];
  contactsPromptDismissed: boolean;
}
