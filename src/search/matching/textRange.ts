/** A span of UTF-16 code units; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}
