import { COUNTRY_CODES, type Country, type CountryCode, type Division } from '@/types/region';

import { DIVISIONS_FILE_NAME } from './names';
import { TOWNS_FILE_NAME, type Town } from './towns';

function getDivision(divisions: Division[], divisionId: string): Division {
  const division = divisions.find(({ id }) => id === divisionId);
  if (!division) throw new Error(`${DIVISIONS_FILE_NAME} has no row for division ${divisionId}`);
  return division;
}

function listDivisionIds(towns: Town[], countryCode: CountryCode): string[] {
  const countryTowns = towns.filter((town) => town.countryCode === countryCode);
  if (countryTowns.length === 0) {
    throw new Error(`${TOWNS_FILE_NAME} has no eligible town for country ${countryCode}`);
  }
  return [...new Set(countryTowns.map((town) => town.divisionId))].sort();
}

/** Every country, with those of its divisions that have a town. */
export function buildCountryIndex(towns: Town[], divisions: Division[]): Country[] {
  return COUNTRY_CODES.map((code) => ({
    code,
    divisions: listDivisionIds(towns, code).map((divisionId) => getDivision(divisions, divisionId)),
  }));
}
