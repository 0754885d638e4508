import type { RegionRepository } from '@/services/RegionRepository';
import {
  COUNTRY_CODES,
  type CountryCode,
  type Division,
  type Gazetteer,
  type RegionSnapshot,
} from '@/types/region';

/**
 * Lists all countries, with each of `snapshots` as a town that is its own region. Divisions come from their
 * `divisionId` and `divisionName`, and GeoNames ids from the number in their `id`, such as `br-1`.
 */
export function createFakeRegionRepository(snapshots: RegionSnapshot[]): RegionRepository {
  function listSnapshots(countryCode: CountryCode): RegionSnapshot[] {
    return snapshots.filter((snapshot) => snapshot.countryCode === countryCode);
  }

  function listDivisions(countryCode: CountryCode): Division[] {
    const namesById = new Map(
      listSnapshots(countryCode).map((snapshot) => [snapshot.divisionId!, snapshot.divisionName!]),
    );
    return [...namesById].map(([id, name]) => ({ id, name, codes: [] }));
  }

  async function getGazetteer(countryCode: CountryCode): Promise<Gazetteer> {
    const towns = listSnapshots(countryCode);
    return {
      geonameIds: towns.map(({ id }) => Number(id.split('-')[1])),
      names: towns.map(({ name }) => name.en),
      divisionIds: towns.map(({ divisionId }) => divisionId!),
      latitudesMdeg: towns.map(({ lat }) => lat * 1000),
      longitudesMdeg: towns.map(({ lon }) => lon * 1000),
      regionIndexes: towns.map((_town, index) => index),
      referenceTownIndexes: [],
      landPoints: [],
      highLatitudeTownNames: [],
    };
  }

  return {
    listCountries: async () => COUNTRY_CODES.map((code) => ({ code, divisions: listDivisions(code) })),
    listRegions: async (countryCode) =>
      listSnapshots(countryCode).map(({ divisionName, ...region }) => region),
    getGazetteer,
  };
}
