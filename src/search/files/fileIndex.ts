import type { FileSystemService } from '../../services/fileSystem';
import type { KeyValueStorage } from '../../services/storage';
import type { Unsubscribe } from '../../types/subscription';
import { createEmitter } from '../../utils/createEmitter';
import { createSerialQueue } from '../../utils/createSerialQueue';
import { parseQuery } from '../matching/parseQuery';
import { createFileCatalog, type FileCatalog } from './fileCatalog';
import type { FileHit } from './fileHit';
import { searchShards } from './shard';
import { listShardKeys } from './shardStorage';
import { updateCatalog } from './updateCatalog';

export type { FileHit };

const MAX_FILE_COUNT = 200_000;
const MAX_HIT_COUNT = 50;

export interface FileIndexStatus {
  /** A refresh stays `ready` unless it meets a directory that is not indexed. */
  phase: 'idle' | 'loading' | 'indexing' | 'ready' | 'failed';
  fileCount: number;
  isLimitReached: boolean;
}

export interface FileIndex {
  /**
   * Loads the saved index once, then rereads the directories that changed. A
   * call during a refresh queues one more. Failure sets the phase to `failed`.
   */
  refresh(): Promise<void>;
  /** Stops any refresh, and drops the index from memory and from storage. */
  clear(): Promise<void>;
  /** Returns the newest files whose name contains `query`. */
  findFiles(query: string): FileHit[];
  /** Returns a new object after each change of the status or of the files. */
  getStatus(): FileIndexStatus;
  subscribe(listener: () => void): Unsubscribe;
}

interface FileIndexOptions {
  fileSystem: FileSystemService;
  storage: KeyValueStorage;
  yieldToInput: () => Promise<void>;
  maxFileCount?: number;
}

const IDLE_STATUS: FileIndexStatus = {
  phase: 'idle',
  fileCount: 0,
  isLimitReached: false,
};

export function createFileIndex({
  fileSystem,
  storage,
  yieldToInput,
  maxFileCount = MAX_FILE_COUNT,
}: FileIndexOptions): FileIndex {
  const changes = createEmitter();
  let catalog = createFileCatalog(storage, yieldToInput);
  let status = IDLE_STATUS;
  let queuedRefresh: Promise<void> | null = null;

  // One task runs at a time, so that a write cannot overtake `clear`.
  const enqueueTask = createSerialQueue();

  function updateStatus(update: Partial<FileIndexStatus> = {}): void {
    let fileCount = 0;
    catalog.shards.forEach(shard => (fileCount += shard.rows.length));
    status = { ...status, ...update, fileCount };
    changes.emit();
  }

  async function runRefresh(target: FileCatalog): Promise<void> {
    function throwIfCleared(): void {
      if (target !== catalog) {
        throw new Error('The file index was cleared during a refresh');
      }
    }
    function reportProgress(update?: Partial<FileIndexStatus>): void {
      throwIfCleared();
      updateStatus(update);
    }

    throwIfCleared();
    queuedRefresh = null;
    if (status.phase === 'idle') {
      reportProgress({ phase: 'loading' });
      await target.loadShards(reportProgress);
    }
    reportProgress({ phase: target.listings.size > 0 ? 'ready' : 'indexing' });
    const { isLimitReached } = await updateCatalog(target, {
      fileSystem,
      maxFileCount,
      onDirectory(isNew) {
        throwIfCleared();
        if (isNew && status.phase !== 'indexing') {
          reportProgress({ phase: 'indexing' });
        }
      },
      onChange: reportProgress,
    });
    reportProgress({ phase: 'ready', isLimitReached });
  }

  return {
    refresh() {
      const target = catalog;
      queuedRefresh ??= enqueueTask(() =>
        runRefresh(target).catch(() => {
          if (target === catalog) {
            updateStatus({ phase: 'failed' });
          }
        }),
      );
      return queuedRefresh;
    },
    clear() {
      catalog = createFileCatalog(storage, yieldToInput);
      queuedRefresh = null;
      const removal = enqueueTask(async () => {
        const keys = await listShardKeys(storage);
        if (keys.length > 0) {
          await storage.removeMany(keys);
        }
      });
      updateStatus(IDLE_STATUS);
      return removal;
    },
    findFiles(queryText) {
      const query = parseQuery(queryText);
      return query.letters === '' && query.literal === null
        ? []
        : searchShards(catalog.shards.values(), query, MAX_HIT_COUNT);
    },
    getStatus: () => status,
    subscribe: changes.subscribe,
  };
}
