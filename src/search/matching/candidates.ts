/**
 * A lazy, ascending list of indices into an array of texts. Returns the index
 * at `position`, or undefined past the end.
 */
export type Candidates = (position: number) => number | undefined;

/** Lists the texts that contain all of `needles`. */
export type Scanner = (needles: string[]) => Candidates;

/** Texts joined into one string, so that one native `indexOf` searches them all. */
export interface Haystack {
  texts: string[];
  joinedText: string;
  /** The offset of the separator that follows each text. */
  endOffsets: number[];
}

interface Scan {
  needles: string[];
  /** The matches among the texts before `nextOffset`. */
  indices: number[];
  nextOffset: number;
}

/** Returns the index of the first element of `sorted` that is not below `value`. */
function findLowerBound<Value>(sorted: Value[], value: Value): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    // eslint-disable-next-line no-bitwise
    const middle = (low + high) >>> 1;
    if (sorted[middle] < value) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Lists the elements of `sortedTexts` that start with `prefix`. */
export function findByPrefix(
  sortedTexts: string[],
  prefix: string,
): Candidates {
  const firstIndex = findLowerBound(sortedTexts, prefix);
  return position =>
    sortedTexts[firstIndex + position]?.startsWith(prefix)
      ? firstIndex + position
      : undefined;
}

export function createHaystack(texts: string[]): Haystack {
  let endOffset = -1;
  const endOffsets = texts.map(text => (endOffset += text.length + 1));
  return { texts, joinedText: texts.join('\n'), endOffsets };
}

/**
 * Creates a scanner that searches only as far as its result is read. When the
 * needles extend the previous ones, as they do while typing, it filters the
 * previous matches and resumes where that scan stopped.
 */
export function createScanner({
  texts,
  joinedText,
  endOffsets,
}: Haystack): Scanner {
  let previous: Scan | null = null;

  return needles => {
    const containsNeedles = (index: number): boolean =>
      needles.every(needle => texts[index].includes(needle));
    const scan: Scan = previous?.needles.every((needle, index) =>
      needles[index]?.includes(needle),
    )
      ? {
          needles,
          indices: previous.indices.filter(containsNeedles),
          nextOffset: previous.nextOffset,
        }
      : { needles, indices: [], nextOffset: 0 };
    previous = scan;
    const longestNeedle = needles.reduce((longest, needle) =>
      needle.length > longest.length ? needle : longest,
    );

    return position => {
      while (
        position >= scan.indices.length &&
        scan.nextOffset < joinedText.length
      ) {
        const offset = joinedText.indexOf(longestNeedle, scan.nextOffset);
        if (offset === -1) {
          scan.nextOffset = joinedText.length;
        } else {
          const index = findLowerBound(endOffsets, offset);
          scan.nextOffset = endOffsets[index] + 1;
          if (needles.length === 1 || containsNeedles(index)) {
            scan.indices.push(index);
          }
        }
      }
      return scan.indices[position];
    };
  };
}
