import { mapInBatches } from '../mapInBatches';
import {
  createHaystack,
  createScanner,
  type Scanner,
} from '../matching/candidates';
import { foldText, type SpacedLetters } from '../matching/foldText';
import { matchSubstring } from '../matching/matchRules';
import type { Query } from '../matching/parseQuery';
import type { DirectoryPage } from './directoryPage';
import { createFileHit, type FileHit } from './fileHit';

interface Row extends SpacedLetters {
  page: DirectoryPage;
  index: number;
  modifiedAtMs: number;
  /** Created on the first match, so a file keeps one identity while typing. */
  hit: FileHit | null;
}

/**
 * A group of pages that is stored under one key and searched as one string, so
 * that a changed directory rebuilds and rewrites only its own shards.
 */
export interface Shard {
  pages: DirectoryPage[];
  /** Newest first. */
  rows: Row[];
  scanLetters: Scanner;
  /** Created on the first query that has only symbols. */
  scanNames: Scanner | null;
}

/** Returns the next matching row of a shard, or null at the end. */
type Cursor = () => Row | null;

/** Most names have no space; sharing one array saves memory. */
const NO_OFFSETS: number[] = [];

function getName(row: Row): string {
  return row.page.fileNames[row.index];
}

function compareRows(a: Row, b: Row): number {
  if (a.modifiedAtMs !== b.modifiedAtMs) {
    return b.modifiedAtMs - a.modifiedAtMs;
  }
  if (a.letters !== b.letters) {
    return a.letters < b.letters ? -1 : 1;
  }
  return a.page.path + getName(a) < b.page.path + getName(b) ? -1 : 1;
}

export async function createShard(
  pages: DirectoryPage[],
  yieldToInput: () => Promise<void>,
): Promise<Shard> {
  const rows = await mapInBatches(
    pages.flatMap(page => page.fileNames.map((_, index) => ({ page, index }))),
    ({ page, index }): Row => {
      const { letters, spaceOffsets } = foldText(page.fileNames[index]);
      return {
        letters,
        spaceOffsets: spaceOffsets.length > 0 ? spaceOffsets : NO_OFFSETS,
        page,
        index,
        modifiedAtMs: page.fileTimes[index],
        hit: null,
      };
    },
    yieldToInput,
  );
  rows.sort(compareRows);
  const haystack = createHaystack(rows.map(row => row.letters));
  return { pages, rows, scanLetters: createScanner(haystack), scanNames: null };
}

function getNameScanner(shard: Shard): Scanner {
  shard.scanNames ??= createScanner(createHaystack(shard.rows.map(getName)));
  return shard.scanNames;
}

function openCursor(shard: Shard, query: Query): Cursor {
  const { literal } = query;
  const candidates =
    literal && query.letters === ''
      ? getNameScanner(shard)([literal.symbol])
      : shard.scanLetters([query.letters]);
  let position = 0;
  return () => {
    let index = candidates(position++);
    while (index !== undefined) {
      const row = shard.rows[index];
      if (
        literal
          ? literal.pattern.test(getName(row))
          : matchSubstring(row, query)
      ) {
        return row;
      }
      index = candidates(position++);
    }
    return null;
  };
}

/** Merges the matches of `shards`, newest first, and stops at `limit`. */
export function searchShards(
  shards: Iterable<Shard>,
  query: Query,
  limit: number,
): FileHit[] {
  // Each cursor's current row, newest first.
  const heads: { row: Row; cursor: Cursor }[] = [];
  function advanceCursor(cursor: Cursor): void {
    const row = cursor();
    if (row) {
      let index = 0;
      while (index < heads.length && compareRows(heads[index].row, row) < 0) {
        index++;
      }
      heads.splice(index, 0, { row, cursor });
    }
  }

  for (const shard of shards) {
    advanceCursor(openCursor(shard, query));
  }
  const hits: FileHit[] = [];
  while (hits.length < limit && heads.length > 0) {
    const { row, cursor } = heads.shift()!;
    row.hit ??= createFileHit(row.page, row.index);
    hits.push(row.hit);
    advanceCursor(cursor);
  }
  return hits;
}
