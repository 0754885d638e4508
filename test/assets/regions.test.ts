import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { COUNTRY_CODES, type Country, type CountryCode, type Gazetteer, type Region } from '@/types/region';

import { REGION_SPOT_CHECKS } from './regionSpotChecks';

const ASSET_DIRECTORY = path.join(__dirname, '../../assets/regions');
/** Implementations of FAO-56 differ in the mid-month day and in the rounding of constants. */
const ET0_RELATIVE_TOLERANCE = 0.02;

const nameSchema = z.strictObject({ en: z.string().min(1), es: z.string().min(1), pt: z.string().min(1) });
const divisionIdSchema = z.string().regex(/^[A-Z]{2}\.\w+$/);
const twoDecimalSchema = z.number().multipleOf(0.01);
const landPointSchema = z.strictObject({
  lat: twoDecimalSchema.min(-60).max(60),
  lon: twoDecimalSchema.min(-180).max(180),
  // The bounds detect unit errors: no monthly mean in these countries reaches them.
  psh: z.array(twoDecimalSchema.positive().max(12)).length(12),
  et0: z.array(twoDecimalSchema.min(0).max(20)).length(12),
  monthlyTemperatureC: z.array(z.int().min(-30).max(45)).length(12),
});
const regionSchema = landPointSchema.extend({
  id: z.string().regex(/^[a-z]{2}-\d+$/),
  countryCode: z.enum(COUNTRY_CODES),
  divisionId: divisionIdSchema,
  name: nameSchema,
});
const countrySchema = z.strictObject({
  code: z.enum(COUNTRY_CODES),
  divisions: z.array(
    z.strictObject({ id: divisionIdSchema, name: nameSchema, codes: z.array(z.string().regex(/^[A-Z]+$/)) }),
  ),
});

function readRegions(countryCode: CountryCode): Region[] {
  return JSON.parse(readFileSync(path.join(ASSET_DIRECTORY, `${countryCode.toLowerCase()}.json`), 'utf8'));
}

function readGazetteer(countryCode: CountryCode): Gazetteer {
  const filePath = path.join(ASSET_DIRECTORY, 'gazetteers', `${countryCode.toLowerCase()}.json`);
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

const countries: Country[] = JSON.parse(readFileSync(path.join(ASSET_DIRECTORY, 'index.json'), 'utf8'));
const regions = COUNTRY_CODES.flatMap(readRegions);
const gazetteers = COUNTRY_CODES.map(readGazetteer);

describe('region asset', () => {
  it('consists of the index, one region file per country and the gazetteers', () => {
    const expectedFileNames = [
      'index.json',
      'gazetteers',
      ...COUNTRY_CODES.map((code) => `${code.toLowerCase()}.json`),
    ];

    expect(readdirSync(ASSET_DIRECTORY).sort()).toEqual(expectedFileNames.sort());
  });

  it('has 14,084 regions', () => {
    expect(regions).toHaveLength(14_084);
  });

  it('has the 58,258 towns of GeoNames, less 10 historical or abandoned ones and 88 others beyond 60°', () => {
    expect(gazetteers.flatMap(({ names }) => names)).toHaveLength(58_258 - 10 - 88);
  });

  it('has 971 valid land points', () => {
    const landPoints = gazetteers.flatMap((gazetteer) => gazetteer.landPoints);

    expect(z.array(landPointSchema).parse(landPoints)).toHaveLength(971);
  });

  it.each(COUNTRY_CODES)('gives all the towns of one solar cell in %s the same PSH', (countryCode) => {
    const { latitudesMdeg, longitudesMdeg, regionIndexes } = readGazetteer(countryCode);
    const countryRegions = readRegions(countryCode);

    const cellKeys = latitudesMdeg.map(
      (lat, index) => `${Math.floor(lat / 1000)} ${Math.floor(longitudesMdeg[index] / 1000)}`,
    );
    const pshKeys = cellKeys.map(
      (cellKey, index) => `${cellKey} ${countryRegions[regionIndexes[index]].psh}`,
    );

    expect(new Set(pshKeys).size).toBe(new Set(cellKeys).size);
  });

  it('has only valid regions', () => {
    expect(regions.filter((region) => !regionSchema.safeParse(region).success)).toEqual([]);
  });

  it('has unique region ids', () => {
    expect(new Set(regions.map((region) => region.id)).size).toBe(regions.length);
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

  it.each(countries)('lists exactly the divisions of the towns in $code', ({ code, divisions }) => {
    const expectedIds = new Set(readGazetteer(code).divisionIds);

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
