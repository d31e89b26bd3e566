function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `mm:ss`, or `h:mm:ss` from one hour. A partial second is dropped. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const text = `${padToTwoDigits(minutes)}:${padToTwoDigits(totalSeconds % 60)}`;
  return hours > 0 ? `${hours}:${text}` : text;
}
