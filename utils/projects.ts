import { randomUUID } from 'expo-crypto';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { sizeSystem } from '@/domain/sizeSystem';
import type { Project } from '@/types/project';
import { appendSuffix } from './text';

type UnsizedProject = Pick<Project, 'id' | 'input' | 'region'> & { createdAt: string | null };

/** Computes the result and sets the timestamps. `createdAt` is null for a project that has not been saved. */
export function sizeProject({ id, input, region, createdAt }: UnsizedProject): Project {
  const now = new Date().toISOString();
  return {
    id,
    input,
    region,
    result: sizeSystem(input, region),
    createdAt: createdAt ?? now,
    updatedAt: now,
  };
}

/** The copy keeps the stored result, and has its own ids and timestamps. */
export function duplicateProject(
  project: Project,
  { copyId, nameSuffix }: { copyId: string; nameSuffix: string },
): Project {
  const now = new Date().toISOString();
  const input = {
    ...project.input,
    name: appendSuffix(project.input.name, ` ${nameSuffix}`, MAX_NAME_LENGTH),
    livestockLines: project.input.livestockLines.map((line) => ({ ...line, id: randomUUID() })),
  };
  return { ...project, id: copyId, input, createdAt: now, updatedAt: now };
}
