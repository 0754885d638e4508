import type { Language } from './settings';

// prettier-ignore
export const COUNTRY_CODES = [
  'MX', 'GT', 'HN', 'SV', 'NI', 'CR', 'PA', 'CU', 'DO', 'CO', 'VE',
  'EC', 'PE', 'BO', 'CL', 'AR', 'PY', 'UY', 'BR', 'AU', 'US',
] as const;
export type CountryCode = (typeof COUNTRY_CODES)[number];

export type LocalizedName = Record<Language, string>;

/** Degrees north and east. */
export type Position = { lat: number; lon: number };

/** Monthly means, starting in January. */
export type Climate = {
  /** Peak sun hours: kWh/m²/day on a level surface. */
  psh: number[];
  /** FAO-56 reference evapotranspiration in mm/day. Missing or empty when there is no data. */
  et0?: number[];
  /** Mean air temperature. Missing from the snapshots of schema 1. */
  monthlyTemperatureC?: number[];
};

/** A town, or a point given by coordinates, with its climate. */
export type Region = Position &
  Climate & {
    id: string;
    countryCode: CountryCode;
    /** Null for a point: the asset has no division boundaries. */
    divisionId: string | null;
    name: LocalizedName;
  };

/** The town from which a point, or a town with a duplicate name, is described. */
export type ReferenceTown = { name: LocalizedName; divisionName: LocalizedName; distanceKm: number };

/** The copy of a region that a project stores, so that showing the project loads no region asset. */
export type RegionSnapshot = Region & {
  /** Null for a point. */
  divisionName: LocalizedName | null;
  /** Present only for a point. */
  nearestTown?: ReferenceTown;
};

/** A snapshot without its climate. */
export type RegionLocation = Omit<RegionSnapshot, keyof Climate>;

/** A first-level administrative division: a state, province or department. `codes` are its abbreviations. */
export type Division = { id: string; name: LocalizedName; codes: string[] };

/** One entry of `assets/regions/index.json`. */
export type Country = { code: CountryCode; divisions: Division[] };

/** The centre of a solar cell in which the country has no town. */
export type LandPoint = Position & Climate;

/**
 * Every town of a country in descending order of population, as parallel arrays, which compile to less bytecode
 * than one record per town. Positions are in millidegrees, rounded down so that each stays in its solar cell.
 */
export type TownTable = {
  geonameIds: number[];
  names: string[];
  divisionIds: string[];
  latitudesMdeg: number[];
  longitudesMdeg: number[];
  /** The index, in the country's `Region[]`, of the region that supplies each town's climate. */
  regionIndexes: number[];
};

/** One file of `assets/regions/gazetteers/`. */
export type Gazetteer = TownTable & {
  /** The nearest larger town of each town whose name is duplicated in its division. */
  referenceTownIndexes: [townIndex: number, referenceTownIndex: number][];
  landPoints: LandPoint[];
  /** Towns beyond `MAX_LATITUDE_DEG`, except those whose name starts the name of a larger listed town. */
  highLatitudeTownNames: string[];
};
