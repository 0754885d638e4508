import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Country, Gazetteer, Region } from '@/types/region';

import { buildCountryAssets, type SourceData } from './buildCountryAssets';
import { buildCountryIndex } from './buildCountryIndex';
import { readClimateTables } from './climate';
import { readLandCells } from './landCells';
import { readDivisions, readTownNameOverrides } from './names';
import { listSearchableTowns } from './selectTowns';
import { readTowns } from './towns';

type BuildOptions = { inputDirectory: string; outputDirectory: string };
type BuildSummary = { townCount: number; regionCount: number; landPointCount: number };

/** One record per line, so that a diff shows which records changed. */
function writeJsonArray(filePath: string, records: Region[] | Country[]): void {
  const lines = records.map((record) => JSON.stringify(record));
  writeFileSync(filePath, `[\n${lines.join(',\n')}\n]\n`);
}

/** One field per line. */
function writeGazetteer(filePath: string, gazetteer: Gazetteer): void {
  const lines = Object.entries(gazetteer).map(([field, values]) => `"${field}":${JSON.stringify(values)}`);
  writeFileSync(filePath, `{\n${lines.join(',\n')}\n}\n`);
}

/** Computes every record before the first write, so that invalid input leaves `outputDirectory` unchanged. */
export function buildRegionAsset({ inputDirectory, outputDirectory }: BuildOptions): BuildSummary {
  const source: SourceData = {
    towns: readTowns(inputDirectory),
    landCells: readLandCells(inputDirectory),
    climateTables: readClimateTables(inputDirectory),
    nameOverrides: readTownNameOverrides(),
  };
  const countries = buildCountryIndex(listSearchableTowns(source.towns), readDivisions());
  const assets = countries.map(({ code }) => ({ countryCode: code, ...buildCountryAssets(code, source) }));

  const gazetteerDirectory = path.join(outputDirectory, 'gazetteers');
  mkdirSync(gazetteerDirectory, { recursive: true });
  writeJsonArray(path.join(outputDirectory, 'index.json'), countries);
  for (const { countryCode, regions, gazetteer } of assets) {
    const fileName = `${countryCode.toLowerCase()}.json`;
    writeJsonArray(path.join(outputDirectory, fileName), regions);
    writeGazetteer(path.join(gazetteerDirectory, fileName), gazetteer);
  }

  return {
    townCount: assets.flatMap(({ gazetteer }) => gazetteer.names).length,
    regionCount: assets.flatMap(({ regions }) => regions).length,
    landPointCount: assets.flatMap(({ gazetteer }) => gazetteer.landPoints).length,
  };
}
