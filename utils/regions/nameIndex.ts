import { groupBy } from '../groupBy';
import { buildNameKeys } from './townNames';

/** `key` is the search key of one name of `item`. `rank` is the name's index in the input order. */
export type IndexedName<Item> = { key: string; item: Item; rank: number; endOffset: number };

export type NameIndex<Item> = {
  names: IndexedName<Item>[];
  /** Every key with a space before it, so that one native `indexOf` scans all names. */
  joinedKeys: string;
  namesByUnspacedKey: Map<string, IndexedName<Item>[]>;
};

export function removeSpaces(key: string): string {
  return key.replaceAll(' ', '');
}

export function buildNameIndex<Item>(namedItems: { name: string; item: Item }[]): NameIndex<Item> {
  const keys = buildNameKeys(namedItems.map(({ name }) => name));
  let endOffset = 0;
  const names = keys.map((key, rank) => {
    endOffset += 1 + key.length;
    return { key, item: namedItems[rank].item, rank, endOffset };
  });
  return {
    names,
    joinedKeys: ` ${keys.join(' ')}`,
    namesByUnspacedKey: groupBy(names, ({ key }) => removeSpaces(key)),
  };
}

/** The names that equal `key` apart from spacing, as "LaGrange" and "La Grange" do. */
export function listEqualNames<Item>(index: NameIndex<Item>, key: string): IndexedName<Item>[] {
  return index.namesByUnspacedKey.get(removeSpaces(key)) ?? [];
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
