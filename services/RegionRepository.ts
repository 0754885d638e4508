import type { Country, CountryCode, Gazetteer, Region } from '@/types/region';

export interface RegionRepository {
  listCountries(): Promise<Country[]>;
  /** The country's regions, in descending order of population. */
  listRegions(countryCode: CountryCode): Promise<Region[]>;
  /** The country's towns and land points. Its `regionIndexes` refer to the result of `listRegions`. */
  getGazetteer(countryCode: CountryCode): Promise<Gazetteer>;
}
