import { parse } from 'csv-parse/sync';
import { rmSync } from 'node:fs';

import { computeClimate, readClimateTables } from '@/scripts/regions/climate';
import { downloadPowerTables } from '@/scripts/regions/downloadPowerTables';

import {
  buildTown,
  createTemporaryDirectory,
  readFiles,
  writeLandPoints,
  writeSolarTable,
  writeTowns,
} from './fixtures';
import { startMockPowerServer, type MockPowerServer } from './mockPowerServer';

let inputDirectory: string;
let server: MockPowerServer;

beforeEach(async () => {
  inputDirectory = createTemporaryDirectory();
  writeTowns(inputDirectory, [buildTown()]);
  writeLandPoints(inputDirectory);
  server = await startMockPowerServer();
});

afterEach(async () => {
  await server.close();
  rmSync(inputDirectory, { recursive: true });
});

function runDownload(onProgress = jest.fn()): Promise<void> {
  return downloadPowerTables({ inputDirectory, baseUrl: server.baseUrl, onProgress });
}

function readRows(fileName: string): Record<string, number>[] {
  return parse(readFiles(inputDirectory)[fileName], { columns: true, cast: true });
}

describe('downloadPowerTables', () => {
  it('calls the climatology point endpoint', async () => {
    await runDownload();

    expect(server.requestUrls[0].pathname).toBe('/api/temporal/climatology/point');
  });

  it("requests each table's parameters at the centre of its cell", async () => {
    await runDownload();

    const commonQuery = { community: 'RE', format: 'JSON', latitude: '-9.5' };
    expect(server.requestUrls.map((url) => Object.fromEntries(url.searchParams))).toEqual([
      { ...commonQuery, longitude: '-40.5', parameters: 'ALLSKY_SFC_SW_DWN' },
      { ...commonQuery, longitude: '-40.625', parameters: 'T2M,T2M_RANGE,RH2M,WS10M,PRECTOTCORR' },
    ]);
  });

  it('requests a cell that two towns share once per table', async () => {
    writeTowns(inputDirectory, [buildTown({ geonameId: 1 }), buildTown({ geonameId: 2 })]);

    await runDownload();

    expect(server.requestUrls).toHaveLength(2);
  });

  it('writes rows only for the cells of searchable towns', async () => {
    writeTowns(inputDirectory, [
      buildTown({ geonameId: 1, lat: 1.2 }),
      buildTown({ geonameId: 2, lat: 2.2, featureCode: 'PPLH' }),
      buildTown({ geonameId: 3, lat: 3.2 }),
    ]);

    await runDownload();

    expect(readRows('power-solar.csv').map((row) => row.lat)).toEqual([1.5, 3.5]);
  });

  it('writes a row for the cell of a land point', async () => {
    writeLandPoints(inputDirectory, ['BR,-5.5,-60.5']);

    await runDownload();

    expect(readRows('power-solar.csv').map((row) => row.lat)).toEqual([-9.5, -5.5]);
  });

  it.each([
    [21.6, 'MJ/m^2/day'],
    [6, 'kW-hr/m^2/day'],
    [250, 'W/m^2'],
  ])('writes %d %s as 6 kWh/m²/day', async (radiation, unit) => {
    server.response.januaryValues.ALLSKY_SFC_SW_DWN = radiation;
    server.response.radiationUnit = unit;

    await runDownload();

    expect(readRows('power-solar.csv')).toMatchObject([{ allsky_sfc_sw_dwn_01: 6 }]);
  });

  it("writes the cell's elevation and meteorology without conversion", async () => {
    server.response.elevationM = 790.19;
    Object.assign(server.response.januaryValues, { T2M: 15.5, RH2M: 70 });

    await runDownload();

    expect(readRows('power-meteorology.csv')).toMatchObject([
      { lat: -9.5, lon: -40.625, elevation_m: 790.19, t2m_01: 15.5, t2m_12: 26.5, rh2m_01: 70 },
    ]);
  });

  it('writes tables that the build reads', async () => {
    server.response.januaryValues.ALLSKY_SFC_SW_DWN = 1;
    await runDownload();

    const climate = computeClimate(buildTown(), readClimateTables(inputDirectory));

    expect(climate.psh).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]);
  });

  it('reports progress after each cell', async () => {
    const onProgress = jest.fn();

    await runDownload(onProgress);

    expect(onProgress.mock.calls).toEqual([
      [{ fileName: 'power-solar.csv', completedCount: 1, cellCount: 1 }],
      [{ fileName: 'power-meteorology.csv', completedCount: 1, cellCount: 1 }],
    ]);
  });

  it('rejects an HTTP error', async () => {
    server.response.statusCode = 429;

    await expect(runDownload()).rejects.toThrow('POWER returned HTTP 429 for cell -9.5,-40.5');
  });

  it('rejects an unknown radiation unit', async () => {
    server.response.radiationUnit = 'langley';

    await expect(runDownload()).rejects.toThrow('field parameters.ALLSKY_SFC_SW_DWN.units');
  });

  it('rejects a response without a requested parameter', async () => {
    delete server.response.januaryValues.WS10M;

    await expect(runDownload()).rejects.toThrow('field properties.parameter.WS10M');
  });

  it('rejects a fill value', async () => {
    server.response.januaryValues.T2M = -999;

    await expect(runDownload()).rejects.toThrow(/T2M\.JAN: .*fill value -999/);
  });

  it('leaves the existing solar table unchanged when a meteorology request fails', async () => {
    writeSolarTable(inputDirectory);
    const expectedFiles = readFiles(inputDirectory);
    server.response.januaryValues.T2M = -999;

    await expect(runDownload()).rejects.toThrow();
    expect(readFiles(inputDirectory)).toEqual(expectedFiles);
  });
});
