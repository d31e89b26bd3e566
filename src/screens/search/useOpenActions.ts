import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ENGINES, type EngineId } from '../../constants/engines';
import { useServices } from '../../hooks/useRuntime';
import { useAppDispatch } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import type { FileHit } from '../../search/files/fileIndex';
import type { SettingsItem } from '../../search/sources/settingsSource';
import { recordSearch, recordUse } from '../../store/searchThunks';
import type { RecentUse } from '../../types/history';
import { buildEngineUrl } from '../../utils/buildEngineUrl';
import { trackEvent } from '../../utils/telemetry';

export type ContactMethod = 'call' | 'message';

/** Each action leaves Search on success and shows a message on failure. */
export interface OpenActions {
  searchWeb(
    query: string,
    options?: { engineId?: EngineId; isPrivate?: boolean },
  ): void;
  openUrl(url: string): void;
  openApp(appId: string, query: string): void;
  openAppInfo(appId: string): void;
  openContact(contactId: string, query: string): void;
  openSettingsPage(page: SettingsItem, query: string): void;
  openFile(file: FileHit): void;
  contactNumber(
    method: ContactMethod,
    phoneNumber: string,
    contact?: { id: string; query: string },
  ): void;
  writeEmail(address: string): void;
}

export function useOpenActions(
  engineId: EngineId,
  isPrivate: boolean,
  openPrivateBrowser: (url: string) => void,
): OpenActions {
  const { t } = useTranslation();
  const services = useServices();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  return useMemo(() => {
    const { apps, contacts, intents, searchWindow } = services;

    async function openResult(
      launch: Promise<void>,
      failureMessage: string,
      use?: Omit<RecentUse, 'at'>,
    ): Promise<void> {
      try {
        await launch;
      } catch {
        showToast(failureMessage);
        return;
      }
      if (use && !isPrivate) {
        dispatch(recordUse(use));
        trackEvent(services, 'resultOpened');
      }
      searchWindow.finish();
    }

    return {
      searchWeb(query, options) {
        const searchEngineId = options?.engineId ?? engineId;
        const url = buildEngineUrl(ENGINES[searchEngineId].urlTemplate, query);
        if (isPrivate || options?.isPrivate) {
          openPrivateBrowser(url);
          return;
        }
        // Recorded first, since the browser takes the foreground at once.
        dispatch(recordSearch(query, searchEngineId));
        trackEvent(services, 'webSearched');
        openResult(intents.openWebUrl(url), t('search.noBrowser'));
      },
      openUrl: url =>
        isPrivate
          ? openPrivateBrowser(url)
          : openResult(intents.openWebUrl(url), t('search.noBrowser')),
      openApp: (itemId, query) =>
        openResult(apps.launchApp(itemId), t('search.app.cannotOpen'), {
          sourceId: 'apps',
          itemId,
          query,
        }),
      openAppInfo: appId =>
        openResult(apps.openAppInfo(appId), t('common.noAppAvailable')),
      openContact: (itemId, query) =>
        openResult(contacts.openContact(itemId), t('common.noAppAvailable'), {
          sourceId: 'contacts',
          itemId,
          query,
        }),
      openSettingsPage: ({ id, action }, query) =>
        openResult(
          intents.openSettingsPage(action),
          t('search.settingsUnavailable'),
          { sourceId: 'settings', itemId: id, query },
        ),
      openFile: ({ path, mime }) =>
        openResult(intents.openFile(path, mime), t('search.file.cannotOpen')),
      contactNumber: (method, phoneNumber, contact) =>
        openResult(
          method === 'call'
            ? intents.dialNumber(phoneNumber)
            : intents.composeMessage(phoneNumber),
          t('common.noAppAvailable'),
          contact && {
            sourceId: 'contacts',
            itemId: contact.id,
            query: contact.query,
          },
        ),
      writeEmail: address =>
        openResult(intents.composeEmail(address), t('common.noAppAvailable')),
    };
  }, [
    services,
    dispatch,
    showToast,
    t,
    engineId,
    isPrivate,
    openPrivateBrowser,
  ]);
}
