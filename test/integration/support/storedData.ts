import { createNewDraft } from '@/draft/createDraft';
import { createRegionRepository } from '@/services/device/createRegionRepository';
import type { Services } from '@/services/Services';
import { createFakeDraftStorage } from '@/test/fakes/createFakeDraftStorage';
import { createFakeProjectStore } from '@/test/fakes/createFakeProjectStore';
import { createFakeRegionRepository } from '@/test/fakes/createFakeRegionRepository';
import { createFakeServices, type FakeServices } from '@/test/fakes/createFakeServices';
import { createFakeSettingsStore } from '@/test/fakes/createFakeSettingsStore';
import { buildProjectInput, buildRegion } from '@/test/fixtures/builders';
import type { Draft } from '@/types/draft';
import type { Project, ProjectInput } from '@/types/project';
import type { RegionSnapshot } from '@/types/region';
import type { AppSettings } from '@/types/settings';

const DEFAULT_SETTINGS: AppSettings = {
  language: 'en',
  unitSystem: 'metric',
  reportAuthor: { businessName: '', phone: '' },
};

export type StoredData = {
  projects?: Project[];
  draft?: Draft;
  settings?: Partial<AppSettings>;
  /** `bundled` is the real region asset. */
  regions?: RegionSnapshot[] | 'bundled';
};

export function createServices({
  projects,
  draft,
  settings,
  regions = [buildRegion()],
}: StoredData = {}): FakeServices {
  return createFakeServices({
    projectStore: createFakeProjectStore(projects),
    draftStorage: createFakeDraftStorage(draft),
    settingsStore: createFakeSettingsStore(settings && { ...DEFAULT_SETTINGS, ...settings }),
    regionRepository: regions === 'bundled' ? createRegionRepository() : createFakeRegionRepository(regions),
  });
}

export type DraftInput = Partial<ProjectInput> & { region?: RegionSnapshot };

/** The draft of a new project, filled from `buildProjectInput`. A field set to undefined stays empty. */
export function buildDraft({ region = buildRegion(), ...overrides }: DraftInput = {}): Draft {
  const input = buildProjectInput({ countryCode: region.countryCode, ...overrides });
  const draft = createNewDraft('draft-1', input, { unitSystem: 'metric', decimalSeparator: '.' });
  draft.values.site.region = region;
  return draft;
}

/** Rejects unless exactly one project is stored. */
export async function getSingleProject({ projectStore }: Services): Promise<Project> {
  const { summaries } = await projectStore.listProjects();
  if (summaries.length !== 1) throw new Error(`Expected 1 stored project, found ${summaries.length}`);
  return (await projectStore.getProject(summaries[0].id))!;
}
