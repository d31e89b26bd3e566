import type { KeyValueStorage } from '../../src/services/storage';

export interface FakeStorage extends KeyValueStorage {
  readonly entries: Map<string, string>;
  failsReads: boolean;
  failsWrites: boolean;
}

export function createFakeStorage(
  initialEntries: Record<string, string> = {},
): FakeStorage {
  const entries = new Map(Object.entries(initialEntries));

  function throwIfFailing(isFailing: boolean): void {
    if (isFailing) {
      throw new Error('SQLite disk I/O error');
    }
  }

  const storage: FakeStorage = {
    entries,
    failsReads: false,
    failsWrites: false,
    async getAllKeys() {
      throwIfFailing(storage.failsReads);
      return [...entries.keys()];
    },
    async getItem(key) {
      throwIfFailing(storage.failsReads);
      return entries.get(key) ?? null;
    },
    async setMany(newEntries) {
      throwIfFailing(storage.failsWrites);
      Object.entries(newEntries).forEach(([key, value]) =>
        entries.set(key, value),
      );
    },
    async removeMany(keys) {
      throwIfFailing(storage.failsWrites);
      keys.forEach(key => entries.delete(key));
    },
  };
  return storage;
}
