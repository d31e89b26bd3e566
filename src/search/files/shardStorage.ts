import * as v from 'valibot';
import type { KeyValueStorage } from '../../services/storage';
import { type DirectoryPage, directoryPageSchema } from './directoryPage';

const KEY_PREFIX = 'files/';
/** A chunk of another version is discarded, and its directories are reread. */
const FORMAT_VERSION = 1;
/** A very large value can fail a whole read of the storage. */
export const MAX_SHARD_BYTES = 250_000;

const MAX_BYTES_PER_CODE_UNIT = 3;
const PAGE_OVERHEAD_BYTES = 250;
/** The quotes, commas, size and time that accompany a name. */
const ENTRY_OVERHEAD_BYTES = 32;

const chunkSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    version: v.literal(FORMAT_VERSION),
    pages: v.array(directoryPageSchema),
  }),
);

export function estimateBytes(pages: DirectoryPage[]): number {
  let byteCount = 0;
  for (const { path, displayPath, subdirectoryNames, fileNames } of pages) {
    const texts = [path, displayPath].concat(subdirectoryNames, fileNames);
    byteCount +=
      PAGE_OVERHEAD_BYTES +
      texts.length * ENTRY_OVERHEAD_BYTES +
      texts.join('').length * MAX_BYTES_PER_CODE_UNIT;
  }
  return byteCount;
}

export function findUnusedKey(isUsed: (key: string) => boolean): string {
  let index = 0;
  while (isUsed(KEY_PREFIX + index)) {
    index++;
  }
  return KEY_PREFIX + index;
}

export async function listShardKeys(
  storage: KeyValueStorage,
): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));
}

/** Returns null if the value of `key` is unreadable or invalid. */
export async function readShardPages(
  storage: KeyValueStorage,
  key: string,
): Promise<DirectoryPage[] | null> {
  const json = await storage.getItem(key).catch(() => null);
  const result = v.safeParse(chunkSchema, json);
  return result.success ? result.output.pages : null;
}

export function writeShardPages(
  storage: KeyValueStorage,
  key: string,
  pages: DirectoryPage[],
): Promise<void> {
  const json = JSON.stringify({ version: FORMAT_VERSION, pages });
  return storage.setMany({ [key]: json });
}
