import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  DEFAULT_ENGINE_ID,
  ENGINE_IDS,
  ENGINES,
  type EngineId,
} from '../constants/engines';
import type { AppSettings, LocalSourceId } from '../types/settings';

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

/** Applies while the user's choices are unknown, so that no query is sent or stored against them. */
export const FALLBACK_SETTINGS: AppSettings = {
  ...DEFAULT_SETTINGS,
  suggestionsEnabled: false,
  historyEnabled: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: FALLBACK_SETTINGS,
  reducers: {
    settingsChanged(
      settings,
      { payload }: PayloadAction<Partial<AppSettings>>,
    ) {
      Object.assign(settings, payload);
    },
    enginePrefixChanged(
      { enginePrefixes },
      { payload }: PayloadAction<{ engineId: EngineId; prefix: string }>,
    ) {
      // A replayed change was validated against the default prefixes.
      if (!Object.values(enginePrefixes).includes(payload.prefix)) {
        enginePrefixes[payload.engineId] = payload.prefix;
      }
    },
    sourceToggled(
      settings,
      {
        payload,
      }: PayloadAction<{ sourceId: LocalSourceId; isEnabled: boolean }>,
    ) {
      settings.enabledSources[payload.sourceId] = payload.isEnabled;
      if (payload.sourceId === 'contacts' && payload.isEnabled) {
        settings.contactsPromptDismissed = false;
      }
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

export const {
  settingsChanged,
  enginePrefixChanged,
  sourceToggled,
  appHidden,
  appRestored,
} = settingsSlice.actions;
