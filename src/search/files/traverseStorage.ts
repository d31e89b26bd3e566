import type {
  DirectoryEntry,
  FileSystemService,
} from '../../services/fileSystem';
import {
  countFiles,
  createListing,
  hasSameContent,
  type Listing,
} from './directoryPage';

interface Directory {
  path: string;
  displayPath: string;
  /** From the storage root to the parent. */
  ancestors: Listing[];
}

interface TraversalOptions {
  fileSystem: FileSystemService;
  maxFileCount: number;
  getSavedListing(path: string): Listing | undefined;
  /** Receives the saved listing itself if the directory has not changed. */
  onListing(listing: Listing, depth: number): Promise<void>;
}

const LIKELY_DIRECTORY_NAMES = [
  'Download',
  'Documents',
  'DCIM',
  'Pictures',
  'Movies',
  'Music',
];
const SKIPPED_DIRECTORY =
  /\/(?:(?:[^/]*[ ._-])?caches?|LOST\.DIR|Android\/(?:data|obb))$/i;
/** Modification times are whole seconds, and two seconds on a FAT card. */
const TIMESTAMP_RESOLUTION_MS = 2000;
/** How often "a/a/a", with no files, can repeat before it counts as a cycle. */
const MAX_FILELESS_REPEAT_COUNT = 3;

function sortLikelyFirst(names: string[]): string[] {
  const likelyNames = LIKELY_DIRECTORY_NAMES.filter(name =>
    names.includes(name),
  );
  return [...new Set([...likelyNames, ...names])];
}

/** Links are not reported, so a cycle shows as a copy of an ancestor. */
function isLinkCycle(listing: Listing, ancestors: Listing[]): boolean {
  const repeatCount = ancestors.filter(ancestor =>
    hasSameContent(ancestor, listing),
  ).length;
  return (
    repeatCount > (countFiles(listing) > 0 ? 0 : MAX_FILELESS_REPEAT_COUNT)
  );
}

function selectNewest(
  files: DirectoryEntry[],
  count: number,
): DirectoryEntry[] {
  return files.sort((a, b) => b.modifiedAtMs - a.modifiedAtMs).slice(0, count);
}

async function readListing(
  { path, displayPath, ancestors }: Directory,
  remainingFileCount: number,
  { fileSystem, getSavedListing }: TraversalOptions,
): Promise<{ listing: Listing; isTruncated: boolean }> {
  const modifiedAtMs = await fileSystem.readModifiedAtMs(path);
  const saved = getSavedListing(path);
  if (
    saved?.[0].isSettled &&
    saved[0].modifiedAtMs === modifiedAtMs &&
    countFiles(saved) <= remainingFileCount
  ) {
    return { listing: saved, isTruncated: false };
  }

  const readAtMs = Date.now();
  const isRecent = (timeMs: number): boolean =>
    timeMs >= readAtMs - TIMESTAMP_RESOLUTION_MS &&
    timeMs <= Date.now() + TIMESTAMP_RESOLUTION_MS;
  const entries = (await fileSystem.readDirectory(path)).filter(
    ({ name }) => !name.startsWith('.'),
  );
  const files = entries.filter(entry => !entry.isDirectory);
  const subdirectoryNames = entries
    .filter(
      ({ isDirectory, name }) =>
        isDirectory && !SKIPPED_DIRECTORY.test(`${path}/${name}`),
    )
    .map(({ name }) => name);
  const isTruncated = files.length > remainingFileCount;
  // The root of a FAT card has no modification time. A recent time can hide a
  // second change in the same tick, or belong to a file that is still growing.
  const isSettled =
    ancestors.length > 0 &&
    !isTruncated &&
    !isRecent(modifiedAtMs) &&
    !files.some(file => isRecent(file.modifiedAtMs));

  const header = { path, displayPath, modifiedAtMs, isSettled };
  const listing = createListing(
    header,
    sortLikelyFirst(subdirectoryNames),
    isTruncated ? selectNewest(files, remainingFileCount) : files,
  );
  if (isLinkCycle(listing, ancestors)) {
    return { listing: createListing(header, [], []), isTruncated: false };
  }
  const isUnchanged =
    saved?.[0].isSettled === isSettled && hasSameContent(saved, listing);
  return { listing: isUnchanged ? saved : listing, isTruncated };
}

/**
 * Visits shared storage breadth first, with one file-system call in flight.
 * Skips unreadable directories, but rejects if internal storage is unreadable.
 */
export async function traverseStorage(
  options: TraversalOptions,
): Promise<{ isLimitReached: boolean }> {
  const roots = await options.fileSystem.listStorageRoots();
  const queue: Directory[] = roots.map((path, index) => ({
    path,
    displayPath: index === 0 ? '' : path.slice(path.lastIndexOf('/') + 1),
    ancestors: [],
  }));
  let remainingFileCount = options.maxFileCount;

  for (const directory of queue) {
    const result = await readListing(
      directory,
      remainingFileCount,
      options,
    ).catch(error => (directory === queue[0] ? Promise.reject(error) : null));
    if (result === null) {
      continue;
    }
    const { listing, isTruncated } = result;
    await options.onListing(listing, directory.ancestors.length);
    if (isTruncated) {
      return { isLimitReached: true };
    }
    remainingFileCount -= countFiles(listing);
    const { path, displayPath } = directory;
    const ancestors = [...directory.ancestors, listing];
    for (const name of listing.flatMap(page => page.subdirectoryNames)) {
      queue.push({
        path: `${path}/${name}`,
        displayPath: displayPath === '' ? name : `${displayPath}/${name}`,
        ancestors,
      });
    }
  }
  return { isLimitReached: false };
}
