import type { KeyValueStorage } from '../../services/storage';
import {
  isStoreKey,
  SCHEMA_VERSION,
  VERSION_KEY,
  type StorageEntries,
} from './storageKeys';

/** Returns null when a newer schema version wrote the data. */
export async function readEntries(
  storage: KeyValueStorage,
): Promise<StorageEntries | null> {
  const [version, allKeys] = await Promise.all([
    storage.getItem(VERSION_KEY),
    storage.getAllKeys(),
  ]);
  if (Number(version) > SCHEMA_VERSION) {
    return null;
  }
  const entries: StorageEntries = {};
  await Promise.all(
    allKeys.filter(isStoreKey).map(async key => {
      const text = await storage.getItem(key);
      if (text === null) {
        throw new Error(`Storage lists key "${key}" but returned no value`);
      }
      entries[key] = text;
    }),
  );
  return entries;
}

/**
 * Changes storage from `storedEntries` to `nextEntries`, and updates
 * `storedEntries` after each step that succeeds. Resolves false if they were equal.
 */
export async function writeChanges(
  storage: KeyValueStorage,
  storedEntries: StorageEntries,
  nextEntries: StorageEntries,
): Promise<boolean> {
  const changes = Object.entries(nextEntries).filter(
    ([key, text]) => storedEntries[key] !== text,
  );
  const removedKeys = Object.keys(storedEntries).filter(
    key => !(key in nextEntries),
  );

  // Writing comes first, so a corrupt record is removed only once its copy exists.
  if (changes.length > 0) {
    const changedEntries = Object.fromEntries(changes);
    await storage.setMany(changedEntries);
    Object.assign(storedEntries, changedEntries);
  }
  if (removedKeys.length > 0) {
    await storage.removeMany(removedKeys);
    removedKeys.forEach(key => delete storedEntries[key]);
  }
  return changes.length + removedKeys.length > 0;
}
