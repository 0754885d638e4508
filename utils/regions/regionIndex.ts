import type { Country, CountryCode, Division, LandPoint, ReferenceTown, Region } from '@/types/region';
import { groupBy } from '../groupBy';
import { buildAddressKeys, type AddressKeys } from './address';
import { buildCellGrid, type CellGrid } from './cellGrid';
import { buildNameIndex, type NameIndex } from './nameIndex';
import { buildReferenceTown, TownEntry, type CountryAssets } from './TownEntry';
import { buildNameKeys } from './townNames';

/** A point given by coordinates. `referenceTown` is the nearest town. */
export type PointEntry = { region: Region; division: null; referenceTown: ReferenceTown };

export type RegionIndexEntry = TownEntry | PointEntry;

export type RegionIndex = {
  countryCode: CountryCode;
  divisions: Division[];
  /** In descending order of population, as is every list of towns in the index. */
  towns: TownEntry[];
  townsByDivision: Map<Division, TownEntry[]>;
  nameIndex: NameIndex<TownEntry>;
  addressKeys: AddressKeys;
  townGrid: CellGrid<TownEntry>;
  landPointGrid: CellGrid<LandPoint>;
  highLatitudeTownKeys: string[];
};

function buildTownEntries({ divisions }: Country, assets: CountryAssets): TownEntry[] {
  const { divisionIds, names, referenceTownIndexes } = assets.gazetteer;
  const divisionsById = new Map(divisions.map((division) => [division.id, division]));
  const towns = divisionIds.map((divisionId, townIndex) => {
    const division = divisionsById.get(divisionId);
    if (!division) throw new Error(`Town "${names[townIndex]}" has unknown divisionId ${divisionId}`);
    return new TownEntry(assets, townIndex, division);
  });
  for (const [townIndex, referenceTownIndex] of referenceTownIndexes) {
    towns[townIndex].referenceTown = buildReferenceTown(towns[referenceTownIndex], towns[townIndex]);
  }
  return towns;
}

/** Indexes each town under its name in every language. Only a region can have translated names. */
function buildTownNameIndex(towns: TownEntry[], { regions, gazetteer }: CountryAssets): NameIndex<TownEntry> {
  const names = [...gazetteer.names];
  const items = [...towns];
  for (const region of regions.filter(({ name }) => name.es !== name.en || name.pt !== name.en)) {
    const nameIndex = items.findIndex((town) => town.region === region);
    names.splice(nameIndex, 0, region.name.es, region.name.pt);
    items.splice(nameIndex, 0, items[nameIndex], items[nameIndex]);
  }
  return buildNameIndex(names, items);
}

/** Computes every search key and grid once, so that a keystroke only looks them up. */
export function buildRegionIndex(country: Country, assets: CountryAssets): RegionIndex {
  const towns = buildTownEntries(country, assets);
  return {
    countryCode: country.code,
    divisions: country.divisions,
    towns,
    townsByDivision: groupBy(towns, (town) => town.division),
    nameIndex: buildTownNameIndex(towns, assets),
    addressKeys: buildAddressKeys(country),
    townGrid: buildCellGrid(towns),
    landPointGrid: buildCellGrid(assets.gazetteer.landPoints),
    highLatitudeTownKeys: buildNameKeys(assets.gazetteer.highLatitudeTownNames),
  };
}
