import { createFakeRegionRepository } from '@/test/fakes/createFakeRegionRepository';
import { buildRegion } from '@/test/fixtures/builders';
import { findBundledSnapshot, resolveBundledQuery } from '@/test/fixtures/bundledSearch';
import { type LocalizedName, type RegionSnapshot } from '@/types/region';
import { loadCountryRegions, searchRegions } from '@/utils/regionSearch';

function buildName(name: string): LocalizedName {
  return { en: name, es: name, pt: name };
}

function buildTown(name: string, division: string): RegionSnapshot {
  return buildRegion({
    name: buildName(name),
    divisionId: division,
    divisionName: buildName(division),
  });
}

describe('searchRegions', () => {
  /** In descending order of population, as the repository lists them. */
  const repository = createFakeRegionRepository([
    buildTown('Curitiba', 'Paraná'),
    buildTown('Ji-Paraná', 'Rondônia'),
    buildTown('Paranavaí', 'Paraná'),
    buildTown('Paranaguá', 'Paraná'),
    { ...buildTown('Assunção', 'Paraíba'), name: { en: 'Assumption', es: 'Asunción', pt: 'Assunção' } },
    buildTown('Paraná', 'Rio Grande do Norte'),
  ]);

  async function searchNames(query: string, divisionId: string | null = null): Promise<string[]> {
    const { regionIndex } = await loadCountryRegions(repository, 'BR', 'pt');
    return searchRegions(regionIndex, { query, divisionId }).map(({ region }) => region.name.pt);
  }

  it.each(['', '  '])('lists every town by population for the query %j', async (query) => {
    expect(await searchNames(query)).toEqual([
      'Curitiba',
      'Ji-Paraná',
      'Paranavaí',
      'Paranaguá',
      'Assunção',
      'Paraná',
    ]);
  });

  it('ranks exact, prefix, substring and division matches in that order, each by population', async () => {
    expect(await searchNames('parana')).toEqual([
      'Paraná',
      'Paranavaí',
      'Paranaguá',
      'Ji-Paraná',
      'Curitiba',
    ]);
  });

  it('returns only the towns of divisionId', async () => {
    expect(await searchNames('parana', 'Rondônia')).toEqual(['Ji-Paraná']);
  });

  it('matches the name in another language', async () => {
    expect(await searchNames('asuncion')).toEqual(['Assunção']);
  });

  it.each(['xyz', 'c.*a', '\\'])('returns nothing for %j, which no name contains', async (query) => {
    expect(await searchNames(query)).toEqual([]);
  });
});

describe('resolveRegionQuery', () => {
  it.each(['Anchorage', 'fairbanks', 'Houston AK', 'Alaska'])(
    'returns latitudeLimit for %j',
    async (query) => {
      expect(await resolveBundledQuery('US', query)).toMatchObject({ notice: 'latitudeLimit' });
    },
  );

  it.each(['Houston', 'College', 'Anchorage KY', 'Juneau AK'])('returns no notice for %j', async (query) => {
    expect(await resolveBundledQuery('US', query)).toMatchObject({ notice: null });
  });

  it.each(['xyz', '79843', 'constructor'])('returns noMatch for %j', async (query) => {
    expect(await resolveBundledQuery('US', query)).toEqual({ matches: [], notice: 'noMatch' });
  });

  it('returns queryTooLong for a megabyte of text', async () => {
    expect(await resolveBundledQuery('US', 'a'.repeat(1_000_000))).toEqual({
      matches: [],
      notice: 'queryTooLong',
    });
  });
});

describe('createRegionSnapshot', () => {
  it('has the GeoNames id, name and position of a town that is not a region', async () => {
    expect(await findBundledSnapshot('GT', 'Jocotán')).toMatchObject({
      id: 'gt-3595181',
      name: buildName('Jocotán'),
      lat: 14.82,
      lon: -89.39,
    });
  });

  it('gives Ticllos, at 3,642 m, no month above 15 °C', async () => {
    const { monthlyTemperatureC } = await findBundledSnapshot('PE', 'Ticllos');

    expect(Math.max(...monthlyTemperatureC!)).toBeLessThanOrEqual(15);
  });
});

describe('loadCountryRegions', () => {
  it('returns the divisions of countryCode only', async () => {
    const repository = createFakeRegionRepository([
      buildTown('Curitiba', 'Paraná'),
      { ...buildTown('Lubbock', 'Texas'), countryCode: 'US' },
    ]);

    const { divisions } = await loadCountryRegions(repository, 'US', 'en');

    expect(divisions).toEqual([{ id: 'Texas', name: buildName('Texas'), codes: [] }]);
  });

  it('rejects a region with an unknown divisionId', async () => {
    const repository = {
      ...createFakeRegionRepository([buildRegion({ divisionId: 'BR.99' })]),
      listCountries: async () => [],
    };

    await expect(loadCountryRegions(repository, 'BR', 'en')).rejects.toThrow('BR.99');
  });
});
