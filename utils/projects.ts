import { MAX_NAME_LENGTH } from '@/constants/limits';
import { sizeSystem } from '@/domain/sizeSystem';
import type { Project } from '@/types/project';
import { appendSuffix } from './text';

/** A new project has only the required fields. */
type UnsizedProject = Pick<Project, 'id' | 'input' | 'region'> & Partial<Project>;

/** Computes the result and sets the timestamps. */
export function sizeProject(project: UnsizedProject): Project {
  const now = new Date().toISOString();
  const result = sizeSystem(project.input, project.region);
  return { createdAt: now, wiring: null, quote: null, ...project, result, updatedAt: now };
}

/** The copy keeps the stored result. The ids of demands and lines are unique only within a project, so they stay. */
export function duplicateProject(
  project: Project,
  { copyId, nameSuffix }: { copyId: string; nameSuffix: string },
): Project {
  const now = new Date().toISOString();
  const name = appendSuffix(project.input.name, ` ${nameSuffix}`, MAX_NAME_LENGTH);
  return { ...project, id: copyId, input: { ...project.input, name }, createdAt: now, updatedAt: now };
}
