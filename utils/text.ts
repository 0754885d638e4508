const COMBINING_MARKS = /[\u0300-\u036f]/g;

export function removeAccents(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '');
}

/** Folds case, accents, punctuation and spacing, so that the ways of typing one name compare equal. */
export function buildSearchKey(text: string): string {
  return removeAccents(text)
    .toLowerCase()
    .replace(/['’‘ʻ´`]/g, '')
    .replace(/[\s.,/()[\]–—-]+/g, ' ')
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
