import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Country, Region } from '@/types/region';

import { buildCountryIndex } from './buildCountryIndex';
import { buildRegions } from './buildRegions';
import { readDivisions } from './names';

type BuildOptions = { inputDirectory: string; outputDirectory: string };
type BuildSummary = { regionCount: number; divisionCount: number };

/** One record per line, so that a diff shows which records changed. */
function writeJsonArray(filePath: string, records: Region[] | Country[]): void {
  const lines = records.map((record) => JSON.stringify(record));
  writeFileSync(filePath, `[\n${lines.join(',\n')}\n]\n`);
}

/** Computes every record before the first write, so that invalid input leaves `outputDirectory` unchanged. */
export function buildRegionAsset({ inputDirectory, outputDirectory }: BuildOptions): BuildSummary {
  const regions = buildRegions(inputDirectory);
  const countries = buildCountryIndex(regions, readDivisions());

  mkdirSync(outputDirectory, { recursive: true });
  writeJsonArray(path.join(outputDirectory, 'index.json'), countries);
  for (const { code } of countries) {
    const countryRegions = regions.filter((region) => region.countryCode === code);
    writeJsonArray(path.join(outputDirectory, `${code.toLowerCase()}.json`), countryRegions);
  }

  const divisionCount = countries.flatMap((country) => country.divisions).length;
  return { regionCount: regions.length, divisionCount };
}
