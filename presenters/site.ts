import type { Localizer } from '@/i18n/localizer';
import type { RegionLocation } from '@/types/region';

export function formatLocation(location: RegionLocation, { language }: Localizer): string {
  return `${location.name[language]}, ${location.divisionName[language]}`;
}

export function formatLocationWithCountry(location: RegionLocation, localizer: Localizer): string {
  return `${formatLocation(location, localizer)}, ${localizer.t(`countries.${location.countryCode}`)}`;
}
