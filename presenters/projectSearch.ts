import type { Localizer } from '@/i18n/localizer';
import type { ProjectSummary } from '@/types/project';
import { formatLocationWithCountry } from './site';
import { buildSearchKey } from '@/utils/text';

type ProjectIndexEntry = { summary: ProjectSummary; searchKey: string };

export function buildProjectIndex(summaries: ProjectSummary[], localizer: Localizer): ProjectIndexEntry[] {
  return summaries.map((summary) => {
    const location = formatLocationWithCountry(summary.location, localizer);
    return { summary, searchKey: buildSearchKey(`${summary.name} ${location}`) };
  });
}

/** The projects whose name, town, division or country holds every word of `query`. */
export function searchProjects(projectIndex: ProjectIndexEntry[], query: string): ProjectSummary[] {
  const words = buildSearchKey(query).split(' ');
  return projectIndex
    .filter(({ searchKey }) => words.every((word) => searchKey.includes(word)))
    .map(({ summary }) => summary);
}
