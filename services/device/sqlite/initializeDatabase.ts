import { z } from 'zod';

import { NewerSchemaError } from '@/services/ProjectStore';

import type { Database } from './Database';
import { MIGRATIONS } from './migrations';

const versionRowSchema = z.object({ user_version: z.number() });

async function readSchemaVersion(database: Database): Promise<number> {
  const [row] = await database.getAllAsync('PRAGMA user_version', []);
  return versionRowSchema.parse(row).user_version;
}

/** Configures the connection and applies the pending migrations. */
export async function initializeDatabase(database: Database): Promise<void> {
  // The version check comes first, because setting journal_mode writes to the file.
  const schemaVersion = await readSchemaVersion(database);
  if (schemaVersion > MIGRATIONS.length) {
    throw new NewerSchemaError(schemaVersion, MIGRATIONS.length);
  }

  await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');

  for (let version = schemaVersion; version < MIGRATIONS.length; version++) {
    await database.withTransactionAsync(async () => {
      await database.execAsync(MIGRATIONS[version]);
      await database.execAsync(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
