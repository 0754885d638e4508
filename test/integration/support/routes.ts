import { buildCropInput, buildLivestockInput, buildProject } from '@/test/fixtures/builders';

import { buildDraft, type StoredData } from './storedData';

/** The stored data that the screens of `ROUTE_URLS` require. */
export const SAMPLE_DATA: StoredData = {
  projects: [buildProject({ ...buildCropInput(), id: 'project-1' })],
  draft: buildDraft(buildLivestockInput()),
};

export const ROUTE_URLS = [
  '/',
  '/settings',
  '/report-author',
  '/data-sources',
  '/draft/site',
  '/draft/region',
  '/draft/demand',
  '/draft/hydraulics',
  '/projects/project-1',
  '/projects/project-1/compare',
  '/projects/project-1/equipment',
  '/projects/project-1/wiring',
  '/projects/project-1/quote',
] as const;
