import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { EngineId } from '../constants/engines';
import type { WidgetConfig } from '../types/widget';

/** Widget configs, newest first. */
export const configsSlice = createSlice({
  name: 'configs',
  initialState: [] as WidgetConfig[],
  reducers: {
    configSaved(configs, { payload }: PayloadAction<WidgetConfig>) {
      const index = configs.findIndex(config => config.id === payload.id);
      if (index === -1) {
        configs.unshift(payload);
      } else {
        configs[index] = payload;
      }
    },
    configDeleted: (configs, { payload: configId }: PayloadAction<string>) =>
      configs.filter(config => config.id !== configId),
    configEnginesChanged: {
      prepare: (configIds: string[], engineId: EngineId) => ({
        payload: { configIds, engineId, updatedAt: new Date().toISOString() },
      }),
      reducer(
        configs,
        {
          payload,
        }: PayloadAction<{
          configIds: string[];
          engineId: EngineId;
          updatedAt: string;
        }>,
      ) {
        for (const config of configs) {
          if (payload.configIds.includes(config.id)) {
            config.engineId = payload.engineId;
            config.updatedAt = payload.updatedAt;
          }
        }
      },
    },
  },
});

export const { configSaved, configDeleted, configEnginesChanged } =
  configsSlice.actions;
