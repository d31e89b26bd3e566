import {
  SETTINGS_PAGES,
  type SettingsPage,
} from '../../constants/settingsPages';
import { i18n } from '../../locales/i18n';
import type { Services } from '../../services';
import type { AppStore } from '../../store/createStore';
import type { SearchItem } from '../searchIndex';
import { createIndexedSource, type IndexedSource } from './createIndexedSource';

export type SettingsItem = SearchItem & SettingsPage;

function createSettingsItem(page: SettingsPage): SettingsItem {
  return {
    ...page,
    label: i18n.t(`settingsPages.${page.id}.label`),
    keywords: i18n
      .t(`settingsPages.${page.id}.keywords`)
      .split(', ')
      .filter(Boolean),
  };
}

export function createSettingsSource(
  { device, intents }: Services,
  store: AppStore,
): IndexedSource<SettingsItem> {
  return createIndexedSource('settings', store, async () => {
    const pages = SETTINGS_PAGES.filter(page => page.minApi <= device.apiLevel);
    const resolvableActions = await intents.filterResolvableActions(
      pages.map(page => page.action),
    );
    return pages
      .filter(page => resolvableActions.includes(page.action))
      .map(createSettingsItem);
  });
}
