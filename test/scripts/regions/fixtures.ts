import { mkdtempSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readDivisions } from '@/scripts/regions/names';
import type { Town } from '@/scripts/regions/towns';
import { COUNTRY_CODES } from '@/types/region';

/** By default the town is in solar cell -9.5,-40.5 and meteorology cell -9.5,-40.625. */
export function buildTown(overrides: Partial<Town> = {}): Town {
  const geonameId = overrides.geonameId ?? 1;
  return {
    geonameId,
    name: `Town ${geonameId}`,
    lat: -9.4,
    lon: -40.5,
    featureCode: 'PPL',
    countryCode: 'BR',
    divisionId: 'BR.30',
    population: 50_000,
    elevationM: 400,
    ...overrides,
  };
}

/** The smallest valid input of the build. The towns share the default cells and sort after a default town. */
export function buildTownPerCountry(): Town[] {
  const divisions = readDivisions();
  return COUNTRY_CODES.map((countryCode, index) =>
    buildTown({
      geonameId: 1000 + index,
      countryCode,
      divisionId: divisions.find(({ id }) => id.startsWith(countryCode))!.id,
      population: 10_000,
    }),
  );
}

export function formatGeonamesLine(town: Omit<Town, 'countryCode'> & { countryCode: string }): string {
  const fields = Object.assign(Array(19).fill(''), {
    0: town.geonameId,
    1: town.name,
    4: town.lat,
    5: town.lon,
    7: town.featureCode,
    8: town.countryCode,
    10: town.divisionId.split('.')[1],
    14: town.population,
    16: town.elevationM ?? -9999,
  });
  return `${fields.join('\t')}\n`;
}

export function writeTowns(directory: string, towns: Town[]): void {
  writeFileSync(path.join(directory, 'cities500.txt'), towns.map(formatGeonamesLine).join(''));
}

/** Each of `rows` is `countryCode,lat,lon`. */
export function writeLandPoints(directory: string, rows: string[] = []): void {
  writeFileSync(path.join(directory, 'land-points.csv'), ['countryCode,lat,lon', ...rows].join('\n'));
}

function writeSingleRowTable(
  filePath: string,
  cellValues: Record<string, number>,
  monthlyValues: Record<string, number | string>,
): void {
  const monthSuffixes = ['01', '02', '03', '04', '05', '06', '07', '08', '09', '10', '11', '12'];
  const monthEntries = Object.entries(monthlyValues).flatMap(([prefix, value]) =>
    monthSuffixes.map((suffix) => [`${prefix}_${suffix}`, value]),
  );
  const row = { ...cellValues, ...Object.fromEntries(monthEntries) };
  writeFileSync(filePath, `${Object.keys(row).join(',')}\n${Object.values(row).join(',')}\n`);
}

export function writeSolarTable(directory: string, radiationField = '5.5'): void {
  writeSingleRowTable(
    path.join(directory, 'power-solar.csv'),
    { lat: -9.5, lon: -40.5 },
    { allsky_sfc_sw_dwn: radiationField },
  );
}

export function writeMeteorologyTable(directory: string, cellElevationM = 400): void {
  writeSingleRowTable(
    path.join(directory, 'power-meteorology.csv'),
    { lat: -9.5, lon: -40.625, elevation_m: cellElevationM },
    { t2m: 26, t2m_range: 11, rh2m: 55, ws10m: 4, prectotcorr: 1 },
  );
}

export function createTemporaryDirectory(): string {
  return mkdtempSync(path.join(tmpdir(), 'noria-regions-'));
}

/** The contents of each file under `directory`, by relative path. */
export function readFiles(directory: string): Record<string, string> {
  return Object.fromEntries(
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((name) => path.extname(name) !== '')
      .map((name) => [name, readFileSync(path.join(directory, name), 'utf8')]),
  );
}
