// any-ascii holds 0.5 MB of tables. Import this module by name only: Metro then
// evaluates it on first use, which is the first label in a non-Latin script.
import anyAscii from 'any-ascii';
import { createFoldFunction, foldCharacter } from './foldCharacter';

/** Like `foldCharacter`, but spells each letter in a-z. */
export const romanizeCharacter = createFoldFunction(character => {
  const folded = foldCharacter(character.codePointAt(0)!);
  if (folded.letters === '') {
    return folded;
  }
  const spelling = anyAscii(character);
  const letters = spelling.toLowerCase().replace(/[^a-z0-9]/g, '');
  if (letters === '') {
    return { kind: 'ignored', letters };
  }
  // any-ascii capitalises the reading of each Han or Hangul character.
  const isSyllable =
    folded.kind === 'uncased' && /^[A-Z][a-z]*$/.test(spelling);
  return { kind: isSyllable ? 'syllable' : folded.kind, letters };
});
