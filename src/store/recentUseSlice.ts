import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { MAX_RECENT_USE_COUNT } from '../constants/limits';
import type { RecentUse } from '../types/history';
import { historyCleared } from './historySlice';

/** Opened local results, newest first. */
export const recentUseSlice = createSlice({
  name: 'recentUse',
  initialState: [] as RecentUse[],
  reducers: {
    recentUseAdded(uses, { payload }: PayloadAction<RecentUse>) {
      const otherUses = uses.filter(
        use => use.itemId !== payload.itemId || use.query !== payload.query,
      );
      return [payload, ...otherUses].slice(0, MAX_RECENT_USE_COUNT);
    },
  },
  extraReducers: builder => builder.addCase(historyCleared, () => []),
});

export const { recentUseAdded } = recentUseSlice.actions;
