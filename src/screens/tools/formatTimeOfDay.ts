/** Hours and minutes in the device's locale. */
export function formatTimeOfDay(date: Date): string {
  return date.toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
  });
}
