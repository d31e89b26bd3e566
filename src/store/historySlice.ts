import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { MAX_HISTORY_COUNT } from '../constants/limits';
import type { HistoryEntry } from '../types/history';

/** Web searches, newest first. */
export const historySlice = createSlice({
  name: 'history',
  initialState: [] as HistoryEntry[],
  reducers: {
    historyEntryAdded(entries, { payload }: PayloadAction<HistoryEntry>) {
      const query = payload.query.toLowerCase();
      const otherEntries = entries.filter(
        entry => entry.query.toLowerCase() !== query,
      );
      return [payload, ...otherEntries].slice(0, MAX_HISTORY_COUNT);
    },
    historyEntryRemoved: (entries, { payload: id }: PayloadAction<string>) =>
      entries.filter(entry => entry.id !== id),
    historyCleared: () => [],
  },
});

export const { historyEntryAdded, historyEntryRemoved, historyCleared } =
  historySlice.actions;
