import { createRegionRepository } from '@/services/device/createRegionRepository';
import { COUNTRY_CODES } from '@/types/region';

const repository = createRegionRepository();

it('lists every supported country', async () => {
  const countries = await repository.listCountries();

  expect(new Set(countries.map((country) => country.code))).toEqual(new Set(COUNTRY_CODES));
});

it.each(COUNTRY_CODES)('lists the regions of %s from its own asset', async (countryCode) => {
  const regions = await repository.listRegions(countryCode);

  expect(new Set(regions.map((region) => region.countryCode))).toEqual(new Set([countryCode]));
});

it.each(COUNTRY_CODES)('returns the gazetteer of %s from its own asset', async (countryCode) => {
  const { divisionIds } = await repository.getGazetteer(countryCode);

  expect(new Set(divisionIds.map((divisionId) => divisionId.split('.')[0]))).toEqual(new Set([countryCode]));
});

describe('when evaluating the US asset throws', () => {
  function reloadRepository() {
    return jest.requireActual('@/services/device/createRegionRepository').createRegionRepository();
  }

  beforeEach(() => {
    jest.resetModules();
    jest.doMock('@/assets/regions/us.json', () => {
      throw new Error('evaluation failed');
    });
  });

  afterEach(() => {
    jest.dontMock('@/assets/regions/us.json');
  });

  it('rejects listRegions for US', async () => {
    await expect(reloadRepository().listRegions('US')).rejects.toThrow('evaluation failed');
  });

  it('lists another country without evaluating it', async () => {
    expect(await reloadRepository().listRegions('SV')).not.toHaveLength(0);
  });
});
