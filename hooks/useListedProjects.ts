import { useState } from 'react';
import type { ProjectSummary } from '@/types/project';

type ListedProjects = {
  /** The summaries as they were after the latest save, so including the projects deleted since. */
  listedSummaries: ProjectSummary[];
  /** Increases whenever `listedSummaries` changes. */
  listVersion: number;
};

/** Follows the saves in `summaries` but not the deletions, so that a list keyed by `listVersion` never shrinks. */
export function useListedProjects(summaries: ProjectSummary[]): ListedProjects {
  const [listed, setListed] = useState<ListedProjects>({ listedSummaries: summaries, listVersion: 0 });
  const updatedAtById = new Map(listed.listedSummaries.map(({ id, updatedAt }) => [id, updatedAt]));

  if (summaries.some(({ id, updatedAt }) => updatedAtById.get(id) !== updatedAt)) {
    setListed({ listedSummaries: summaries, listVersion: listed.listVersion + 1 });
  }
  return listed;
}
