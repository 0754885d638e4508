import { normalizeCoordinateText, parseAnglePairs, type AnglePair } from './parseAnglePairs';

const LINK_PATTERN =
  /(?:https?:\/\/|geo:|\b(?:[a-z]{1,20}\.){1,3}(?:com|org|gl|app|apple)(?:\.[a-z]{2})?[/?])\S*/i;
const NUMBER = '(-?\\d+(?:\\.\\d+)?)';

/** The groups of each pattern hold a marker's coordinates, latitude first. An earlier pattern takes precedence. */
const MARKER_PATTERNS = [
  // Google Maps. The last pair is the open place.
  `^.*!3d${NUMBER}!4d${NUMBER}`,
  '/maps/(?:place|search)/([^/?]+)',
  '/maps/dir/(?:[^/@]*/)+([^/@?]+)/?(?:@|\\?|$)',
  // OpenStreetMap
  `[?&]mlat=${NUMBER}&mlon=${NUMBER}`,
  // Google Maps, Apple Maps and geo: links
  '[?&](?:q|query|coordinate|daddr|destination)=(?:loc:)?([^&#(]+)',
  // Waze
  '[?&]to=ll\\.([^&#]+)',
].map((source) => new RegExp(source, 'i'));

/** As `MARKER_PATTERNS`, for the centre of the map. */
const CENTER_PATTERNS = [
  '[?&](?:ll|latlng|center)=([^&#]+)',
  `[?&]lat(?:itude)?=${NUMBER}&(?:lon|lng|longitude)=${NUMBER}`,
  `[?&]cp=${NUMBER}~${NUMBER}`,
  `map=[\\d.]+/${NUMBER}/${NUMBER}`,
  `@${NUMBER},${NUMBER}`,
  // "geo:0,0" is the placeholder of a link to an address.
  `^geo:(?!0,0\\?)${NUMBER},${NUMBER}`,
].map((source) => new RegExp(source, 'i'));

/** The centre of a route's map can be hundreds of kilometres from its destination. */
const ROUTE_PATTERN = /\/dir\/|[?&](?:daddr|destination|route)=/i;

export function findLink(text: string): string | null {
  return LINK_PATTERN.exec(text)?.[0] ?? null;
}

function decodeLink(link: string): string {
  try {
    return decodeURIComponent(link.replaceAll('+', ' '));
  } catch {
    // A truncated link can end inside an escape sequence.
    return link;
  }
}

/** The coordinates in `link`, or null when it has none. An unsigned number in a link is positive. */
export function parseMapLink(link: string): AnglePair | null {
  const decodedLink = decodeLink(link);
  const patterns = ROUTE_PATTERN.test(decodedLink)
    ? MARKER_PATTERNS
    : [...MARKER_PATTERNS, ...CENTER_PATTERNS];
  for (const pattern of patterns) {
    const match = pattern.exec(decodedLink);
    if (!match) continue;
    const [pair] = parseAnglePairs(normalizeCoordinateText(match.slice(1).join(',').replaceAll(',', ', ')));
    if (!pair) continue;
    const [first, second] = pair;
    return [
      { ...first, sign: first.sign ?? 1, axis: first.axis ?? 'lat' },
      { ...second, sign: second.sign ?? 1 },
    ];
  }
  return null;
}
