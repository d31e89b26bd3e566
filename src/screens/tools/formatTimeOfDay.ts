/** Hours and minutes in the device's locale, with no line break before AM or PM. */
export function formatTimeOfDay(date: Date): string {
  return date
    .toLocaleTimeString(undefined, {
      hour: 'numeric',
      minute: '2-digit',
    })
    .replace(/ /g, '\u00A0');
}
