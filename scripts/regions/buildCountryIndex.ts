import { COUNTRY_CODES, type Country, type CountryCode, type Division, type Region } from '@/types/region';

import { DIVISIONS_FILE_NAME } from './names';
import { TOWNS_FILE_NAME } from './towns';

function getDivision(divisions: Division[], divisionId: string): Division {
  const division = divisions.find(({ id }) => id === divisionId);
  if (!division) throw new Error(`${DIVISIONS_FILE_NAME} has no row for division ${divisionId}`);
  return division;
}

function listDivisionIds(regions: Region[], countryCode: CountryCode): string[] {
  const countryRegions = regions.filter((region) => region.countryCode === countryCode);
  if (countryRegions.length === 0) {
    throw new Error(`${TOWNS_FILE_NAME} has no eligible town for country ${countryCode}`);
  }
  return [...new Set(countryRegions.map((region) => region.divisionId))].sort();
}

/** Every country, with those of its divisions that have a region. */
export function buildCountryIndex(regions: Region[], divisions: Division[]): Country[] {
  return COUNTRY_CODES.map((code) => ({
    code,
    divisions: listDivisionIds(regions, code).map((divisionId) => getDivision(divisions, divisionId)),
  }));
}
