import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { COUNTRY_CODES, type Country, type CountryCode, type Region } from '@/types/region';

import { REGION_SPOT_CHECKS } from './regionSpotChecks';

const ASSET_DIRECTORY = path.join(__dirname, '../../assets/regions');
/** Implementations of FAO-56 differ in the mid-month day and in the rounding of constants. */
const ET0_RELATIVE_TOLERANCE = 0.02;

const nameSchema = z.strictObject({ en: z.string().min(1), es: z.string().min(1), pt: z.string().min(1) });
const divisionIdSchema = z.string().regex(/^[A-Z]{2}\.\w+$/);
const twoDecimalSchema = z.number().multipleOf(0.01);
const regionSchema = z.strictObject({
  id: z.string().regex(/^[a-z]{2}-\d+$/),
  countryCode: z.enum(COUNTRY_CODES),
  divisionId: divisionIdSchema,
  name: nameSchema,
  lat: twoDecimalSchema.min(-60).max(60),
  lon: twoDecimalSchema.min(-180).max(180),
  // The upper bounds detect unit errors: no monthly mean on Earth reaches them.
  psh: z.array(twoDecimalSchema.positive().max(12)).length(12),
  et0: z.array(twoDecimalSchema.min(0).max(20)).length(12),
});
const countrySchema = z.strictObject({
  code: z.enum(COUNTRY_CODES),
  divisions: z.array(z.strictObject({ id: divisionIdSchema, name: nameSchema })),
});

function readRegions(countryCode: CountryCode): Region[] {
  return JSON.parse(readFileSync(path.join(ASSET_DIRECTORY, `${countryCode.toLowerCase()}.json`), 'utf8'));
}

const countries: Country[] = JSON.parse(readFileSync(path.join(ASSET_DIRECTORY, 'index.json'), 'utf8'));
const regions = COUNTRY_CODES.flatMap(readRegions);

describe('region asset', () => {
  it('consists of the index and one file per country', () => {
    const expectedFileNames = ['index.json', ...COUNTRY_CODES.map((code) => `${code.toLowerCase()}.json`)];

    expect(readdirSync(ASSET_DIRECTORY).sort()).toEqual(expectedFileNames.sort());
  });

  it('has 13,593 regions', () => {
    expect(regions).toHaveLength(13_593);
  });

  it.each([
    [46, 'SV'],
    [5656, 'US'],
  ] as const)('has %d regions in %s', (expectedCount, countryCode) => {
    expect(readRegions(countryCode)).toHaveLength(expectedCount);
  });

  it('has only valid regions', () => {
    expect(regions.filter((region) => !regionSchema.safeParse(region).success)).toEqual([]);
  });

  it('has unique region ids', () => {
    expect(new Set(regions.map((region) => region.id)).size).toBe(regions.length);
  });

  it('has unique region names within a division', () => {
    const keys = regions.map((region) => `${region.divisionId} ${region.name.en}`);

    expect(new Set(keys).size).toBe(regions.length);
  });
});

describe('index.json', () => {
  it('lists every country', () => {
    expect(countries.map((country) => country.code)).toEqual(COUNTRY_CODES);
  });

  it('has only valid countries', () => {
    expect(countries.filter((country) => !countrySchema.safeParse(country).success)).toEqual([]);
  });

  it('has 451 divisions', () => {
    expect(countries.flatMap((country) => country.divisions)).toHaveLength(451);
  });

  it.each(countries)('lists exactly the divisions of the regions in $code', ({ code, divisions }) => {
    const expectedIds = new Set(readRegions(code).map((region) => region.divisionId));

    expect(new Set(divisions.map((division) => division.id))).toEqual(expectedIds);
  });
});

describe.each(REGION_SPOT_CHECKS)('spot check of $name', (expected) => {
  const region = readRegions(expected.countryCode).find(
    ({ name, lat, lon }) => name.en === expected.name && lat === expected.lat && lon === expected.lon,
  )!;

  it('has the reference PSH', () => {
    expect(region.psh).toEqual(expected.psh);
  });

  it('has ET0 within 2% of the reference in every month', () => {
    const relativeErrors = expected.et0.map((et0, index) => Math.abs(region.et0![index] / et0 - 1));

    expect(Math.max(...relativeErrors)).toBeLessThanOrEqual(ET0_RELATIVE_TOLERANCE);
  });
});
