import { MONTHS } from '@/constants/months';
import { compareDesignMonths } from '@/domain/compare';
import type { SqlJsDatabase } from '@/scripts/createSqlJsDatabase';
import { createProjectStore } from '@/services/device/createProjectStore';
import type { ProjectStore } from '@/services/ProjectStore';
import { createSchemaV1Database, SCHEMA_V1_PROJECT_IDS } from '@/test/fixtures/schemaV1';
import { extractText, renderReport } from '@/test/report/fixtures';

let database: SqlJsDatabase;
let store: ProjectStore;

beforeEach(async () => {
  database = await createSchemaV1Database();
  store = createProjectStore(async () => database);
});

async function readRow(sql: string, id: string) {
  const [row] = await database.getAllAsync(sql, [id]);
  return row as Record<string, string>;
}

async function getMigratedProject(id: string) {
  await store.open();
  return (await store.getProject(id))!;
}

describe.each(SCHEMA_V1_PROJECT_IDS)('the %s project', (id) => {
  it('keeps its site and hydraulics inputs', async () => {
    const expected = await readRow(
      `SELECT name, countryCode, regionId, designMonthMode, designMonth, sourceType, staticHeadM, pipeLengthM,
        pipeDiameterMm, pipeMaterial, pipeSizeId, minorLossPct, efficiency, derate, drawdownM, outletHeadM,
        wellYieldM3h, panelWp, storageDays FROM projects WHERE id = ?`,
      id,
    );

    expect((await getMigratedProject(id)).input).toMatchObject(expected);
  });

  it('has no wiring and no quote', async () => {
    expect(await getMigratedProject(id)).toMatchObject({ wiring: null, quote: null });
  });

  it('keeps its region and timestamps', async () => {
    const { region, ...timestamps } = await readRow(
      'SELECT region, createdAt, updatedAt FROM projects WHERE id = ?',
      id,
    );

    expect(await getMigratedProject(id)).toMatchObject({ ...timestamps, region: JSON.parse(region) });
  });

  it('keeps every figure of its result, with a null shortageDaysPerYear', async () => {
    const expected = JSON.parse((await readRow('SELECT result FROM results WHERE projectId = ?', id)).result);
    if (expected.installationPlan) expected.installationPlan.shortageDaysPerYear = null;

    expect((await getMigratedProject(id)).result).toEqual(expected);
  });

  it('has its design month among the alternatives of Compare', async () => {
    const { input, region, result } = await getMigratedProject(id);

    const months = compareDesignMonths(input, region).map((alternative) => alternative.result.usedMonth);

    expect(months).toContain(result.usedMonth);
  });

  it('has no missing value in its report', async () => {
    const project = await getMigratedProject(id);

    expect(extractText(renderReport({ project }))).not.toMatch(/NaN|undefined|null|missing/);
  });
});

it.each([
  ['direct', { demandMethod: 'direct', activeMonths: MONTHS, directVolumeM3: 10 }],
  [
    'livestock',
    {
      demandMethod: 'livestock',
      activeMonths: MONTHS,
      hasHeatAllowance: false,
      livestockLines: [
        { id: 'line-1', animalType: 'dairy', headCount: 50, litresPerHead: 100 },
        { id: 'line-2', animalType: 'sheepGoat', headCount: 200, litresPerHead: 8 },
      ],
    },
  ],
  // Irrigated from November to January, and sized for February.
  [
    'fixed-month-crop',
    {
      demandMethod: 'crop',
      activeMonths: [1, 2, 11, 12],
      cropType: 'other',
      cropKc: 1,
      cropAreaHa: 1,
      irrigationMethod: 'drip',
    },
  ],
])('converts the %s project to one demand', async (id, expected) => {
  expect((await getMigratedProject(id)).input.demands).toEqual([{ id, ...expected }]);
});

it('migrates the other projects when one has malformed JSON', async () => {
  await database.execAsync(`
    UPDATE projects SET irrigationMonths = '[' WHERE id = 'crop';
    UPDATE results SET result = '{' WHERE projectId = 'crop';
  `);

  await store.open();

  expect(await store.listProjects()).toMatchObject({ summaries: { length: 7 }, unreadableCount: 1 });
});

it('rolls back every statement when the last one fails', async () => {
  await database.execAsync(
    `CREATE TRIGGER failUpdate BEFORE UPDATE ON results BEGIN SELECT RAISE(ABORT, 'disk full'); END`,
  );
  const expectedBytes = database.exportBytes();

  await expect(store.open()).rejects.toThrow('disk full');

  expect(database.exportBytes()).toEqual(expectedBytes);
});
