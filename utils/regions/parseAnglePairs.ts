import { removeAccents, removeInvisibleCharacters } from '../text';
import { parseAngle, type Angle } from './parseAngle';

/** Two coordinates, in the order typed. */
export type AnglePair = [Angle, Angle];

/** Bounds the number of splits. A pair with axis labels and 15 decimals has about 70 characters. */
const MAX_PAIR_LENGTH = 100;

const REPLACEMENTS: [RegExp, string][] = [
  [/[\u2010-\u2015\u2212\ufe63\uff0d]/g, '-'],
  [/\s+/g, ' '],
  [/ ?(?:[º˚⁰*]|deg(?:rees?)?\b|grados?\b|graus?\b)/g, '°'],
  [/ ?(?:[′’‘´`ʹʼ]|min(?:ut[eo]s?)?\b)/g, "'"],
  [/ ?(?:[″”“ʺ¨"]|''|sec(?:onds?)?\b|seg(?:undos?)?\b)/g, '"'],
  // The letter o before minutes is a degree symbol, not oeste.
  [/(\d)(?: °|o(?= ?[\d.,]+'))/g, '$1°'],
  [/lat(?:itude?)?\.?/g, 'lat'],
  [/(?:lon(?:g(?:itude?)?)?|lng)\.?/g, 'lon'],
  [/north|norte/g, 'n'],
  [/south|su[rl]/g, 's'],
  [/west|oeste/g, 'w'],
  [/east|l?este/g, 'e'],
  [/([nselwo])\.(?!\d)/g, '$1'],
  [/gps|coord[a-z]*| (?:and|y|-|e(?= -)) |[:=()[\]{}]/g, ' '],
  [/[;/|]/g, ' , '],
  [/ +/g, ' '],
  [/^[ ,"'@]+|[ ,.]+$/g, ''],
];

/** Reduces the notations of coordinates to lower case, one symbol for each unit and one letter for each hemisphere. */
export function normalizeCoordinateText(text: string): string {
  const plainText = removeAccents(removeInvisibleCharacters(text))
    .toLowerCase()
    .replace(/^"(.*)"$/, '$1');
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    plainText,
  );
}

/** Rejects a split such as "9 23" and "40", in which nothing marks the end of the first coordinate. */
function isConsistentPair([first, second]: AnglePair): boolean {
  const isMarked = [first, second].every((angle) => angle.hasDegreeSymbol || angle.axis !== null);
  const hasRepeatedAxis = first.axis !== null && first.axis === second.axis;
  return !hasRepeatedAxis && (isMarked || first.componentCount === second.componentCount);
}

/** "-9,39" and "9° 23" are one coordinate each, although either could be split in two. "9 23" is a pair. */
function isSingleAngle(text: string): boolean {
  return parseAngle(text) !== null && !/^[+-]?\d+ [\d.,]+$/.test(text);
}

/** Every way to split text from `normalizeCoordinateText` into two coordinates. A comma can be a decimal mark. */
export function parseAnglePairs(text: string): AnglePair[] {
  if (text.length > MAX_PAIR_LENGTH || isSingleAngle(text)) return [];

  const pairs: AnglePair[] = [];
  for (let offset = 1; offset < text.length; offset += 1) {
    if (/\d\d/.test(text.slice(offset - 1, offset + 1))) continue;
    const first = parseAngle(text.slice(0, offset));
    const second = first && parseAngle(text.slice(offset).replace(/^[ ,]+/, ''));
    if (first && second) pairs.push([first, second]);
  }
  return pairs.filter(isConsistentPair);
}
