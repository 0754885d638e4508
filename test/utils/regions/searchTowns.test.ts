import { listFailedQueries } from '@/scripts/regions/checkSearch';
import { createRegionRepository } from '@/services/device/createRegionRepository';
import { loadBundledIndex, resolveBundledQuery } from '@/test/fixtures/bundledSearch';
import { COUNTRY_CODES, type CountryCode } from '@/types/region';
import { createRegionSnapshot, loadCountryRegions, searchRegions } from '@/utils/regionSearch';

describe('searchRegions on the bundled regions', () => {
  async function searchLabels(countryCode: CountryCode, query: string): Promise<string[]> {
    const { matches } = await resolveBundledQuery(countryCode, query);
    return matches.map(({ region, division }) => `${region.name.en}, ${division?.name.en}`);
  }

  it.each([
    ['US', 'Marfa', 'Marfa, Texas'],
    ['BR', 'São João do Sabugi', 'São João do Sabugi, Rio Grande do Norte'],
    ['GT', 'Jocotan', 'Jocotán, Chiquimula'],
    ['MX', 'Tuxtla Gutierrez', 'Tuxtla Gutiérrez, Chiapas'],
    // A division's code
    ['US', 'St. Louis, MO', 'St. Louis, Missouri'],
    ['US', 'Bluefield, W. Va.', 'Bluefield, West Virginia'],
    ['BR', 'Sao Paulo SP', 'São Paulo, São Paulo'],
    ['BR', 'Acu RN', 'Açu, Rio Grande do Norte'],
    ['MX', 'Reynosa Tamps', 'Reynosa, Tamaulipas'],
    ['MX', 'Toluca Edo Mex', 'Toluca, Estado de México'],
    ['MX', 'La Paz B.C.S.', 'La Paz, Baja California Sur'],
    ['AU', 'Wagga Wagga NSW', 'Wagga Wagga, New South Wales'],
    ['AU', 'Richmond QLD', 'Richmond, Queensland'],
    // A division's name
    ['BR', 'Rio Grande Rio Grande do Sul', 'Rio Grande, Rio Grande do Sul'],
    ['US', 'Las Vegas Novo México', 'Las Vegas, New Mexico'],
    ['US', 'Jamestown N Dakota', 'Jamestown, North Dakota'],
    ['US', 'Springfield, Illinois', 'Springfield, Illinois'],
    ['US', 'Winchester Virg', 'Winchester, Virginia'],
    ['US', 'Virginia Winchester', 'Winchester, Virginia'],
    ['AU', 'Guildford Western Australia', 'Guildford, Western Australia'],
    // A name that ends with a division's name
    ['PE', 'Lima', 'Lima, Provincia de Lima'],
    ['BR', 'Ji-Paraná', 'Ji Paraná, Rondônia'],
    // A country or a postal code
    ['MX', 'Hermosillo, Sonora, Mexico', 'Hermosillo, Sonora'],
    ['US', 'Marfa, TX 79843, USA', 'Marfa, Texas'],
    ['BR', 'Petrolina - PE, 56300-000, Brasil', 'Petrolina, Pernambuco'],
    // Extra or missing words
    ['MX', 'Ciudad Hermosillo', 'Hermosillo, Sonora'],
    ['MX', 'Ciudad de Oaxaca', 'Oaxaca, Oaxaca'],
    ['MX', 'Toluca de Lerdo', 'Toluca, Estado de México'],
    ['MX', 'San Francisco de Campeche', 'Campeche, Campeche'],
    ['US', 'Marfa, Presidio County, Texas', 'Marfa, Texas'],
    ['BR', 'Sao Joao Sabugi', 'São João do Sabugi, Rio Grande do Norte'],
    // Spacing and numerals
    ['US', 'Lagrange TX', 'La Grange, Texas'],
    ['AR', '25 de Mayo', 'Veinticinco de Mayo, Buenos Aires'],
  ] as const)('in %s, the first match of %j is %s', async (countryCode, query, expected) => {
    const [firstLabel] = await searchLabels(countryCode, query);

    expect(firstLabel).toBe(expected);
  });

  it.each([
    ['Winchester VA', ['Winchester, Virginia']],
    ['Winchester NE', []],
  ])('does not match the code in %j against part of "Nevada"', async (query, expected) => {
    expect(await searchLabels('US', query)).toEqual(expected);
  });

  it('matches an English division name when language is es', async () => {
    const { regionIndex } = await loadCountryRegions(createRegionRepository(), 'US', 'es');

    const [entry] = searchRegions(regionIndex, { query: 'Las Cruces New Mexico', divisionId: null });

    expect(createRegionSnapshot(entry)).toMatchObject({
      name: { es: 'Las Cruces' },
      divisionName: { es: 'Nuevo México' },
    });
  });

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
  ])('matches both an abbreviation and its expansion in %j', async (query, expected) => {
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

  it.each(COUNTRY_CODES)(
    'finds every 40th town of %s by its name and division codes',
    async (countryCode) => {
      const regionIndex = await loadBundledIndex(countryCode);
      const sample = regionIndex.towns.filter((_town, index) => index % 40 === 0);

      expect(sample.flatMap((town) => listFailedQueries(regionIndex, town))).toEqual([]);
    },
  );
});
