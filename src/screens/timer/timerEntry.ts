const DIGIT_COUNT = 4;
const MAX_MINUTES = 99;

/** Four digits, `mmss`, that fill from the right. Seconds can exceed 59. */
export const EMPTY_ENTRY = '0'.repeat(DIGIT_COUNT);

/** Ignores a digit that would push a significant one out. */
export function appendDigits(entry: string, digits: string): string {
  return [...digits].reduce(
    (result, digit) =>
      result.startsWith('0') ? result.slice(1) + digit : result,
    entry,
  );
}

export function removeLastDigit(entry: string): string {
  return `0${entry.slice(0, -1)}`;
}

export function parseEntry(entry: string): number {
  return (Number(entry.slice(0, 2)) * 60 + Number(entry.slice(2))) * 1000;
}

export function formatEntry(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  const minutes = Math.min(MAX_MINUTES, Math.floor(totalSeconds / 60));
  const seconds = totalSeconds - minutes * 60;
  return String(minutes * 100 + seconds).padStart(DIGIT_COUNT, '0');
}
