import { isInputTruncated } from './inputLength';
import { countCharacters } from './text';

const WHITESPACE = /\p{White_Space}+/gu;
/** U+2800 is the blank Braille pattern. */
const INVISIBLE_CHARACTERS = /[\p{Control}\p{Default_Ignorable_Code_Point}\u2800]/gu;
/** The joiners, variation selectors and tags, which emoji sequences and some scripts need. */
const SEQUENCE_CHARACTER = /[\p{Join_Control}\p{Variation_Selector}\u{E0020}-\u{E007F}]/u;
/** Sequence characters and combining marks at the start of a word, where they have no base character. */
const UNATTACHED_CHARACTERS = /(^| )[\p{Join_Control}\p{Grapheme_Extend}]+/gu;

/** Returns `text` as one trimmed line without invisible characters, and empty if it shows nothing. Emoji stay whole. */
export function cleanName(text: string): string {
  return text
    .replace(WHITESPACE, ' ')
    .replace(INVISIBLE_CHARACTERS, (character) => (SEQUENCE_CHARACTER.test(character) ? character : ''))
    .replace(UNATTACHED_CHARACTERS, ' ')
    .replace(WHITESPACE, ' ')
    .trim();
}

/** Applies `cleanName` to each line, and keeps at most one blank line in a row. */
export function cleanLines(text: string): string {
  return text
    .split('\n')
    .map(cleanName)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** `text` is the input's text, before `cleanName`. */
export function isTextTooLong(text: string, maxLength: number): boolean {
  return isInputTruncated(text) || countCharacters(cleanName(text)) > maxLength;
}
