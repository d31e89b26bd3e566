import { combineSlices, isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import { configsSlice } from './configsSlice';
import { deviceSlice } from './deviceSlice';
import { historyEntryAdded, historySlice } from './historySlice';
import { loadSucceeded, persistenceSlice } from './persistenceSlice';
import { recentUseAdded, recentUseSlice } from './recentUseSlice';
import { settingsSlice } from './settingsSlice';

const reduceSlices = combineSlices(
  configsSlice,
  deviceSlice,
  historySlice,
  persistenceSlice,
  recentUseSlice,
  settingsSlice,
);

type State = ReturnType<typeof reduceSlices>;

const isHistoryAddition = isAnyOf(historyEntryAdded, recentUseAdded);

/** `action` was dispatched before the stored `historyEnabled` was known. */
function replayAction(state: State, action: UnknownAction): State {
  return isHistoryAddition(action) && !state.settings.historyEnabled
    ? state
    : reduceSlices(state, action);
}

/** Combines the slices, and replays earlier changes on newly loaded data. */
export function rootReducer(
  state: State | undefined,
  action: UnknownAction,
): State {
  const nextState = reduceSlices(state, action);
  if (!state || !loadSucceeded.match(action)) {
    return nextState;
  }
  return state.persistence.pendingActions.reduce(replayAction, {
    ...nextState,
    ...action.payload.slices,
  });
}
