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

const MIN_SUFFIX_LENGTH = 3;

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

/** Removes a final "settings", finished or not: "wifi sett" names the Wi-Fi page. */
export function removeSettingsSuffix(query: string): string {
  const spaceIndex = query.lastIndexOf(' ');
  const lastWord = query.slice(spaceIndex + 1).toLowerCase();
  const isSuffix =
    spaceIndex !== -1 &&
    lastWord.length >= MIN_SUFFIX_LENGTH &&
    i18n
      .t('settingsPages.allSettings.label')
      .toLowerCase()
      .startsWith(lastWord);
  return isSuffix ? query.slice(0, spaceIndex) : query;
}

export function createSettingsSource(
  { device, intents }: Services,
  store: AppStore,
): IndexedSource<SettingsItem> {
  const source = createIndexedSource('settings', store, async () => {
    const pages = SETTINGS_PAGES.filter(page => page.minApi <= device.apiLevel);
    const resolvableActions = await intents.filterResolvableActions(
      pages.map(page => page.action),
    );
    return pages
      .filter(page => resolvableActions.includes(page.action))
      .map(createSettingsItem);
  });
  return {
    ...source,
    search: (request, report) =>
      source.search(
        { ...request, query: removeSettingsSuffix(request.query) },
        report,
      ),
  };
}
