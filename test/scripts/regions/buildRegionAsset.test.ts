import { appendFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildRegionAsset } from '@/scripts/regions/buildRegionAsset';
import type { Town } from '@/scripts/regions/towns';
import type { Country, Gazetteer, Region } from '@/types/region';

import {
  buildTown,
  buildTownPerCountry,
  createTemporaryDirectory,
  formatGeonamesLine,
  readFiles,
  writeLandPoints,
  writeMeteorologyTable,
  writeSolarTable,
  writeTowns,
} from './fixtures';

let inputDirectory: string;
let outputDirectory: string;

beforeEach(() => {
  inputDirectory = createTemporaryDirectory();
  outputDirectory = createTemporaryDirectory();
  writeTowns(inputDirectory, buildTownPerCountry());
  writeLandPoints(inputDirectory);
  writeSolarTable(inputDirectory);
  writeMeteorologyTable(inputDirectory);
});

afterEach(() => {
  rmSync(inputDirectory, { recursive: true });
  rmSync(outputDirectory, { recursive: true });
});

function appendTown(overrides: Partial<Town>): void {
  appendFileSync(path.join(inputDirectory, 'cities500.txt'), formatGeonamesLine(buildTown(overrides)));
}

/** Returns the contents of the output files, by file name. */
function runBuild(): Record<string, string> {
  buildRegionAsset({ inputDirectory, outputDirectory });
  return readFiles(outputDirectory);
}

function buildBrazilGazetteer(): Gazetteer {
  return JSON.parse(runBuild()['gazetteers/br.json']);
}

describe('buildRegionAsset', () => {
  it("writes a town as a region in its country's file", () => {
    appendTown({ geonameId: 3392242, name: 'Petrolina', lat: -9.39861, lon: -40.50083 });
    writeSolarTable(inputDirectory, '6.126');

    const [region]: Region[] = JSON.parse(runBuild()['br.json']);

    expect(region).toEqual({
      id: 'br-3392242',
      countryCode: 'BR',
      divisionId: 'BR.30',
      name: { en: 'Petrolina', es: 'Petrolina', pt: 'Petrolina' },
      lat: -9.4,
      lon: -40.5,
      psh: Array(12).fill(6.13),
      et0: Array(12).fill(expect.any(Number)),
      monthlyTemperatureC: Array(12).fill(26),
    });
  });

  it('writes one record per line', () => {
    appendTown({});

    expect(runBuild()['br.json']).toMatch(/^\[\n{.+},\n{.+}\n]\n$/);
  });

  it('applies a town name override', () => {
    appendTown({ geonameId: 3530597, name: 'Mexico City', countryCode: 'MX', divisionId: 'MX.09' });

    const [region]: Region[] = JSON.parse(runBuild()['mx.json']);

    expect(region.name).toEqual({ en: 'Mexico City', es: 'Ciudad de México', pt: 'Cidade do México' });
  });

  it("uses the cell's elevation for a town of unknown elevation", () => {
    writeMeteorologyTable(inputDirectory, 1500);
    appendTown({ geonameId: 1, elevationM: null });
    appendTown({ geonameId: 2, elevationM: 1500 });

    const [withoutElevation, atCellElevation]: Region[] = JSON.parse(runBuild()['br.json']);

    expect(withoutElevation.et0).toEqual(atCellElevation.et0);
  });

  it('lowers monthlyTemperatureC by 13 °C for a town 2,000 m above its cell', () => {
    appendTown({ elevationM: 2400 });

    const [region]: Region[] = JSON.parse(runBuild()['br.json']);

    expect(region.monthlyTemperatureC).toEqual(Array(12).fill(26 - 13));
  });

  it('writes a village to the gazetteer with the index of its region', () => {
    appendTown({ geonameId: 7, name: 'Village', population: 600 });

    expect(buildBrazilGazetteer()).toMatchObject({
      geonameIds: [expect.any(Number), 7],
      names: [expect.any(String), 'Village'],
      divisionIds: ['BR.01', 'BR.30'],
      regionIndexes: [0, 0],
    });
  });

  it('rounds a gazetteer position down to millidegrees', () => {
    appendTown({ lat: -9.4001, lon: -40.5004 });

    const { latitudesMdeg, longitudesMdeg } = buildBrazilGazetteer();

    expect([latitudesMdeg[0], longitudesMdeg[0]]).toEqual([-9401, -40501]);
  });

  it('refers each town with a duplicate name to its nearest larger town', () => {
    appendTown({ geonameId: 1, population: 90_000, lat: -9.3 });
    appendTown({ geonameId: 2, population: 80_000, lat: -9.7 });
    appendTown({ geonameId: 3, population: 70_000, lat: -9.65, name: 'São José' });
    appendTown({ geonameId: 4, population: 60_000, lat: -9.39, name: 'Sao Jose' });

    expect(buildBrazilGazetteer().referenceTownIndexes).toEqual([
      [2, 1],
      [3, 0],
    ]);
  });

  it('writes no land point for a cell that has a town', () => {
    writeLandPoints(inputDirectory, ['BR,-9.5,-40.5']);

    expect(buildBrazilGazetteer().landPoints).toEqual([]);
  });

  it('indexes only the divisions that have a town', () => {
    const countries: Country[] = JSON.parse(runBuild()['index.json']);

    expect(countries).toContainEqual({
      code: 'BR',
      divisions: [{ id: 'BR.01', name: { en: 'Acre', es: 'Acre', pt: 'Acre' }, codes: ['AC'] }],
    });
  });

  it('skips the towns of unsupported countries', () => {
    const expectedFiles = runBuild();
    const line = formatGeonamesLine({ ...buildTown({ lat: 40.4 }), countryCode: 'ES' });
    appendFileSync(path.join(inputDirectory, 'cities500.txt'), line);

    expect(runBuild()).toEqual(expectedFiles);
  });

  it('writes the same bytes on a second run', () => {
    const expectedFiles = runBuild();

    expect(runBuild()).toEqual(expectedFiles);
  });

  it('writes the same bytes when the input towns are reordered', () => {
    const towns = [...buildTownPerCountry(), buildTown({ geonameId: 1 }), buildTown({ geonameId: 2 })];
    writeTowns(inputDirectory, towns);
    const expectedFiles = runBuild();
    writeTowns(inputDirectory, towns.reverse());

    expect(runBuild()).toEqual(expectedFiles);
  });
});

