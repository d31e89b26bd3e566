import type { Services } from '../../services';
import type { InstalledApp } from '../../services/apps';
import type { AppStore } from '../../store/createStore';
import type { AppSettings, LocalSourceId } from '../../types/settings';
import { yieldToInput } from '../../utils/yieldToInput';
import type { FileHit } from '../files/fileIndex';
import type { SearchItem, SearchMatch } from '../searchIndex';
import { createAppsSource } from './appsSource';
import { createContactsSource, type ContactItem } from './contactsSource';
import { createFilesSource } from './filesSource';
import { createHistorySource } from './historySource';
import type { SearchSource } from './searchSource';
import { createSettingsSource, type SettingsItem } from './settingsSource';
import { createWebSource } from './webSource';

/** The type of one result of each source. */
export interface SourceResults {
  apps: SearchMatch<InstalledApp>;
  contacts: SearchMatch<ContactItem>;
  settings: SearchMatch<SettingsItem>;
  files: FileHit;
  web: string;
  history: SearchItem;
}

export type SourceId = keyof SourceResults;

/** In the order in which their groups are shown. */
export const SOURCE_IDS: SourceId[] = [
  'apps',
  'contacts',
  'settings',
  'files',
  'web',
  'history',
];

export type SearchSources = {
  [Id in SourceId]: SearchSource<SourceResults[Id]>;
};

/** A hanging source delays the file scan by at most this long. */
const MAX_FILE_SCAN_DELAY_MS = 2000;

export function createSearchSources(
  services: Services,
  store: AppStore,
): SearchSources {
  return {
    apps: createAppsSource(services, store),
    contacts: createContactsSource(services, store),
    settings: createSettingsSource(services, store),
    files: createFilesSource(services, store),
    web: createWebSource(services, store),
    history: createHistorySource(store),
  };
}

/** Loads the enabled sources after the field is drawn. Files, the slowest, go last. */
export async function prepareSources(
  sources: SearchSources,
  enabledSources: AppSettings['enabledSources'],
): Promise<void> {
  const prepareSource = (sourceId: LocalSourceId): Promise<void> | undefined =>
    enabledSources[sourceId] ? sources[sourceId].prepare?.() : undefined;

  await yieldToInput();
  await Promise.race([
    Promise.all([
      prepareSource('apps'),
      prepareSource('settings'),
      prepareSource('contacts'),
    ]),
    new Promise<void>(resolve => setTimeout(resolve, MAX_FILE_SCAN_DELAY_MS)),
  ]);
  await prepareSource('files');
}
