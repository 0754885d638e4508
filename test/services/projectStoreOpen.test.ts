import { createSqlJsDatabase, type SqlJsDatabase } from '@/scripts/createSqlJsDatabase';
import { createProjectStore } from '@/services/device/createProjectStore';
import { NewerSchemaError, type ProjectStore } from '@/services/ProjectStore';
import { SCHEMA_V1_DUMP } from '@/test/fixtures/schemaV1';

let database: SqlJsDatabase;
let openDatabase: jest.Mock;
let store: ProjectStore;

beforeEach(async () => {
  database = await createSqlJsDatabase();
  openDatabase = jest.fn().mockResolvedValue(database);
  store = createProjectStore(openDatabase);
});

describe('a new database', () => {
  it('is migrated to the latest user_version', async () => {
    await store.open();

    expect(await database.getAllAsync('PRAGMA user_version', [])).toEqual([{ user_version: 2 }]);
  });

  it('uses write-ahead logging', async () => {
    await store.open();

    expect(await database.getAllAsync('PRAGMA journal_mode', [])).toEqual([{ journal_mode: 'wal' }]);
  });

  it('gets one connection from overlapping open calls', async () => {
    await Promise.all([store.open(), store.open()]);

    expect(openDatabase).toHaveBeenCalledTimes(1);
  });

  it('opens on a retry after the connection failed', async () => {
    openDatabase.mockRejectedValueOnce(new Error('connection failed'));
    await expect(store.open()).rejects.toThrow('connection failed');

    await store.open();

    expect(await store.listProjects()).toMatchObject({ summaries: [] });
  });
});

describe('a migration that fails on its last statement', () => {
  beforeEach(() => database.execAsync('CREATE TABLE results (id TEXT)'));

  it('is rolled back', async () => {
    await expect(store.open()).rejects.toThrow('table results already exists');

    expect(await database.getAllAsync('SELECT name FROM sqlite_schema', [])).toEqual([{ name: 'results' }]);
  });

  it('is applied on a retry', async () => {
    await expect(store.open()).rejects.toThrow('table results already exists');
    await database.execAsync('DROP TABLE results');

    await store.open();

    expect(await store.listProjects()).toMatchObject({ summaries: [] });
  });
});

describe('a database with a newer user_version', () => {
  beforeEach(() => database.execAsync(`${SCHEMA_V1_DUMP} PRAGMA user_version = 3;`));

  it('is rejected with every byte unchanged', async () => {
    const expectedBytes = database.exportBytes();

    await expect(store.open()).rejects.toThrow(NewerSchemaError);

    expect(database.exportBytes()).toEqual(expectedBytes);
  });

  // The bytes that sql.js exports do not reflect journal_mode, although a real file's header does.
  it('keeps its journal_mode', async () => {
    const expectedRows = await database.getAllAsync('PRAGMA journal_mode', []);

    await expect(store.open()).rejects.toThrow(NewerSchemaError);

    expect(await database.getAllAsync('PRAGMA journal_mode', [])).toEqual(expectedRows);
  });

  it('accepts no write after the rejected open', async () => {
    await expect(store.open()).rejects.toThrow(NewerSchemaError);

    await expect(store.deleteProject('direct')).rejects.toThrow('ProjectStore.open has not resolved');
  });
});
