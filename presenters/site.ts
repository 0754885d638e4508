import type { Localizer } from '@/i18n/localizer';
import type { CountryCode, LocalizedName, RegionSnapshot } from '@/types/region';

export function formatTownAndCountry(
  name: LocalizedName,
  countryCode: CountryCode,
  { t, language }: Localizer,
): string {
  return `${name[language]}, ${t(`countries.${countryCode}`)}`;
}

export function formatTownAndDivision(region: RegionSnapshot, { language }: Localizer): string {
  return `${region.name[language]}, ${region.divisionName[language]}`;
}
