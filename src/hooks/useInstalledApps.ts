import { useCallback, useEffect, useState } from 'react';
import type { InstalledApp } from '../services/apps';
import { useServices } from './useRuntime';

interface AppList {
  status: 'loading' | 'ready' | 'failed';
  /** Sorted by label. Empty unless `status` is `ready`. */
  apps: InstalledApp[];
}

const LOADING_LIST: AppList = { status: 'loading', apps: [] };

function sortByLabel(apps: InstalledApp[]): InstalledApp[] {
  const { compare } = new Intl.Collator();
  return [...apps].sort((first, second) => compare(first.label, second.label));
}

/** Lists every installed app, hidden ones included, on mount and on `reload`. */
export function useInstalledApps(): AppList & { reload: () => void } {
  const services = useServices();
  const [list, setList] = useState(LOADING_LIST);

  const reload = useCallback(() => {
    setList(LOADING_LIST);
    services.apps.listApps().then(
      apps => setList({ status: 'ready', apps: sortByLabel(apps) }),
      () => setList({ status: 'failed', apps: [] }),
    );
  }, [services]);
  useEffect(reload, [reload]);

  return { ...list, reload };
}
