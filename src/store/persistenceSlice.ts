import {
  createSlice,
  isAnyOf,
  type PayloadAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { HistoryEntry, RecentUse } from '../types/history';
import type { AppSettings } from '../types/settings';
import type { WidgetConfig } from '../types/widget';
import { historyCleared, historyEntryRemoved } from './historySlice';
import {
  getQuarantinePrefix,
  HISTORY_KEY,
  RECENT_USE_KEY,
  type StorageEntries,
} from './persistence/storageKeys';

export const PERSISTED_SLICE_NAMES = [
  'configs',
  'history',
  'recentUse',
  'settings',
] as const;

/** The kinds of record that the corruption notice can name. */
export const RECORD_KINDS = ['widget', 'settings', 'history'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export interface StoredData {
  slices: {
    configs: WidgetConfig[];
    history: HistoryEntry[];
    recentUse: RecentUse[];
    settings: AppSettings;
  };
  quarantine: StorageEntries;
  corruptKinds: RecordKind[];
}

interface PersistenceState {
  /** `loading` lasts for the first attempt only; a retry keeps `failed`. */
  loadStatus: 'loading' | 'loaded' | 'failed' | 'newerVersion';
  hasWriteFailed: boolean;
  isRetrying: boolean;
  /** Changes to persisted slices, to be replayed on the stored data once it loads. */
  pendingActions: UnknownAction[];
  /** The raw text of corrupt records. */
  quarantine: StorageEntries;
  /** Stored until dismissed, since the window that loaded may show no notice. */
  corruptKinds: RecordKind[];
}

const initialState: PersistenceState = {
  loadStatus: 'loading',
  hasWriteFailed: false,
  isRetrying: false,
  pendingActions: [],
  quarantine: {},
  corruptKinds: [],
};

function isPersistedChange({ type }: UnknownAction): boolean {
  return PERSISTED_SLICE_NAMES.some(name => type.startsWith(`${name}/`));
}

function holdsSearches(quarantineKey: string): boolean {
  return [HISTORY_KEY, RECENT_USE_KEY].some(key =>
    quarantineKey.startsWith(getQuarantinePrefix(key)),
  );
}

export const persistenceSlice = createSlice({
  name: 'persistence',
  initialState,
  reducers: {
    loadSucceeded: (_state, { payload }: PayloadAction<StoredData>) => ({
      ...initialState,
      loadStatus: 'loaded' as const,
      quarantine: payload.quarantine,
      corruptKinds: payload.corruptKinds,
    }),
    loadFailed(state) {
      state.loadStatus = 'failed';
      state.isRetrying = false;
    },
    newerVersionFound: () => ({
      ...initialState,
      loadStatus: 'newerVersion' as const,
    }),
    writeEnded(state, { payload }: PayloadAction<{ hasFailed: boolean }>) {
      state.hasWriteFailed = payload.hasFailed;
      state.isRetrying = false;
    },
    retryRequested(state) {
      state.isRetrying = state.loadStatus === 'failed' || state.hasWriteFailed;
    },
    corruptionNoticeDismissed(state) {
      state.corruptKinds = [];
    },
  },
  extraReducers: builder =>
    builder
      .addMatcher(isPersistedChange, (state, action) => {
        if (state.loadStatus === 'loading' || state.loadStatus === 'failed') {
          state.pendingActions.push(action);
        }
      })
      .addMatcher(isAnyOf(historyCleared, historyEntryRemoved), state => {
        Object.keys(state.quarantine)
          .filter(holdsSearches)
          .forEach(key => delete state.quarantine[key]);
      }),
});

export const {
  loadSucceeded,
  loadFailed,
  newerVersionFound,
  writeEnded,
  retryRequested,
  corruptionNoticeDismissed,
} = persistenceSlice.actions;
