import type { EngineId } from '../constants/engines';
import type { RecentUse } from '../types/history';
import { createId } from '../utils/createId';
import { configEnginesChanged } from './configsSlice';
import type { AppThunk, RootState } from './createStore';
import { historyEntryAdded } from './historySlice';
import { recentUseAdded } from './recentUseSlice';
import { selectWidgetConfig } from './selectors';
import { settingsChanged } from './settingsSlice';

export function selectEngineId(
  state: RootState,
  widgetId: number | null,
): EngineId {
  return (
    selectWidgetConfig(state, widgetId)?.engineId ??
    state.settings.defaultEngineId
  );
}

/** Sets the engine of the config that `widgetId` shows, or else the default engine. */
export function chooseEngine(
  engineId: EngineId,
  widgetId: number | null,
): AppThunk {
  return (dispatch, getState) => {
    const config = selectWidgetConfig(getState(), widgetId);
    dispatch(
      config
        ? configEnginesChanged([config.id], engineId)
        : settingsChanged({ defaultEngineId: engineId }),
    );
  };
}

export function recordSearch(query: string, engineId: EngineId): AppThunk {
  return (dispatch, getState) => {
    if (getState().settings.historyEnabled) {
      dispatch(
        historyEntryAdded({
          id: createId(),
          query,
          engineId,
          at: new Date().toISOString(),
        }),
      );
    }
  };
}

export function recordUse(use: Omit<RecentUse, 'at'>): AppThunk {
  return (dispatch, getState) => {
    if (getState().settings.historyEnabled) {
      dispatch(
        recentUseAdded({
          ...use,
          query: use.query.toLowerCase(),
          at: new Date().toISOString(),
        }),
      );
    }
  };
}
