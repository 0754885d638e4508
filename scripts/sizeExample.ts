import { createRegionRepository } from '@/services/device/createRegionRepository';
import type { Project, ProjectInput } from '@/types/project';
import type { CountryCode, RegionSnapshot } from '@/types/region';
import { sizeProject } from '@/utils/projects';
import { createRegionSnapshot, loadCountryRegions, searchRegions } from '@/utils/regionSearch';
import { buildProjectInput } from './exampleInputs';

/** `regionQuery` is text for the Region search. */
export type Example = Partial<ProjectInput> & { countryCode: CountryCode; regionQuery: string };

/** The first match of `query` in the bundled region asset. */
export async function findBundledRegion(countryCode: CountryCode, query: string): Promise<RegionSnapshot> {
  const { regionIndex } = await loadCountryRegions(createRegionRepository(), countryCode, 'en');
  return createRegionSnapshot(searchRegions(regionIndex, { query, divisionId: null })[0]);
}

export async function sizeExample({ regionQuery, ...overrides }: Example, id = 'example'): Promise<Project> {
  const region = await findBundledRegion(overrides.countryCode, regionQuery);
  return sizeProject({ id, input: buildProjectInput({ ...overrides, regionId: region.id }), region });
}
