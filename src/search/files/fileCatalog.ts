import type { KeyValueStorage } from '../../services/storage';
import { type DirectoryPage, isComplete, type Listing } from './directoryPage';
import { createShard, type Shard } from './shard';
import {
  estimateBytes,
  findUnusedKey,
  listShardKeys,
  MAX_SHARD_BYTES,
  readShardPages,
  writeShardPages,
} from './shardStorage';

/** New listings by directory path; null removes a directory. */
export type ListingChanges = Map<string, Listing | null>;

/**
 * The indexed directories, in memory and in storage. Storage is only a cache:
 * a directory that is missing from it is read again by the next traversal.
 */
export interface FileCatalog {
  readonly listings: ReadonlyMap<string, Listing>;
  /** By storage key. */
  readonly shards: ReadonlyMap<string, Shard>;
  loadShards(onProgress: () => void): Promise<void>;
  applyChanges(changes: ListingChanges): Promise<void>;
  /** Writes the shards that changed. After a failure, the next call retries. */
  saveShards(): Promise<void>;
}

function packPages(pages: DirectoryPage[]): DirectoryPage[][] {
  const groups: DirectoryPage[][] = [];
  let groupBytes = Infinity;
  for (const page of pages) {
    const pageBytes = estimateBytes([page]);
    if (groupBytes + pageBytes > MAX_SHARD_BYTES) {
      groups.push([]);
      groupBytes = 0;
    }
    groups[groups.length - 1].push(page);
    groupBytes += pageBytes;
  }
  return groups;
}

export function createFileCatalog(
  storage: KeyValueStorage,
  yieldToInput: () => Promise<void>,
): FileCatalog {
  const listings = new Map<string, Listing>();
  const shards = new Map<string, Shard>();
  const unsavedKeys = new Set<string>();
  /** The last shard packed has room left, so the next change fills it up. */
  let openKey: string | null = null;

  async function applyChanges(changes: ListingChanges): Promise<void> {
    const replacedShards = [...shards].filter(
      ([key, { pages }]) =>
        key === openKey || pages.some(page => changes.has(page.path)),
    );
    const keptPages = replacedShards
      .flatMap(([, { pages }]) => pages)
      .filter(page => !changes.has(page.path));
    const newPages = [...changes.values()].flatMap(listing => listing ?? []);
    const newShards: Shard[] = [];
    for (const pages of packPages(keptPages.concat(newPages))) {
      newShards.push(await createShard(pages, yieldToInput));
    }

    // No await follows, so a search never sees half of a change.
    for (const [key] of replacedShards) {
      shards.delete(key);
      unsavedKeys.add(key);
    }
    for (const shard of newShards) {
      openKey = findUnusedKey(key => shards.has(key));
      shards.set(openKey, shard);
      unsavedKeys.add(openKey);
    }
    changes.forEach((listing, path) =>
      listing ? listings.set(path, listing) : listings.delete(path),
    );
  }

  async function loadShards(onProgress: () => void): Promise<void> {
    for (const key of await listShardKeys(storage).catch(() => [])) {
      const pages = await readShardPages(storage, key);
      if (pages === null) {
        unsavedKeys.add(key);
        continue;
      }
      shards.set(key, await createShard(pages, yieldToInput));
      for (const page of pages) {
        listings.set(page.path, [...(listings.get(page.path) ?? []), page]);
      }
      if (estimateBytes(pages) < MAX_SHARD_BYTES / 2) {
        openKey = key;
      }
      onProgress();
    }
    const removals: ListingChanges = new Map();
    listings.forEach((listing, path) => {
      if (!isComplete(listing.sort((a, b) => a.pageIndex - b.pageIndex))) {
        removals.set(path, null);
      }
    });
    if (removals.size > 0) {
      await applyChanges(removals);
    }
  }

  async function saveShards(): Promise<void> {
    for (const key of [...unsavedKeys]) {
      const shard = shards.get(key);
      try {
        await (shard
          ? writeShardPages(storage, key, shard.pages)
          : storage.removeMany([key]));
      } catch {
        return; // The remaining keys stay in `unsavedKeys`.
      }
      unsavedKeys.delete(key);
    }
  }

  return { listings, shards, loadShards, applyChanges, saveShards };
}
