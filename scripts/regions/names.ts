import path from 'node:path';

import { z } from 'zod';

import type { Division, LocalizedName } from '@/types/region';

import { decimalFieldSchema, readCsv } from './csv';

export const DIVISIONS_FILE_NAME = 'divisions.csv';
const OVERRIDES_FILE_NAME = 'town-name-overrides.csv';

const nameColumnsSchema = z.object({
  name_en: z.string().min(1),
  name_es: z.string().min(1),
  name_pt: z.string().min(1),
});
const divisionRowSchema = nameColumnsSchema.extend({ division_id: z.string(), codes: z.string() });
const overrideRowSchema = nameColumnsSchema.extend({ geonameid: decimalFieldSchema });

function getLocalizedName(row: z.infer<typeof nameColumnsSchema>): LocalizedName {
  return { en: row.name_en, es: row.name_es, pt: row.name_pt };
}

export function readDivisions(): Division[] {
  const rows = readCsv(path.join(__dirname, DIVISIONS_FILE_NAME), divisionRowSchema);
  return rows.map((row) => ({
    id: row.division_id,
    name: getLocalizedName(row),
    codes: row.codes.split(' ').filter(Boolean),
  }));
}

/** Names by GeoNames id, for the towns that GeoNames names in English or by a short form. */
export function readTownNameOverrides(): Map<number, LocalizedName> {
  const rows = readCsv(path.join(__dirname, OVERRIDES_FILE_NAME), overrideRowSchema);
  return new Map(rows.map((row) => [row.geonameid, getLocalizedName(row)]));
}