describe.each([
  {
    defect: 'a missing file',
    corruptInput: () => rmSync(path.join(inputDirectory, 'power-meteorology.csv')),
    expectedMessage: /no such file.*power-meteorology\.csv/,
  },
  {
    defect: 'a missing solar cell',
    corruptInput: () => appendTown({ lat: -20.1 }),
    expectedMessage: 'power-solar.csv has no row for cell -20.5,-40.5',
  },
  {
    defect: 'a missing meteorology cell',
    corruptInput: () => appendTown({ lat: -9.1 }),
    expectedMessage: 'power-meteorology.csv has no row for cell -9,-40.625',
  },
  {
    defect: 'a land point without a solar cell',
    corruptInput: () => writeLandPoints(inputDirectory, ['BR,-5.5,-60.5']),
    expectedMessage: 'power-solar.csv has no row for cell -5.5,-60.5',
  },
  {
    defect: 'a fill value',
    corruptInput: () => writeSolarTable(inputDirectory, '-999.0'),
    expectedMessage: /power-solar\.csv record 1, field allsky_sfc_sw_dwn_01: .*fill value -999/,
  },
  {
    defect: 'an empty field',
    corruptInput: () => writeSolarTable(inputDirectory, ''),
    expectedMessage: 'power-solar.csv record 1, field allsky_sfc_sw_dwn_01: expected a decimal number',
  },
  {
    defect: 'a missing column',
    corruptInput: () => writeFileSync(path.join(inputDirectory, 'power-solar.csv'), 'lat,lon\n-9.5,-40.5\n'),
    expectedMessage: 'power-solar.csv record 1, field allsky_sfc_sw_dwn_01',
  },
  {
    defect: 'an unknown division',
    corruptInput: () => appendTown({ divisionId: 'BR.99' }),
    expectedMessage: 'divisions.csv has no row for division BR.99',
  },
  {
    defect: 'a country without towns',
    corruptInput: () => writeTowns(inputDirectory, [buildTown({ countryCode: 'BR' })]),
    expectedMessage: 'cities500.txt has no eligible town for country MX',
  },
])('buildRegionAsset with $defect', ({ corruptInput, expectedMessage }) => {
  it('throws an error that identifies the input', () => {
    corruptInput();

    expect(runBuild).toThrow(expectedMessage);
  });

  it('leaves the existing asset unchanged', () => {
    writeFileSync(path.join(outputDirectory, 'index.json'), 'previous contents');
    corruptInput();

    expect(runBuild).toThrow();
    expect(readFiles(outputDirectory)).toEqual({ 'index.json': 'previous contents' });
  });
});
