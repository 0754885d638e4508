import type { Language } from './settings';

// prettier-ignore
export const COUNTRY_CODES = [
  'MX', 'GT', 'HN', 'SV', 'NI', 'CR', 'PA', 'CU', 'DO', 'CO', 'VE',
  'EC', 'PE', 'BO', 'CL', 'AR', 'PY', 'UY', 'BR', 'AU', 'US',
] as const;
export type CountryCode = (typeof COUNTRY_CODES)[number];

export type LocalizedName = Record<Language, string>;

/** A town and its climate. Monthly arrays start in January. */
export type Region = {
  id: string;
  countryCode: CountryCode;
  divisionId: string;
  name: LocalizedName;
  lat: number;
  lon: number;
  /** Peak sun hours: kWh/m²/day on a level surface. */
  psh: number[];
  /** FAO-56 reference evapotranspiration in mm/day. Missing or empty when there is no data. */
  et0?: number[];
  /** Mean air temperature. Missing from the snapshots of schema 1. */
  monthlyTemperatureC?: number[];
};

/** The copy of a region that a project stores, so that showing the project loads no region asset. */
export type RegionSnapshot = Region & { divisionName: LocalizedName };

/** A snapshot without its climate. */
export type RegionLocation = Omit<RegionSnapshot, 'psh' | 'et0' | 'monthlyTemperatureC'>;

/** A first-level administrative division: a state, province or department. */
export type Division = { id: string; name: LocalizedName };

/** One entry of `assets/regions/index.json`. */
export type Country = { code: CountryCode; divisions: Division[] };
