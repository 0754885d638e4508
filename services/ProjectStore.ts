import type { Project, ProjectSummary } from '@/types/project';

export type ProjectList = {
  /** Most recently updated first. */
  summaries: ProjectSummary[];
  /** Rows that failed validation. They stay in the database. */
  unreadableCount: number;
};

export interface ProjectStore {
  /** Opens and migrates the database. It must resolve before any other call, and may be called again after a failure. */
  open(): Promise<void>;
  listProjects(): Promise<ProjectList>;
  /** Resolves to null for an unknown `id`, and rejects for an unreadable row. */
  getProject(id: string): Promise<Project | null>;
  /** Inserts or replaces the project, its demands and its result: all of them or none. */
  saveProject(project: Project): Promise<void>;
  deleteProject(id: string): Promise<void>;
}

/** Rejects `open` when a later release wrote the database, which is then left untouched. */
export class NewerSchemaError extends Error {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(`Database user_version ${schemaVersion} is newer than the supported version ${supportedVersion}`);
    this.name = 'NewerSchemaError';
  }
}
