import type { RecentUse } from '../types/history';
import type { AppSettings } from '../types/settings';
import { MAX_RECENT_APP_COUNT } from './buildLayout';
import type { AppLaunch, RecentAppsSnapshot } from './snapshot';

/** Twice the row's length, so that uninstalled apps leave no gap. */
const MAX_LAUNCH_COUNT = 2 * MAX_RECENT_APP_COUNT;

/** `recentUse` is newest first, and so is the result. */
export function buildRecentAppsSnapshot(
  recentUse: RecentUse[],
  { historyEnabled, hiddenAppIds }: AppSettings,
): RecentAppsSnapshot {
  const launches = new Map<string, AppLaunch>();
  for (const { sourceId, itemId, at } of historyEnabled ? recentUse : []) {
    if (
      sourceId === 'apps' &&
      !launches.has(itemId) &&
      !hiddenAppIds.includes(itemId)
    ) {
      launches.set(itemId, { appId: itemId, launchedAtMs: Date.parse(at) });
    }
  }
  return {
    launches: [...launches.values()].slice(0, MAX_LAUNCH_COUNT),
    hiddenAppIds,
    isHistoryEnabled: historyEnabled,
  };
}
