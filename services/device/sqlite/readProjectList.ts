import type { ProjectList } from '@/services/ProjectStore';

import type { Database } from './Database';
import { summaryRowSchema } from './rows';

// Without the json_valid guards, malformed JSON in one row would abort the whole query.
const SELECT_SUMMARIES = `
  SELECT
    projects.id, name, countryCode, demandMethod, panelWp, updatedAt,
    animalType AS firstAnimalType,
    CASE WHEN json_valid(region) THEN json_remove(region, '$.psh', '$.et0', '$.monthlyTemperatureC') END AS location,
    CASE WHEN json_valid(result) THEN json_extract(result, '$.arrayWp') END AS arrayWp
  FROM projects
  LEFT JOIN results ON results.projectId = projects.id
  LEFT JOIN livestockLines ON livestockLines.projectId = projects.id AND lineIndex = 0
  ORDER BY updatedAt DESC, projects.rowid DESC
`;

export async function readProjectList(database: Database): Promise<ProjectList> {
  const rows = await database.getAllAsync(SELECT_SUMMARIES, []);
  const summaries = rows
    .map((row) => summaryRowSchema.safeParse(row).data)
    .filter((summary) => summary !== undefined);
  return { summaries, unreadableCount: rows.length - summaries.length };
}
