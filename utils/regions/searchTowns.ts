import type { Division } from '@/types/region';
import { findDivisions, listDivisionsByPrefix, type TownQuery } from './address';
import { listEqualNames, listNamesContaining, type IndexedName } from './nameIndex';
import type { RegionIndex } from './regionIndex';
import type { TownEntry } from './TownEntry';
import { expandAbbreviations } from './townNames';

type TownName = IndexedName<TownEntry>;
type PartialMatches = { prefixMatches: TownEntry[]; otherMatches: TownEntry[] };

/** A shorter word matches only at the start of a word: "a" is inside most names. */
const MIN_INFIX_LENGTH = 3;
const TRAILING_PREPOSITION_PATTERN = / (?:del?|d[ao])$/;

function filterByDivision(names: TownName[], divisions: Division[] | null): TownName[] {
  return divisions ? names.filter(({ item }) => divisions.includes(item.division)) : names;
}

function listEqualTownNames(index: RegionIndex, { nameKey, divisions }: TownQuery): TownName[] {
  return filterByDivision(listEqualNames(index.nameIndex, expandAbbreviations(nameKey)), divisions);
}

function listExactMatches(index: RegionIndex, query: TownQuery): TownEntry[] {
  const expandedKey = expandAbbreviations(query.nameKey);
  return listEqualTownNames(index, query).flatMap(({ key, item }) => (key === expandedKey ? item : []));
}

function listMatchesIgnoringSpaces(index: RegionIndex, query: TownQuery): TownEntry[] {
  return listEqualTownNames(index, query).map(({ item }) => item);
}

/** The text that a name must contain to match `word`. */
function buildWordPattern(word: string): string {
  return word.length < MIN_INFIX_LENGTH ? ` ${word}` : word;
}

/** The names that contain every word of `nameKey`, in any order. */
function listNamesWithWords(index: RegionIndex, { nameKey, divisions }: TownQuery): TownName[] {
  const [longestWord, ...otherWords] = nameKey
    .split(' ')
    .sort((first, second) => second.length - first.length);
  let names = filterByDivision(
    listNamesContaining(index.nameIndex, buildWordPattern(longestWord)),
    divisions,
  );
  for (const pattern of new Set(otherWords.map(buildWordPattern))) {
    names = names.filter(({ key }) => ` ${key}`.includes(pattern));
  }
  return names;
}

function findPartialMatches(index: RegionIndex, { nameKey, divisions }: TownQuery): PartialMatches {
  if (nameKey === '') {
    const towns = divisions?.flatMap((division) => index.townsByDivision.get(division) ?? []);
    return { prefixMatches: [], otherMatches: towns ?? [] };
  }

  const expandedKey = expandAbbreviations(nameKey);
  // The last word may be incomplete: "st" also starts "Stockton".
  const lastWordOffset = nameKey.lastIndexOf(' ') + 1;
  const prefixKey = expandAbbreviations(nameKey.slice(0, lastWordOffset)) + nameKey.slice(lastWordOffset);
  const names = listNamesWithWords(index, { nameKey: prefixKey, divisions });
  if (expandedKey !== prefixKey) {
    names.push(...listNamesWithWords(index, { nameKey: expandedKey, divisions }));
    names.sort((first, second) => first.rank - second.rank);
  }

  const matches: PartialMatches = { prefixMatches: [], otherMatches: [] };
  for (const { key, item } of names) {
    if (key.startsWith(prefixKey) || key.startsWith(expandedKey)) matches.prefixMatches.push(item);
    else matches.otherMatches.push(item);
  }
  return matches;
}

/** The towns whose name contains `nameKey` as whole words, so that a division's code never matches part of a word. */
function listPhraseMatches(index: RegionIndex, query: TownQuery): TownEntry[] {
  const names = listNamesWithWords(index, query).filter(({ key }) =>
    ` ${key} `.includes(` ${query.nameKey} `),
  );
  return names.map(({ item }) => item);
}

/** Interprets `nameKey` as a town before an incomplete division ("Winchester Virg") or after a division ("TX Marfa"). */
function listSplitQueries({ addressKeys }: RegionIndex, { nameKey, divisions }: TownQuery): TownQuery[] {
  if (divisions) return [];
  const words = nameKey.split(' ');
  const queries: TownQuery[] = [];
  for (let splitIndex = 1; splitIndex < words.length; splitIndex += 1) {
    const [head, tail] = [words.slice(0, splitIndex), words.slice(splitIndex)];
    const trailingDivisions = listDivisionsByPrefix(addressKeys, tail);
    const leadingDivisions = findDivisions(addressKeys, head);
    if (trailingDivisions.length > 0) queries.push({ nameKey: head.join(' '), divisions: trailingDivisions });
    if (leadingDivisions) queries.push({ nameKey: tail.join(' '), divisions: leadingDivisions });
  }
  return queries;
}

/**
 * The towns whose whole name is a run of the words of `nameKey`. Runs that start `nameKey` come first, because an
 * address names the village before its district. Longer runs come next, and then larger towns.
 */
function listContainedTowns(index: RegionIndex, { nameKey, divisions }: TownQuery): TownEntry[] {
  const words = nameKey.split(' ');
  const matches: (TownName & { isLeading: boolean; wordCount: number })[] = [];
  for (let startIndex = 0; startIndex < words.length; startIndex += 1) {
    for (let wordCount = 1; startIndex + wordCount <= words.length; wordCount += 1) {
      const runKey = words.slice(startIndex, startIndex + wordCount).join(' ');
      const names = listEqualTownNames(index, { nameKey: runKey, divisions });
      matches.push(...names.map((name) => ({ ...name, isLeading: startIndex === 0, wordCount })));
    }
  }
  matches.sort(
    (first, second) =>
      Number(second.isLeading) - Number(first.isLeading) ||
      second.wordCount - first.wordCount ||
      first.rank - second.rank,
  );
  return matches.map(({ item }) => item);
}

function listMatchesWithExtraWords(index: RegionIndex, queries: TownQuery[]): TownEntry[] {
  const { nameKey, divisions } = queries[queries.length - 1];
  // In "San Francisco de Campeche", the division's name is part of the town's.
  const fullKey = TRAILING_PREPOSITION_PATTERN.test(nameKey) ? queries[0].nameKey : nameKey;
  return listContainedTowns(index, { nameKey: fullKey, divisions });
}

/**
 * Ranks exact names, then prefixes, then the rest. Each rank follows the order of `queries`, which come from
 * `listTownQueries`, and then population.
 */
export function searchTowns(index: RegionIndex, queries: TownQuery[]): TownEntry[] {
  const shortestQuery = queries[queries.length - 1];
  const partialMatches = queries.map((query) => findPartialMatches(index, query));
  const matches = [
    ...queries.flatMap((query) => listExactMatches(index, query)),
    ...queries.flatMap((query) => listMatchesIgnoringSpaces(index, query)),
    ...partialMatches.flatMap(({ prefixMatches }) => prefixMatches),
    ...listSplitQueries(index, shortestQuery).flatMap((query) => listMatchesIgnoringSpaces(index, query)),
    ...queries.slice(0, -1).flatMap((query) => listPhraseMatches(index, query)),
    ...partialMatches[queries.length - 1].otherMatches,
  ];
  return [...new Set(matches.length > 0 ? matches : listMatchesWithExtraWords(index, queries))];
}
