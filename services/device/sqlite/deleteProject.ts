import type { Database } from './Database';

/** The foreign keys cascade the delete to the project's demands, livestock lines and result. */
export async function deleteProject(database: Database, projectId: string): Promise<void> {
  await database.runAsync('DELETE FROM projects WHERE id = ?', [projectId]);
}
