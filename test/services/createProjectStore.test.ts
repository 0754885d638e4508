import { ZodError } from 'zod';

import { createSqlJsDatabase, type SqlJsDatabase } from '@/scripts/createSqlJsDatabase';
import { createProjectStore } from '@/services/device/createProjectStore';
import type { ProjectStore } from '@/services/ProjectStore';
import { buildLivestockInput, buildProject } from '@/test/fixtures/builders';

let database: SqlJsDatabase;
let store: ProjectStore;

/** Fails the last statement of a save, after the project and its lines have been written. */
function failResultWrites() {
  return database.execAsync(
    "CREATE TRIGGER failWrite BEFORE INSERT ON results BEGIN SELECT RAISE(ABORT, 'write failed'); END",
  );
}

beforeEach(async () => {
  database = await createSqlJsDatabase();
  store = createProjectStore(async () => database);
  await store.open();
});

describe('saveProject', () => {
  it('persists the project across connections', async () => {
    const project = buildProject(buildLivestockInput());
    await store.saveProject(project);

    const reopenedStore = createProjectStore(() => createSqlJsDatabase(database.exportBytes()));
    await reopenedStore.open();

    expect(await reopenedStore.getProject(project.id)).toEqual(project);
  });

  it('rolls back an update whose last statement fails', async () => {
    const project = buildProject(buildLivestockInput());
    await store.saveProject(project);
    await failResultWrites();

    await expect(store.saveProject(buildProject({ id: project.id, name: 'Edited' }))).rejects.toThrow(
      'write failed',
    );

    expect(await store.getProject(project.id)).toEqual(project);
  });

  it('rolls back an insert whose last statement fails', async () => {
    await failResultWrites();

    await expect(store.saveProject(buildProject())).rejects.toThrow('write failed');

    expect(await store.listProjects()).toEqual({ summaries: [], unreadableCount: 0 });
  });

  it('stores every project of overlapping calls', async () => {
    const projects = ['a', 'b', 'c'].map((id) => buildProject({ ...buildLivestockInput(), id }));

    await Promise.all(projects.map((project) => store.saveProject(project)));

    expect(await Promise.all(projects.map(({ id }) => store.getProject(id)))).toEqual(projects);
  });

  it('completes before an overlapping read starts', async () => {
    const project = buildProject(buildLivestockInput());

    const [, storedProject] = await Promise.all([store.saveProject(project), store.getProject(project.id)]);

    expect(storedProject).toEqual(project);
  });

  it.each(["'); DROP TABLE projects; --", '? :name $id', 'NULL', '007'])(
    'stores the name %s as text',
    async (name) => {
      const project = buildProject({ name });

      await store.saveProject(project);

      expect(await store.getProject(project.id)).toMatchObject({ input: { name } });
    },
  );
});

describe('deleteProject', () => {
  it.each(['demands', 'livestockLines', 'results'])('cascades to the %s table', async (tableName) => {
    await store.saveProject(buildProject({ ...buildLivestockInput(), id: 'kept' }));
    await store.saveProject(buildProject({ ...buildLivestockInput(), id: 'deleted' }));

    await store.deleteProject('deleted');

    const rows = await database.getAllAsync(`SELECT DISTINCT projectId FROM ${tableName}`, []);
    expect(rows).toEqual([{ projectId: 'kept' }]);
  });
});

describe('listProjects', () => {
  it('runs one query for several projects', async () => {
    await store.saveProject(buildProject({ id: 'direct' }));
    await store.saveProject(buildProject({ ...buildLivestockInput(), id: 'livestock' }));
    const querySpy = jest.spyOn(database, 'getAllAsync');

    await store.listProjects();

    expect(querySpy).toHaveBeenCalledTimes(1);
  });
});

describe.each([
  ['malformed result JSON', "UPDATE results SET result = '{' WHERE projectId = 'corrupt'"],
  ['an incomplete result', "UPDATE results SET result = '{}' WHERE projectId = 'corrupt'"],
  ['no result', "DELETE FROM results WHERE projectId = 'corrupt'"],
  ['malformed region JSON', "UPDATE projects SET region = '{' WHERE id = 'corrupt'"],
  [
    'an unlocalized region name',
    "UPDATE projects SET region = json_set(region, '$.name', 'Lima') WHERE id = 'corrupt'",
  ],
  ['an unknown demandMethod', "UPDATE demands SET demandMethod = 'unknown' WHERE projectId = 'corrupt'"],
  ['an invalid updatedAt', "UPDATE projects SET updatedAt = 'yesterday' WHERE id = 'corrupt'"],
])('a row with %s', (_, corruptionSql) => {
  beforeEach(async () => {
    await store.saveProject(buildProject({ id: 'valid' }));
    await store.saveProject(buildProject({ id: 'corrupt' }));
    await database.execAsync(corruptionSql);
  });

  it('is counted as unreadable while the other projects are listed', async () => {
    expect(await store.listProjects()).toMatchObject({ summaries: [{ id: 'valid' }], unreadableCount: 1 });
  });

  it('rejects getProject', async () => {
    await expect(store.getProject('corrupt')).rejects.toThrow(ZodError);
  });
});
