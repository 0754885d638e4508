import { groupBy } from '../groupBy';
import { buildNameKeys } from './townNames';

/** `key` is the search key of one name of `item`. `rank` is the name's index in the input order. */
export type IndexedName<Item> = { key: string; item: Item; rank: number; endOffset: number };

export type NameIndex<Item> = {
  names: IndexedName<Item>[];
  /** Every key with a space before it, so that one native `indexOf` scans all names. */
  joinedKeys: string;
  namesByHash: Map<number, IndexedName<Item>[]>;
};

export function removeSpaces(key: string): string {
  return key.replaceAll(' ', '');
}

/** Combines the first and last characters, which spacing does not change. A map by whole key is slow to build. */
function computeHash({ key }: { key: string }): number {
  return key.charCodeAt(0) * 256 + key.charCodeAt(key.length - 1);
}

/** `itemNames` and `items` are parallel arrays. An item with several names appears once for each. */
export function buildNameIndex<Item>(itemNames: string[], items: Item[]): NameIndex<Item> {
  const keys = buildNameKeys(itemNames);
  let endOffset = 0;
  const names = keys.map((key, rank) => {
    endOffset += 1 + key.length;
    return { key, item: items[rank], rank, endOffset };
  });
  return {
    names,
    joinedKeys: ` ${keys.join(' ')}`,
    namesByHash: groupBy(names, computeHash),
  };
}

/** The names that equal `key` apart from spacing, as "LaGrange" and "La Grange" do. */
export function listEqualNames<Item>(index: NameIndex<Item>, key: string): IndexedName<Item>[] {
  const unspacedKey = removeSpaces(key);
  const candidates = index.namesByHash.get(computeHash({ key })) ?? [];
  return candidates.filter(
    (name) => name.key.length >= unspacedKey.length && removeSpaces(name.key) === unspacedKey,
  );
}

/** The names that contain the non-empty `word`. With a leading space, `word` matches only at the start of a word. */
export function listNamesContaining<Item>(
  { names, joinedKeys }: NameIndex<Item>,
  word: string,
): IndexedName<Item>[] {
  const matches: IndexedName<Item>[] = [];
  let nameIndex = 0;
  let offset = joinedKeys.indexOf(word);
  while (offset !== -1) {
    while (names[nameIndex].endOffset <= offset) nameIndex += 1;
    matches.push(names[nameIndex]);
    offset = joinedKeys.indexOf(word, names[nameIndex].endOffset);
  }
  return matches;
}
