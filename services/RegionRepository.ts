import type { Country, CountryCode, Region } from '@/types/region';

export interface RegionRepository {
  listCountries(): Promise<Country[]>;
  /** The country's regions, in descending order of population. */
  listRegions(countryCode: CountryCode): Promise<Region[]>;
}
