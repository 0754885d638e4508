import type { RegionRepository } from '@/services/RegionRepository';
import { COUNTRY_CODES, type CountryCode, type Division, type RegionSnapshot } from '@/types/region';

/** Lists all countries. Their divisions come from the `divisionId` and `divisionName` of `snapshots`. */
export function createFakeRegionRepository(snapshots: RegionSnapshot[]): RegionRepository {
  function listSnapshots(countryCode: CountryCode): RegionSnapshot[] {
    return snapshots.filter((snapshot) => snapshot.countryCode === countryCode);
  }

  function listDivisions(countryCode: CountryCode): Division[] {
    const namesById = new Map(
      listSnapshots(countryCode).map((snapshot) => [snapshot.divisionId, snapshot.divisionName]),
    );
    return [...namesById].map(([id, name]) => ({ id, name }));
  }

  return {
    listCountries: async () => COUNTRY_CODES.map((code) => ({ code, divisions: listDivisions(code) })),
    listRegions: async (countryCode) =>
      listSnapshots(countryCode).map(({ divisionName, ...region }) => region),
  };
}
