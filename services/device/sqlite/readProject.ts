import type { Project } from '@/types/project';

import type { Database } from './Database';
import { livestockLineRowSchema, projectWithResultRowSchema } from './rows';

// The outer join makes a project without a result fail validation instead of appearing not to exist.
const SELECT_PROJECT =
  'SELECT projects.*, result FROM projects LEFT JOIN results ON projectId = id WHERE id = ?';

const SELECT_LINES = 'SELECT * FROM livestockLines WHERE projectId = ? ORDER BY lineIndex';

export async function readProject(database: Database, projectId: string): Promise<Project | null> {
  const [projectRow] = await database.getAllAsync(SELECT_PROJECT, [projectId]);
  if (projectRow === undefined) return null;

  const { id, region, result, createdAt, updatedAt, ...inputFields } =
    projectWithResultRowSchema.parse(projectRow);
  const lineRows = await database.getAllAsync(SELECT_LINES, [projectId]);
  const livestockLines = lineRows.map((row) => livestockLineRowSchema.parse(row));
  return { id, input: { ...inputFields, livestockLines }, region, result, createdAt, updatedAt };
}
