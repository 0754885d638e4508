import type { Project } from '@/types/project';

import type { Database, SqlValue } from './Database';
import { DEMAND_COLUMNS, LIVESTOCK_LINE_COLUMNS, PROJECT_COLUMNS } from './rows';

type FieldValue = SqlValue | boolean | object | undefined;

function buildInsertSql(table: string, columns: string[]): string {
  return `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})`;
}

// INSERT OR REPLACE would delete the existing row first, and the delete would cascade.
const UPSERT_PROJECT = `
  ${buildInsertSql('projects', PROJECT_COLUMNS)}
  ON CONFLICT (id) DO UPDATE SET ${PROJECT_COLUMNS.map((column) => `${column} = excluded.${column}`).join(', ')}
`;

const INSERT_DEMAND = buildInsertSql('demands', DEMAND_COLUMNS);

const INSERT_LINE = buildInsertSql('livestockLines', LIVESTOCK_LINE_COLUMNS);

const UPSERT_RESULT = `
  INSERT INTO results (projectId, result) VALUES (?, ?)
  ON CONFLICT (projectId) DO UPDATE SET result = excluded.result
`;

function convertToSqlValue(value: FieldValue): SqlValue {
  if (value === undefined || value === null) return null;
  if (typeof value === 'boolean') return Number(value);
  return typeof value === 'object' ? JSON.stringify(value) : value;
}

function listParameters(columns: string[], row: Record<string, FieldValue>): SqlValue[] {
  return columns.map((column) => convertToSqlValue(row[column]));
}

async function replaceDemands(database: Database, { id: projectId, input }: Project): Promise<void> {
  await database.runAsync('DELETE FROM demands WHERE projectId = ?', [projectId]);
  for (const [demandIndex, demand] of input.demands.entries()) {
    await database.runAsync(
      INSERT_DEMAND,
      listParameters(DEMAND_COLUMNS, { ...demand, projectId, demandIndex }),
    );
  }
}

async function replaceLivestockLines(database: Database, { id: projectId, input }: Project): Promise<void> {
  const lines = input.demands.flatMap((demand, demandIndex) =>
    demand.demandMethod === 'livestock'
      ? demand.livestockLines.map((line) => ({ ...line, demandIndex }))
      : [],
  );
  await database.runAsync('DELETE FROM livestockLines WHERE projectId = ?', [projectId]);
  for (const [lineIndex, line] of lines.entries()) {
    await database.runAsync(
      INSERT_LINE,
      listParameters(LIVESTOCK_LINE_COLUMNS, { ...line, projectId, lineIndex }),
    );
  }
}

export function writeProject(database: Database, project: Project): Promise<void> {
  return database.withTransactionAsync(async () => {
    await database.runAsync(
      UPSERT_PROJECT,
      listParameters(PROJECT_COLUMNS, { ...project.input, ...project }),
    );
    await replaceDemands(database, project);
    await replaceLivestockLines(database, project);
    await database.runAsync(UPSERT_RESULT, [project.id, JSON.stringify(project.result)]);
  });
}
