import * as v from 'valibot';
import type { DirectoryEntry } from '../../services/fileSystem';

/** With names of 255 characters, a full page still fits in one shard. */
const MAX_FILES_PER_PAGE = 200;
const MAX_SUBDIRECTORIES_PER_PAGE = 50;
const MAX_DATE_MS = 8.64e15;

/** Checks a column in one call; `v.array` allocates a result per element. */
function createColumnSchema<Value>(
  isValid: (value: unknown) => boolean,
): v.GenericSchema<Value[]> {
  return v.custom(column => Array.isArray(column) && column.every(isValid));
}

const namesSchema = createColumnSchema<string>(
  name => typeof name === 'string',
);
const numbersSchema = createColumnSchema<number>(
  value => typeof value === 'number' && Math.abs(value) <= MAX_DATE_MS,
);

export const directoryPageSchema = v.pipe(
  v.object({
    path: v.string(),
    displayPath: v.string(),
    modifiedAtMs: v.number(),
    /** False if the directory can differ although `modifiedAtMs` does not. */
    isSettled: v.boolean(),
    pageIndex: v.number(),
    pageCount: v.number(),
    subdirectoryNames: namesSchema,
    fileNames: namesSchema,
    fileSizes: numbersSchema,
    fileTimes: numbersSchema,
  }),
  v.check(
    ({ fileNames, fileSizes, fileTimes }) =>
      fileSizes.length === fileNames.length &&
      fileTimes.length === fileNames.length,
  ),
);

/** A bounded part of one directory's listing, in the form that is stored. */
export type DirectoryPage = v.InferOutput<typeof directoryPageSchema>;

/** All pages of one directory, in order. An empty directory has one page. */
export type Listing = DirectoryPage[];

export function createListing(
  header: Pick<
    DirectoryPage,
    'path' | 'displayPath' | 'modifiedAtMs' | 'isSettled'
  >,
  subdirectoryNames: string[],
  files: DirectoryEntry[],
): Listing {
  const pageCount = Math.max(
    1,
    Math.ceil(files.length / MAX_FILES_PER_PAGE),
    Math.ceil(subdirectoryNames.length / MAX_SUBDIRECTORIES_PER_PAGE),
  );
  return Array.from({ length: pageCount }, (_, pageIndex) => {
    const slicePage = <Value>(values: Value[], size: number): Value[] =>
      values.slice(pageIndex * size, (pageIndex + 1) * size);
    const pageFiles = slicePage(files, MAX_FILES_PER_PAGE);
    return {
      ...header,
      pageIndex,
      pageCount,
      subdirectoryNames: slicePage(
        subdirectoryNames,
        MAX_SUBDIRECTORIES_PER_PAGE,
      ),
      fileNames: pageFiles.map(file => file.name),
      fileSizes: pageFiles.map(file => file.sizeBytes),
      fileTimes: pageFiles.map(file => file.modifiedAtMs),
    };
  });
}

/** False if a torn write left pages missing, repeated or from different reads. */
export function isComplete(listing: Listing): boolean {
  return listing.every(
    (page, index) =>
      page.pageIndex === index &&
      page.pageCount === listing.length &&
      page.modifiedAtMs === listing[0].modifiedAtMs,
  );
}

export function countFiles(listing: Listing): number {
  return listing.reduce((count, page) => count + page.fileNames.length, 0);
}

function serializeEntries(listing: Listing): string {
  return JSON.stringify(
    listing.map(page => [
      page.subdirectoryNames,
      page.fileNames,
      page.fileSizes,
      page.fileTimes,
    ]),
  );
}

export function hasSameContent(a: Listing, b: Listing): boolean {
  return (
    a[0].modifiedAtMs === b[0].modifiedAtMs &&
    serializeEntries(a) === serializeEntries(b)
  );
}
