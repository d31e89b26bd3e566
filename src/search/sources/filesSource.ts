import type { Services } from '../../services';
import type { AppStore, RootState } from '../../store/createStore';
import { selectIsGranted } from '../../store/selectors';
import { watchState } from '../../store/watchState';
import { reportError } from '../../utils/telemetry';
import { yieldToInput } from '../../utils/yieldToInput';
import { createFileIndex, type FileHit } from '../files/fileIndex';
import { requirePermission } from './requirePermission';
import type { ResultGroup, SearchSource } from './searchSource';

const GROUP_STATUSES = {
  idle: 'loading',
  loading: 'loading',
  indexing: 'loading',
  ready: 'ready',
  failed: 'failed',
} as const;

function selectMustDropIndex(state: RootState): boolean {
  return (
    selectIsGranted(state, 'allFiles') === false ||
    !state.settings.enabledSources.files
  );
}

export function createFilesSource(
  services: Services,
  store: AppStore,
): Required<SearchSource<FileHit>> {
  const { fileSystem, storage } = services;
  const fileIndex = createFileIndex({ fileSystem, storage, yieldToInput });

  watchState(store, selectMustDropIndex, mustDropIndex => {
    if (mustDropIndex) {
      fileIndex.clear().catch(error => reportError(services, error));
    }
  });

  function findGroup(query: string, limit: number): ResultGroup<FileHit> {
    const { phase, fileCount, isLimitReached } = fileIndex.getStatus();
    return {
      status: GROUP_STATUSES[phase],
      results: fileIndex.findFiles(query).slice(0, limit),
      indexProgress: { itemCount: fileCount, isLimitReached },
    };
  }

  return requirePermission('allFiles', store, {
    async prepare() {
      // The switch can change while the other sources load.
      if (!selectMustDropIndex(store.getState())) {
        await fileIndex.refresh();
      }
    },
    search({ query, limit }, report) {
      const reportGroup = (): void => report(findGroup(query, limit));
      reportGroup();
      return fileIndex.subscribe(reportGroup);
    },
  });
}
