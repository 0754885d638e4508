import { assignRegions } from '@/scripts/regions/assignRegions';
import type { Town } from '@/scripts/regions/towns';

import { buildTown } from './fixtures';

/** `selectTowns` never selects feature code PPLX. */
const VILLAGE = { population: 600, featureCode: 'PPLX' };

/** For each of `towns`, the index of the town that supplies its climate. */
function listRegionIndexes(...towns: Partial<Town>[]): number[] {
  const assignments = assignRegions(
    towns.map((town, index) => buildTown({ ...town, geonameId: index })),
    (town) => town.elevationM!,
  );
  return assignments.map(({ regionTown }) => regionTown.geonameId);
}

describe('assignRegions', () => {
  it('assigns a village the nearest region', () => {
    expect(listRegionIndexes({ lat: -9.1 }, { lat: -9.9 }, { ...VILLAGE, lat: -9.6 })).toEqual([0, 1, 1]);
  });

  it('skips a nearer region in another solar cell', () => {
    expect(listRegionIndexes({ lat: -8.99 }, { lat: -9.9 }, { ...VILLAGE, lat: -9.01 })).toEqual([0, 1, 1]);
  });

  it('skips a region of another country', () => {
    expect(listRegionIndexes({ countryCode: 'AR' }, VILLAGE)).toEqual([0, 1]);
  });

  it('assigns a region 400 m below the village', () => {
    expect(listRegionIndexes({ elevationM: 0 }, { ...VILLAGE, elevationM: 400 })).toEqual([0, 0]);
  });

  it('creates a region from the first of two villages 401 m above every region', () => {
    const village = { ...VILLAGE, elevationM: 401 };

    expect(listRegionIndexes({ elevationM: 0 }, village, village)).toEqual([0, 1, 1]);
  });

  it('assigns a nearer region that was created from a later village', () => {
    const regionIndexes = listRegionIndexes(
      { lat: -9.1, elevationM: 0 },
      { ...VILLAGE, lat: -9.8, elevationM: 300 },
      { ...VILLAGE, lat: -9.9, elevationM: 600 },
    );

    expect(regionIndexes).toEqual([0, 2, 2]);
  });
});
