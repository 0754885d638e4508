import type { UnitSystem } from '../types/settings';
import {
  BAR_PER_M,
  BAR_PER_PSI,
  HA_PER_ACRE,
  LITRES_PER_GALLON,
  LITRES_PER_M3,
  M_PER_FOOT,
  MINUTES_PER_HOUR,
  MM_PER_INCH,
  W_PER_KW,
} from './conversions';

/** A key under `units` in the translations. */
// prettier-ignore
type UnitSymbol =
  | 'm' | 'ft' | 'mm' | 'in' | 'ha' | 'acres' | 'bar' | 'psi' | 'percent' | 'hours' | 'days'
  | 'm3' | 'litres' | 'gal' | 'm3PerDay' | 'litresPerDay' | 'galPerDay' | 'mmPerDay' | 'inPerDay'
  | 'm3PerHour' | 'gpm' | 'mPerSecond' | 'ftPerSecond' | 'w' | 'wp' | 'kwp' | 'kw' | 'hp' | 'kwhPerDay';

export type Unit = {
  symbol: UnitSymbol | null;
  /** Shown value = stored value × `factor`. */
  factor: number;
  decimals: number;
  /** Adds decimals to a small value, so that 0.06 is not shown as 0.1. */
  minSignificantDigits?: number;
  /** Drops trailing zeros, for values that people type or read off a label. */
  trimsZeros?: boolean;
  roundsUp?: boolean;
};

const FEET_PER_M = 1 / M_PER_FOOT;
const GALLONS_PER_M3 = LITRES_PER_M3 / LITRES_PER_GALLON;
const COMPUTED = { minSignificantDigits: 2 };
const TYPED = { minSignificantDigits: 3, trimsZeros: true };
const BAR: Unit = { symbol: 'bar', factor: 1, decimals: 1, trimsZeros: true };
const PSI: Unit = { symbol: 'psi', factor: 1 / BAR_PER_PSI, decimals: 0 };

function shareUnit(unit: Unit): Record<UnitSystem, Unit> {
  return { metric: unit, us: unit };
}

const UNITS_BY_KIND = {
  head: {
    metric: { symbol: 'm', factor: 1, decimals: 1 },
    us: { symbol: 'ft', factor: FEET_PER_M, decimals: 1 },
  },
  length: {
    metric: { symbol: 'm', factor: 1, decimals: 2, ...TYPED },
    us: { symbol: 'ft', factor: FEET_PER_M, decimals: 1, ...TYPED },
  },
  diameter: {
    metric: { symbol: 'mm', factor: 1, decimals: 1 },
    us: { symbol: 'in', factor: 1 / MM_PER_INCH, decimals: 2 },
  },
  area: {
    metric: { symbol: 'ha', factor: 1, decimals: 2, ...TYPED },
    us: { symbol: 'acres', factor: 1 / HA_PER_ACRE, decimals: 2, ...TYPED },
  },
  volume: {
    metric: { symbol: 'm3', factor: 1, decimals: 1, ...TYPED },
    us: { symbol: 'gal', factor: GALLONS_PER_M3, decimals: 0, ...COMPUTED },
  },
  volumeInLitres: {
    metric: { symbol: 'litres', factor: LITRES_PER_M3, decimals: 0, ...TYPED },
    us: { symbol: 'gal', factor: GALLONS_PER_M3, decimals: 0, ...TYPED },
  },
  dailyVolume: {
    metric: { symbol: 'm3PerDay', factor: 1, decimals: 1, ...COMPUTED },
    us: { symbol: 'galPerDay', factor: GALLONS_PER_M3, decimals: 0, ...COMPUTED },
  },
  dailyVolumePerHead: {
    metric: { symbol: 'litresPerDay', factor: 1, decimals: 1, ...TYPED },
    us: { symbol: 'galPerDay', factor: 1 / LITRES_PER_GALLON, decimals: 2, ...TYPED },
  },
  evapotranspiration: {
    metric: { symbol: 'mmPerDay', factor: 1, decimals: 2 },
    us: { symbol: 'inPerDay', factor: 1 / MM_PER_INCH, decimals: 3 },
  },
  flow: {
    metric: { symbol: 'm3PerHour', factor: 1, decimals: 2, ...COMPUTED },
    us: { symbol: 'gpm', factor: GALLONS_PER_M3 / MINUTES_PER_HOUR, decimals: 1, ...COMPUTED },
  },
  velocity: {
    metric: { symbol: 'mPerSecond', factor: 1, decimals: 2 },
    us: { symbol: 'ftPerSecond', factor: FEET_PER_M, decimals: 2 },
  },
  pressure: { metric: BAR, us: PSI },
  /** Rounded up, so that it never reads as within a rating that it exceeds. */
  workingPressure: { metric: { ...BAR, roundsUp: true }, us: { ...PSI, roundsUp: true } },
  /** Stored as metres of head and shown as pressure. */
  pressureHead: {
    metric: { symbol: 'bar', factor: BAR_PER_M, decimals: 2, ...TYPED },
    us: { symbol: 'psi', factor: BAR_PER_M / BAR_PER_PSI, decimals: 1, ...TYPED },
  },
  percent: shareUnit({ symbol: 'percent', factor: 1, decimals: 1, ...TYPED }),
  /** Stored as a fraction and shown as a percentage. */
  fraction: shareUnit({ symbol: 'percent', factor: 100, decimals: 1, ...TYPED }),
  ratio: shareUnit({ symbol: null, factor: 1, decimals: 2 }),
  count: shareUnit({ symbol: null, factor: 1, decimals: 0 }),
  days: shareUnit({ symbol: 'days', factor: 1, decimals: 1, ...TYPED }),
  sunHours: shareUnit({ symbol: 'hours', factor: 1, decimals: 2 }),
  panelPower: shareUnit({ symbol: 'w', factor: 1, decimals: 1, ...TYPED }),
  arrayPower: shareUnit({ symbol: 'wp', factor: 1, decimals: 0 }),
  arrayPowerInKwp: shareUnit({ symbol: 'kwp', factor: 1 / W_PER_KW, decimals: 2 }),
  power: shareUnit({ symbol: 'kw', factor: 1, decimals: 2, ...COMPUTED }),
  horsepower: shareUnit({ symbol: 'hp', factor: 1, decimals: 2, ...COMPUTED }),
  dailyEnergy: shareUnit({ symbol: 'kwhPerDay', factor: 1, decimals: 2, ...COMPUTED }),
} satisfies Record<string, Record<UnitSystem, Unit>>;

export type QuantityKind = keyof typeof UNITS_BY_KIND;

/** The only table that converts between stored metric values and the units that the user sees. */
export const UNITS: Record<QuantityKind, Record<UnitSystem, Unit>> = UNITS_BY_KIND;
