import type { ErrorLog } from '@/services/ErrorLog';
import type { ProjectList } from '@/services/ProjectStore';

import type { Database } from './Database';
import { summaryRowSchema } from './rows';

// Without the json_valid guard, malformed JSON in one row would abort the whole query.
const SELECT_SUMMARIES = `
  SELECT
    projects.id, name, countryCode, demandMethod, panelWp, updatedAt, result,
    animalType AS firstAnimalType,
    CASE WHEN json_valid(region) THEN json_remove(region, '$.psh', '$.et0', '$.monthlyTemperatureC') END AS location
  FROM projects
  LEFT JOIN results ON results.projectId = projects.id
  LEFT JOIN demands ON demands.projectId = projects.id AND demands.demandIndex = 0
  LEFT JOIN livestockLines AS lines ON lines.projectId = projects.id AND lines.demandIndex = 0 AND lineIndex = 0
  ORDER BY updatedAt DESC, projects.rowid DESC
`;

export async function readProjectList(database: Database, errorLog?: ErrorLog): Promise<ProjectList> {
  const rows = await database.getAllAsync(SELECT_SUMMARIES, []);
  const parsedRows = rows.map((row) => summaryRowSchema.safeParse(row));
  const firstError = parsedRows.find((parsedRow) => !parsedRow.success)?.error;
  if (firstError) errorLog?.logError('listProjects', firstError);

  const summaries = parsedRows.flatMap((parsedRow) => parsedRow.data ?? []);
  return { summaries, unreadableCount: rows.length - summaries.length };
}
