import type { Services } from '../services';
import type { RootState } from '../store/createStore';
import { reportError } from '../utils/telemetry';
import { yieldToInput } from '../utils/yieldToInput';
import { buildRecentAppsSnapshot } from './buildRecentAppsSnapshot';
import {
  buildDefaultSnapshot,
  buildWidgetSnapshot,
} from './buildWidgetSnapshot';

/** One record that Kotlin stores. It is published again when `revision` changes. */
interface Publication {
  key: string;
  revision: unknown;
  publish(): Promise<void>;
}

function listPublications(
  { configs, recentUse, settings }: RootState,
  { widgets }: Services,
): Publication[] {
  const configIds = configs.map(({ id }) => id);
  const recentApps = buildRecentAppsSnapshot(recentUse, settings);
  return [
    {
      key: 'default',
      revision: settings.defaultEngineId,
      publish: () =>
        widgets.publishSnapshot(
          null,
          buildDefaultSnapshot(settings.defaultEngineId),
        ),
    },
    {
      key: 'recentApps',
      revision: JSON.stringify(recentApps),
      publish: () => widgets.publishRecentApps(recentApps),
    },
    {
      key: 'configIds',
      revision: JSON.stringify(configIds),
      publish: () => widgets.retainSnapshots(configIds),
    },
    ...configs.map(config => ({
      key: `config/${config.id}`,
      revision: config,
      publish: () =>
        widgets.publishSnapshot(config.id, buildWidgetSnapshot(config)),
    })),
  ];
}

/** Returns the function to call with each state that has been loaded or stored. */
export function createWidgetPublisher(
  services: Services,
): (state: RootState) => void {
  let publishedRevisions = new Map<string, unknown>();
  let latestPublications: Publication[] | null = null;

  async function publishIfChanged({
    key,
    revision,
    publish,
  }: Publication): Promise<void> {
    if (publishedRevisions.get(key) === revision) {
      return;
    }
    publishedRevisions.set(key, revision);
    try {
      await publish();
    } catch (error) {
      // The next save or pause publishes it again.
      publishedRevisions.delete(key);
      reportError(services, error);
    }
  }

  async function publishWhenIdle(publications: Publication[]): Promise<void> {
    for (const publication of publications) {
      await yieldToInput();
      if (publications !== latestPublications) {
        return;
      }
      publishIfChanged(publication);
    }
  }

  // A pause stops idle callbacks, and usually reveals the widgets.
  services.device.onForegroundChange(isForeground => {
    if (!isForeground) {
      latestPublications?.forEach(publishIfChanged);
    }
  });

  return state => {
    const isFirstState = latestPublications === null;
    const publications = listPublications(state, services);
    latestPublications = publications;
    // Drops deleted configs, so that one that is restored is published again.
    publishedRevisions = new Map(
      publications.map(({ key }) => [key, publishedRevisions.get(key)]),
    );

    if (isFirstState) {
      // Loaded state differs only after an app update or a crash, so it must not delay typing.
      publishWhenIdle(publications);
    } else {
      // Idle callbacks stop when the app pauses, which often follows a save.
      publications.forEach(publishIfChanged);
    }
  };
}
