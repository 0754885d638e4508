import type { Project } from '@/types/project';

import type { Database, SqlValue } from './Database';
import { PROJECT_COLUMNS } from './rows';

// INSERT OR REPLACE would delete the existing row first, and the delete would cascade.
const UPSERT_PROJECT = `
  INSERT INTO projects (${PROJECT_COLUMNS.join(', ')})
  VALUES (${PROJECT_COLUMNS.map(() => '?').join(', ')})
  ON CONFLICT (id) DO UPDATE SET ${PROJECT_COLUMNS.map((column) => `${column} = excluded.${column}`).join(', ')}
`;

const DELETE_LINES = 'DELETE FROM livestockLines WHERE projectId = ?';

const INSERT_LINE = `
  INSERT INTO livestockLines (projectId, lineIndex, id, animalType, headCount, litresPerHead)
  VALUES (?, ?, ?, ?, ?, ?)
`;

const UPSERT_RESULT = `
  INSERT INTO results (projectId, result) VALUES (?, ?)
  ON CONFLICT (projectId) DO UPDATE SET result = excluded.result
`;

function buildProjectParameters({ id, input, region, createdAt, updatedAt }: Project): SqlValue[] {
  const row = {
    ...input,
    id,
    region: JSON.stringify(region),
    irrigationMonths: JSON.stringify(input.irrigationMonths),
    createdAt,
    updatedAt,
  };
  return PROJECT_COLUMNS.map((column) => row[column]);
}

export function writeProject(database: Database, project: Project): Promise<void> {
  return database.withTransactionAsync(async () => {
    await database.runAsync(UPSERT_PROJECT, buildProjectParameters(project));
    await database.runAsync(DELETE_LINES, [project.id]);
    for (const [lineIndex, line] of project.input.livestockLines.entries()) {
      const { id, animalType, headCount, litresPerHead } = line;
      await database.runAsync(INSERT_LINE, [project.id, lineIndex, id, animalType, headCount, litresPerHead]);
    }
    await database.runAsync(UPSERT_RESULT, [project.id, JSON.stringify(project.result)]);
  });
}
