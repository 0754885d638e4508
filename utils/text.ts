const COMBINING_MARKS = /[\u0300-\u036f]/g;
/** Soft hyphens, zero-width characters and direction marks, which come with pasted text. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

export function removeAccents(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '');
}

/** Folds case, accents, punctuation and spacing, so that the ways of typing one name compare equal. */
export function buildSearchKey(text: string): string {
  return removeAccents(removeInvisibleCharacters(text))
    .toLowerCase()
    .replace(/['’‘ʻ´`]/g, '')
    .replace(/[\s.,;:!?"“”_/()[\]\u2010-\u2015-]+/g, ' ')
    .trim();
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function sortByLabel<Item extends { label: string }>(items: Item[]): Item[] {
  return items
    .map((item) => ({ item, sortKey: buildSearchKey(item.label) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ item }) => item);
}

/** Counts code points, so that an emoji is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Shortens `text`, never `suffix`, to keep the result within `maxLength` characters. */
export function appendSuffix(text: string, suffix: string, maxLength: number): string {
  const keptCharacters = Array.from(text).slice(0, maxLength - countCharacters(suffix));
  return keptCharacters.join('').trimEnd() + suffix;
}
