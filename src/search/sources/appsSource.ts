import type { Services } from '../../services';
import type { InstalledApp } from '../../services/apps';
import type { AppStore } from '../../store/createStore';
import { watchState } from '../../store/watchState';
import { createIndexedSource, type IndexedSource } from './createIndexedSource';

export function createAppsSource(
  { apps }: Services,
  store: AppStore,
): IndexedSource<InstalledApp> {
  const source = createIndexedSource('apps', store, async () => {
    const installedApps = await apps.listApps();
    const { hiddenAppIds } = store.getState().settings;
    return installedApps.filter(app => !hiddenAppIds.includes(app.id));
  });
  apps.onAppsChange(source.invalidate);
  watchState(store, state => state.settings.hiddenAppIds, source.invalidate);
  return source;
}
