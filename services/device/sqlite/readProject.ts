import type { Demand } from '@/types/demand';
import type { Project } from '@/types/project';

import type { Database } from './Database';
import { demandRowSchema, livestockLineRowSchema, projectWithResultRowSchema } from './rows';

// The outer join makes a project without a result fail validation instead of appearing not to exist.
const SELECT_PROJECT =
  'SELECT projects.*, result FROM projects LEFT JOIN results ON projectId = id WHERE id = ?';

const SELECT_DEMANDS = 'SELECT * FROM demands WHERE projectId = ? ORDER BY demandIndex';

const SELECT_LINES = 'SELECT * FROM livestockLines WHERE projectId = ? ORDER BY lineIndex';

async function readDemands(database: Database, projectId: string): Promise<Demand[]> {
  const demandRows = await database.getAllAsync(SELECT_DEMANDS, [projectId]);
  const lineRows = await database.getAllAsync(SELECT_LINES, [projectId]);
  const lines = lineRows.map((row) => livestockLineRowSchema.parse(row));
  const demands = demandRowSchema.array().min(1).parse(demandRows);

  return demands.map((demand, index) => {
    if (demand.demandMethod !== 'livestock') return demand;
    const livestockLines = lines.flatMap(({ demandIndex, ...line }) => (demandIndex === index ? line : []));
    return { ...demand, livestockLines };
  });
}

export async function readProject(database: Database, projectId: string): Promise<Project | null> {
  const [projectRow] = await database.getAllAsync(SELECT_PROJECT, [projectId]);
  if (projectRow === undefined) return null;

  const { id, region, result, wiring, quote, createdAt, updatedAt, ...inputFields } =
    projectWithResultRowSchema.parse(projectRow);
  const demands = await readDemands(database, projectId);
  return { id, input: { ...inputFields, demands }, region, result, wiring, quote, createdAt, updatedAt };
}
