import type { FileSystemService } from '../../services/fileSystem';
import type { FileCatalog, ListingChanges } from './fileCatalog';
import { traverseStorage } from './traverseStorage';

interface UpdateOptions {
  fileSystem: FileSystemService;
  maxFileCount: number;
  /** Called after each directory. Throw to stop the update. */
  onDirectory(isNew: boolean): void;
  /** Called after the searchable files change. */
  onChange(): void;
}

/** Changes deeper than this are applied together, once per interval. */
const MAX_IMMEDIATE_DEPTH = 1;
const APPLY_INTERVAL_MS = 300;

/** Brings `catalog` up to date with the file system, and saves it as it goes. */
export async function updateCatalog(
  catalog: FileCatalog,
  { fileSystem, maxFileCount, onDirectory, onChange }: UpdateOptions,
): Promise<{ isLimitReached: boolean }> {
  const changes: ListingChanges = new Map();
  const unvisitedPaths = new Set(catalog.listings.keys());
  let appliedAtMs = Date.now();

  async function applyChanges(): Promise<void> {
    if (changes.size > 0) {
      await catalog.applyChanges(changes);
      changes.clear();
      onChange();
      await catalog.saveShards();
      appliedAtMs = Date.now();
    }
  }

  const result = await traverseStorage({
    fileSystem,
    maxFileCount,
    getSavedListing: path => catalog.listings.get(path),
    async onListing(listing, depth) {
      const { path } = listing[0];
      onDirectory(!unvisitedPaths.delete(path));
      if (listing !== catalog.listings.get(path)) {
        changes.set(path, listing);
      }
      if (
        depth <= MAX_IMMEDIATE_DEPTH ||
        Date.now() - appliedAtMs >= APPLY_INTERVAL_MS
      ) {
        await applyChanges();
      }
    },
  });
  unvisitedPaths.forEach(path => changes.set(path, null));
  await applyChanges();
  // Retries failed writes, and removes invalid chunks, when nothing changed.
  await catalog.saveShards();
  return result;
}
