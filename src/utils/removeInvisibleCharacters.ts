/** Removes the zero-width spaces and bidirectional controls that come with pasted text. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(/[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069]/g, '');
}
