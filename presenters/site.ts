import { KM_PER_MILE } from '@/constants/regions';
import type { Localizer } from '@/i18n/localizer';
import type { Position, ReferenceTown, RegionLocation } from '@/types/region';
import type { UnitSystem } from '@/types/settings';
import { NO_BREAK_SPACE } from '@/utils/formatNumber';
import type { RegionIndexEntry } from '@/utils/regions/regionIndex';
import { joinPhrases } from './detail';

const DISTANCE_UNITS: Record<UnitSystem, { symbol: string; lengthKm: number }> = {
  metric: { symbol: 'km', lengthKm: 1 },
  us: { symbol: 'mi', lengthKm: KM_PER_MILE },
};

/** For example, "24.90° S, 141.20° E". */
export function formatCoordinates({ lat, lon }: Position, { t, formatDecimal }: Localizer): string {
  const latitude = [`${formatDecimal(Math.abs(lat), 2)}°`, t(lat < 0 ? 'location.south' : 'location.north')];
  const longitude = [`${formatDecimal(Math.abs(lon), 2)}°`, t(lon < 0 ? 'location.west' : 'location.east')];
  return `${latitude.join(NO_BREAK_SPACE)}, ${longitude.join(NO_BREAK_SPACE)}`;
}

function formatDistanceFromTown(distanceKm: number, town: string, localizer: Localizer): string {
  const { t, formatDecimal, inputFormat } = localizer;
  const { symbol, lengthKm } = DISTANCE_UNITS[inputFormat.unitSystem];
  const distance = Math.round(distanceKm / lengthKm);
  if (distance === 0) return t('location.atTown', { town });
  return t('location.fromTown', { distance: formatDecimal(distance, 0) + NO_BREAK_SPACE + symbol, town });
}

export function formatNearestTown(
  { name, divisionName, distanceKm }: ReferenceTown,
  localizer: Localizer,
): string {
  const { language } = localizer;
  return formatDistanceFromTown(distanceKm, `${name[language]}, ${divisionName[language]}`, localizer);
}

/** A town with its division, or a point's coordinates with its nearest town. */
export function formatLocation(location: RegionLocation, localizer: Localizer): string {
  const { name, divisionName, nearestTown } = location;
  if (nearestTown) {
    return joinPhrases([formatCoordinates(location, localizer), formatNearestTown(nearestTown, localizer)]);
  }
  return [name[localizer.language], divisionName?.[localizer.language]].filter(Boolean).join(', ');
}

export function formatLocationWithCountry(location: RegionLocation, localizer: Localizer): string {
  return `${formatLocation(location, localizer)}, ${localizer.t(`countries.${location.countryCode}`)}`;
}

/** The two lines of a search result. */
export function describeRegionEntry(
  { region, division, referenceTown }: RegionIndexEntry,
  localizer: Localizer,
): { title: string; description: string } {
  if (!division) {
    return {
      title: formatCoordinates(region, localizer),
      description: formatNearestTown(referenceTown, localizer),
    };
  }
  const { language } = localizer;
  const distance =
    referenceTown &&
    formatDistanceFromTown(referenceTown.distanceKm, referenceTown.name[language], localizer);
  return { title: region.name[language], description: joinPhrases([division.name[language], distance]) };
}
