import path from 'node:path';

import { z } from 'zod';

import { COUNTRY_CODES, type CountryCode, type Position } from '@/types/region';

import { decimalFieldSchema, readCsv } from './csv';

export type Town = Position & {
  geonameId: number;
  name: string;
  featureCode: string;
  countryCode: CountryCode;
  divisionId: string;
  population: number;
  /** `null` when GeoNames has no elevation for the town. */
  elevationM: number | null;
};

export const TOWNS_FILE_NAME = 'cities500.txt';

const UNKNOWN_ELEVATION_M = -9999;

// prettier-ignore
const GEONAMES_COLUMNS = [
  'geonameid', 'name', 'asciiname', 'alternatenames', 'latitude', 'longitude', 'feature_class',
  'feature_code', 'country_code', 'cc2', 'admin1_code', 'admin2_code', 'admin3_code', 'admin4_code',
  'population', 'elevation', 'dem', 'timezone', 'modification_date',
];

const geonamesRowSchema = z.object({
  geonameid: decimalFieldSchema,
  name: z.string().min(1),
  latitude: decimalFieldSchema,
  longitude: decimalFieldSchema,
  feature_code: z.string(),
  country_code: z.string(),
  admin1_code: z.string(),
  population: decimalFieldSchema,
  // From a digital elevation model. The `elevation` column is empty for most towns.
  dem: decimalFieldSchema,
});

/** Reads the GeoNames dump and skips the towns of countries that the app does not cover. */
export function readTowns(inputDirectory: string): Town[] {
  const rows = readCsv(path.join(inputDirectory, TOWNS_FILE_NAME), geonamesRowSchema, {
    columns: GEONAMES_COLUMNS,
    delimiter: '\t',
    quote: false,
  });
  return rows.flatMap((row) => {
    const countryCode = COUNTRY_CODES.find((code) => code === row.country_code);
    if (!countryCode) return [];
    return {
      geonameId: row.geonameid,
      name: row.name,
      lat: row.latitude,
      lon: row.longitude,
      featureCode: row.feature_code,
      countryCode,
      divisionId: `${countryCode}.${row.admin1_code}`,
      population: row.population,
      elevationM: row.dem === UNKNOWN_ELEVATION_M ? null : row.dem,
    };
  });
}
