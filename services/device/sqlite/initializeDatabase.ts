import { z } from 'zod';

import { NewerSchemaError } from '@/services/ProjectStore';

import { CREATE_SCHEMA_1 } from '../migrations/schema1';
import { MIGRATE_TO_SCHEMA_2 } from '../migrations/schema2';
import type { Database } from './Database';

/** The script at index `n` migrates from `user_version` `n` to `n + 1`. Never edit a released script: append one. */
const MIGRATIONS = [CREATE_SCHEMA_1, MIGRATE_TO_SCHEMA_2];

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
