import { listSearchableTowns, selectTowns } from '@/scripts/regions/selectTowns';
import type { Town } from '@/scripts/regions/towns';

import { buildTown } from './fixtures';

function selectIds(...towns: Partial<Town>[]): number[] {
  return selectTowns(towns.map(buildTown)).map((town) => town.geonameId);
}

describe('listSearchableTowns', () => {
  it('keeps feature code PPLX', () => {
    expect(listSearchableTowns([buildTown({ featureCode: 'PPLX' })])).toHaveLength(1);
  });

  it.each([{ featureCode: 'PPLH' }, { featureCode: 'PPLQ' }, { lat: 60.01 }])(
    'drops a town with %j',
    (town) => {
      expect(listSearchableTowns([buildTown(town)])).toEqual([]);
    },
  );
});

describe('selectTowns', () => {
  it.each(['PPLX', 'PPLH', 'PPLQ'])('drops feature code %s', (featureCode) => {
    expect(selectIds({ featureCode })).toEqual([]);
  });

  it.each([60.01, -60.01])('drops a town at latitude %d', (lat) => {
    expect(selectIds({ lat })).toEqual([]);
  });

  it('keeps a town at latitude 60', () => {
    expect(selectIds({ geonameId: 1, lat: 60 })).toEqual([1]);
  });

  it('sorts by descending population', () => {
    const ids = selectIds({ geonameId: 1, population: 20_000 }, { geonameId: 2, population: 30_000 });

    expect(ids).toEqual([2, 1]);
  });

  it('sorts towns of equal population by numeric id', () => {
    expect(selectIds({ geonameId: 10 }, { geonameId: 9 })).toEqual([9, 10]);
  });

  describe('in a meteorology cell that has a larger town', () => {
    const largerTown = { geonameId: 1, population: 50_000 };

    it('keeps a town of 10,000 people', () => {
      expect(selectIds(largerTown, { geonameId: 2, population: 10_000 })).toEqual([1, 2]);
    });

    it('drops a town of 9,999 people', () => {
      expect(selectIds(largerTown, { geonameId: 2, population: 9_999 })).toEqual([1]);
    });

    it.each(['PPLC', 'PPLA'])('keeps a small town with feature code %s', (featureCode) => {
      expect(selectIds(largerTown, { geonameId: 2, population: 500, featureCode })).toEqual([1, 2]);
    });

    it('drops the small seat of a second-level division', () => {
      expect(selectIds(largerTown, { geonameId: 2, population: 500, featureCode: 'PPLA2' })).toEqual([1]);
    });

    it('keeps a small town of another country', () => {
      const ids = selectIds(largerTown, { geonameId: 2, population: 500, countryCode: 'AR' });

      expect(ids).toEqual([1, 2]);
    });

    it('keeps a small town when the larger one has an excluded feature code', () => {
      const ids = selectIds({ ...largerTown, featureCode: 'PPLX' }, { geonameId: 2, population: 500 });

      expect(ids).toEqual([2]);
    });
  });

  it('keeps the largest town of each meteorology cell', () => {
    const ids = selectIds(
      { geonameId: 1, population: 900, lat: -9.4 },
      { geonameId: 2, population: 700, lat: -9.1 },
      { geonameId: 3, population: 800, lat: -9.2 },
    );

    expect(ids).toEqual([1, 3]);
  });

  it('keeps the larger of two towns with the same name in a division', () => {
    const ids = selectIds(
      { geonameId: 1, name: 'Santa Cruz', population: 20_000 },
      { geonameId: 2, name: 'Santa Cruz', population: 30_000 },
    );

    expect(ids).toEqual([2]);
  });

  it('keeps towns with the same name in different divisions', () => {
    const ids = selectIds(
      { geonameId: 1, name: 'Santa Cruz', divisionId: 'BR.30' },
      { geonameId: 2, name: 'Santa Cruz', divisionId: 'BR.05' },
    );

    expect(ids).toEqual([1, 2]);
  });
});
