import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_ENGINE_ID, ENGINE_IDS, ENGINES } from '../constants/engines';
import type { AppSettings } from '../types/settings';

export const DEFAULT_SETTINGS: AppSettings = {
  defaultEngineId: DEFAULT_ENGINE_ID,
  suggestionsEnabled: true,
  historyEnabled: true,
  appTheme: 'system',
  enginePrefixes: Object.fromEntries(
    ENGINE_IDS.map(engineId => [engineId, ENGINES[engineId].defaultPrefix]),
  ) as AppSettings['enginePrefixes'],
  enabledSources: { apps: true, contacts: true, settings: true, files: true },
  hiddenAppIds: [],
  contactsPromptDismissed: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(
      settings,
      { payload }: PayloadAction<Partial<AppSettings>>,
    ) {
      Object.assign(settings, payload);
    },
    appHidden(settings, { payload: appId }: PayloadAction<string>) {
      if (!settings.hiddenAppIds.includes(appId)) {
        settings.hiddenAppIds.push(appId);
      }
    },
    appRestored(settings, { payload: appId }: PayloadAction<string>) {
      settings.hiddenAppIds = settings.hiddenAppIds.filter(id => id !== appId);
    },
  },
});

export const { settingsChanged, appHidden, appRestored } =
  settingsSlice.actions;
