import path from 'node:path';

import { z } from 'zod';

import { COUNTRY_CODES, type CountryCode, type Position } from '@/types/region';

import { decimalFieldSchema, readCsv } from './csv';
import { formatCellKey, getSolarCell } from './grid';

export type CountryPosition = Position & { countryCode: CountryCode };

const LAND_POINTS_FILE_NAME = 'land-points.csv';

const rowSchema = z.object({
  countryCode: z.enum(COUNTRY_CODES),
  lat: decimalFieldSchema,
  lon: decimalFieldSchema,
});

/** The centres of the solar cells that lie in each country. */
export function readLandCells(inputDirectory: string): CountryPosition[] {
  return readCsv(path.join(inputDirectory, LAND_POINTS_FILE_NAME), rowSchema);
}

export function formatCountrySolarCellKey(position: CountryPosition): string {
  return `${position.countryCode} ${formatCellKey(getSolarCell(position))}`;
}

/** The `landCells` that contain none of their country's `towns`, from south to north and west to east. */
export function listEmptyCells(landCells: CountryPosition[], towns: CountryPosition[]): CountryPosition[] {
  const townCellKeys = new Set(towns.map(formatCountrySolarCellKey));
  return landCells
    .filter((cell) => !townCellKeys.has(formatCountrySolarCellKey(cell)))
    .sort((first, second) => first.lat - second.lat || first.lon - second.lon);
}
