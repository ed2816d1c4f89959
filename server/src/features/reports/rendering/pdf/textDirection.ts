import createBidi from 'bidi-js';
import { sortBy } from 'es-toolkit';
import type { TextDirection } from './elements';

const bidi = createBidi();

const ARABIC_CHARACTER = /\p{Script=Arabic}/u;
const ARABIC_FIRST_LETTER = /^\P{Letter}*(?=\p{Letter})\p{Script=Arabic}/u;
/** An Arabic word, any other word, or one other character. */
const SEGMENT =
  /(?:(?=[\p{Letter}\p{Mark}])\p{scx=Arabic}|\p{Join_Control})+|(?:(?!\p{Script=Arabic})[\p{Letter}\p{Mark}\p{Join_Control}])+|./gu;

/** A paragraph takes the direction of its first letter. */
export function getTextDirection(paragraph: string): TextDirection {
  return ARABIC_FIRST_LETTER.test(paragraph) ? 'rtl' : 'ltr';
}

/**
 * Splits `line` into segments in left-to-right order, with brackets mirrored. Shaping reverses the
 * letters of an Arabic word, but not the order of words.
 */
export function listVisualSegments(line: string, direction: TextDirection): string[] {
  if (direction === 'ltr' && !ARABIC_CHARACTER.test(line)) {
    return [line];
  }
  const embeddingLevels = bidi.getEmbeddingLevels(line, direction);
  const visualOrder = bidi.getReorderedIndices(line, embeddingLevels);
  const mirroredCharacters = bidi.getMirroredCharactersMap(line, embeddingLevels.levels);
  return sortBy([...line.matchAll(SEGMENT)], [match => visualOrder.indexOf(match.index)]).map(
    match => mirroredCharacters.get(match.index) ?? match[0],
  );
}
