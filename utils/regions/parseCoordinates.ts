import type { Position } from '@/types/region';
import { findLink, parseMapLink } from './mapLinks';
import type { Angle } from './parseAngle';
import { normalizeCoordinateText, parseAnglePairs, type AnglePair } from './parseAnglePairs';

export type CoordinateError = 'invalidCoordinates' | 'coordinatesOutOfRange' | 'linkWithoutCoordinates';

export type CoordinateCandidates = {
  /** One position for each combination of the signs that the text omits, positive first. */
  positions: Position[];
  /** The positions that result if the text has its longitude first and does not say so. */
  swappedPositions: Position[];
  hasSign: boolean;
};

/** Five decimals resolve about a metre. */
const DECIMAL_COUNT = 5;
/** A decimal number, a degree symbol, a UTM pair, or only the characters of coordinates. No town name matches. */
const COORDINATE_TEXT_PATTERN =
  /\d[.,]\d|\d°|\d{6}\D+\d{7}|^(?:lat|lon|[nselwo])? ?[+-]? ?\d(?:[\d ,.'"+-]|[nselwo](?![a-z])|lat|lon)*$/;
/** The start of a name such as "25 de Mayo". */
const LONE_INTEGER_PATTERN = /^\d+$/;

function listValues({ magnitudeDeg, sign }: Angle): number[] {
  const value = Number(magnitudeDeg.toFixed(DECIMAL_COUNT));
  if (value === 0) return [0];
  return sign === null ? [value, -value] : [sign * value];
}

function listPositions(latitude: Angle, longitude: Angle): Position[] {
  if (latitude.magnitudeDeg > 90 || longitude.magnitudeDeg > 180) return [];
  return listValues(latitude).flatMap((lat) => listValues(longitude).map((lon) => ({ lat, lon })));
}

function listStatedPositions([first, second]: AnglePair): Position[] {
  const isLongitudeFirst = first.axis === 'lon' || second.axis === 'lat';
  return isLongitudeFirst ? listPositions(second, first) : listPositions(first, second);
}

/** Guessing both the order and the signs would move Madrid (40.4, -3.7) to Brazil, so only one of them is guessed. */
function listSwappedPositions([first, second]: AnglePair): Position[] {
  if (first.axis !== null || second.axis !== null) return [];
  const positions = listPositions(second, first);
  return first.magnitudeDeg > 90 ? positions : positions.slice(0, 1);
}

function buildCandidates(pairs: AnglePair[]): CoordinateCandidates | CoordinateError {
  const positions = pairs.flatMap(listStatedPositions);
  const swappedPositions = pairs.flatMap(listSwappedPositions);
  if (positions.length === 0 && swappedPositions.length === 0) return 'coordinatesOutOfRange';
  return { positions, swappedPositions, hasSign: pairs.flat().some(({ sign }) => sign !== null) };
}

/** Parses a pair of coordinates or a map link. Null when `query` resembles neither, and so may name a town. */
export function parseCoordinates(query: string): CoordinateCandidates | CoordinateError | null {
  const link = findLink(query);
  const linkPair = link === null ? null : parseMapLink(link);
  if (linkPair) return buildCandidates([linkPair]);

  const text = normalizeCoordinateText(link === null ? query : query.replace(link, ''));
  const pairs = parseAnglePairs(text);
  if (pairs.length > 0) return buildCandidates(pairs);
  if (link !== null) return 'linkWithoutCoordinates';
  return COORDINATE_TEXT_PATTERN.test(text) && !LONE_INTEGER_PATTERN.test(text) ? 'invalidCoordinates' : null;
}
