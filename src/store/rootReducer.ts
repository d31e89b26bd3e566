import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';
import { configsSlice } from './configsSlice';
import { deviceSlice } from './deviceSlice';
import { historySlice } from './historySlice';
import { loadSucceeded, persistenceSlice } from './persistenceSlice';
import { recentUseSlice } from './recentUseSlice';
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

/** Combines the slices, and replays earlier changes on newly loaded data. */
export function rootReducer(
  state: State | undefined,
  action: UnknownAction,
): State {
  const nextState = reduceSlices(state, action);
  if (!state || !loadSucceeded.match(action)) {
    return nextState;
  }
  return state.persistence.pendingActions.reduce(reduceSlices, {
    ...nextState,
    ...action.payload.slices,
  });
}
