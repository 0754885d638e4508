import { createRegionRepository } from '@/services/device/createRegionRepository';
import { createFakeRegionRepository } from '@/test/fakes/createFakeRegionRepository';
import { buildRegion } from '@/test/fixtures/builders';
import { COUNTRY_CODES, type CountryCode, type LocalizedName, type RegionSnapshot } from '@/types/region';
import { loadCountryRegions, searchRegions } from '@/utils/regionSearch';

function buildName(name: string): LocalizedName {
  return { en: name, es: name, pt: name };
}

function buildTown(name: string, division: string): RegionSnapshot {
  return buildRegion({
    id: name,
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
  ]);

  async function searchNames(query: string, divisionId: string | null = null): Promise<string[]> {
    const { regionIndex } = await loadCountryRegions(repository, 'BR', 'pt');
    return searchRegions(regionIndex, { query, divisionId }).map(({ region }) => region.name.pt);
  }

  it.each(['', '  '])('lists every town by population for the query %j', async (query) => {
    expect(await searchNames(query)).toEqual(['Curitiba', 'Ji-Paraná', 'Paranavaí', 'Paranaguá', 'Assunção']);
  });

  it('ranks prefix, substring and division matches in that order, each by population', async () => {
    expect(await searchNames('parana')).toEqual(['Paranavaí', 'Paranaguá', 'Ji-Paraná', 'Curitiba']);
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

describe('searchRegions on the bundled regions', () => {
  async function searchLabels(countryCode: CountryCode, query: string): Promise<string[]> {
    const { regionIndex } = await loadCountryRegions(createRegionRepository(), countryCode, 'en');
    return searchRegions(regionIndex, { query, divisionId: null }).map(
      ({ region, division }) => `${region.name.en}, ${division.name.en}`,
    );
  }

  it.each([
    ['BR', 'PETROLINA', 'Petrolina, Pernambuco'],
    ['BR', 'sao paulo', 'São Paulo, São Paulo'],
    ['BR', 'São Paulo'.normalize('NFD'), 'São Paulo, São Paulo'],
    ['PE', ' ayacúcho ', 'Ayacucho, Ayacucho'],
    ['US', 'winston salem', 'Winston-Salem, North Carolina'],
    ['US', 'coeur d’alene', "Coeur d'Alene, Idaho"],
  ] as const)('ignores case, accents and punctuation in %s: %j', async (countryCode, query, expected) => {
    const [firstLabel] = await searchLabels(countryCode, query);

    expect(firstLabel).toBe(expected);
  });

  it.each([
    ['Saint Louis', 'St. Louis, Missouri'],
    ['st louis', 'St. Louis, Missouri'],
    ['St. Paul', 'Saint Paul, Minnesota'],
    ['Ft. Worth', 'Fort Worth, Texas'],
    ['Mt Vernon', 'Mount Vernon, New York'],
  ])('treats an abbreviation and its word alike in %j', async (query, expected) => {
    const [firstLabel] = await searchLabels('US', query);

    expect(firstLabel).toBe(expected);
  });

  it.each([
    ['St.', 'St. Louis, Missouri'],
    ['Port St', 'Port Saint Lucie, Florida'],
    ['Ft.', 'Fort Worth, Texas'],
  ])('expands the abbreviation at the end of %j', async (query, expected) => {
    expect(await searchLabels('US', query)).toContain(expected);
  });

  it('also reads a trailing abbreviation as the start of a name', async () => {
    expect(await searchLabels('US', 'st')).toContain('Stockton, California');
  });

  it('lists the towns of a state by population when the query is its name', async () => {
    const labels = await searchLabels('US', 'Nebraska');

    expect(labels).toEqual(expect.arrayContaining(['Omaha, Nebraska', 'Lincoln, Nebraska']));
    expect(labels.indexOf('Omaha, Nebraska')).toBeLessThan(labels.indexOf('Lincoln, Nebraska'));
  });

  it('selects among namesakes by the state after the name', async () => {
    const [firstLabel] = await searchLabels('US', 'Springfield, Illinois');

    expect(firstLabel).toBe('Springfield, Illinois');
  });

  it.each([
    ['MX', 'León, Guanajuato', 'León de los Aldama, Guanajuato'],
    ['US', 'New York, New York', 'New York City, New York'],
  ] as const)(
    'matches a short name followed by its state in %s: %j',
    async (countryCode, query, expected) => {
      const [firstLabel] = await searchLabels(countryCode, query);

      expect(firstLabel).toBe(expected);
    },
  );

  it.each(COUNTRY_CODES)('finds every town of %s by its name within its division', async (countryCode) => {
    const { regionIndex } = await loadCountryRegions(createRegionRepository(), countryCode, 'es');

    const unmatchedEntries = regionIndex.filter(
      (entry) =>
        searchRegions([entry], { query: entry.region.name.es, divisionId: entry.region.divisionId })
          .length === 0,
    );

    expect(unmatchedEntries).toEqual([]);
  });
});

describe('loadCountryRegions', () => {
  it('returns the divisions of countryCode only', async () => {
    const repository = createFakeRegionRepository([
      buildTown('Curitiba', 'Paraná'),
      { ...buildTown('Lubbock', 'Texas'), countryCode: 'US' },
    ]);

    const { divisions } = await loadCountryRegions(repository, 'US', 'en');

    expect(divisions).toEqual([{ id: 'Texas', name: buildName('Texas') }]);
  });

  it('rejects a region with an unknown divisionId', async () => {
    const repository = {
      ...createFakeRegionRepository([]),
      listRegions: async () => [buildRegion({ divisionId: 'BR.99' })],
    };

    await expect(loadCountryRegions(repository, 'BR', 'en')).rejects.toThrow('BR.99');
  });
});
