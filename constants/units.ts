import type { UnitSystem } from '../types/settings';
import {
  BAR_PER_M,
  BAR_PER_PSI,
  HA_PER_ACRE,
  LITRES_PER_GALLON,
  LITRES_PER_M3,
  M2_PER_HA,
  M_PER_FOOT,
  MINUTES_PER_HOUR,
  MM_PER_INCH,
  SECONDS_PER_HOUR,
  W_PER_KW,
} from './conversions';

/** The keys under `units` in the translations. */
// prettier-ignore
export const UNIT_SYMBOLS = [
  'm', 'ft', 'mm', 'in', 'ha', 'm2', 'acres', 'bar', 'psi', 'percent', 'degrees', 'hours', 'days',
  'm3', 'litres', 'gal', 'm3PerDay', 'litresPerDay', 'galPerDay', 'mmPerDay', 'inPerDay',
  'm3PerHour', 'litresPerHour', 'litresPerMinute', 'litresPerSecond', 'gpm', 'galPerHour',
  'mPerSecond', 'ftPerSecond', 'w', 'wp', 'kwp', 'kw', 'hp', 'kwhPerDay', 'volts', 'amperes', 'celsius', 'fahrenheit',
] as const;
export type UnitSymbol = (typeof UNIT_SYMBOLS)[number];

export type Unit = {
  symbol: UnitSymbol | null;
  /** Display value = stored value × `factor` + `offset`. */
  factor: number;
  offset?: number;
  decimals: number;
  /** Adds decimals to a small value, so that 0.06 is not shown as 0.1. */
  minSignificantDigits?: number;
  /** Drops trailing zeros, for entered values and ratings. */
  trimsZeros?: boolean;
  roundsUp?: boolean;
  /** Parsed by `parseInteger` instead of `parseDecimal`. */
  isInteger?: boolean;
  /** Accepts a leading minus sign. */
  isSigned?: boolean;
};

const FEET_PER_M = 1 / M_PER_FOOT;
const GALLONS_PER_M3 = LITRES_PER_M3 / LITRES_PER_GALLON;
const RESULT_PRECISION = { minSignificantDigits: 2 };
const INPUT_PRECISION = { minSignificantDigits: 3, trimsZeros: true };
const BAR: Unit = { symbol: 'bar', factor: 1, decimals: 1, trimsZeros: true };
const WATTS: Unit = { symbol: 'w', factor: W_PER_KW, decimals: 0 };
const PSI: Unit = { symbol: 'psi', factor: 1 / BAR_PER_PSI, decimals: 0 };

function buildInvariantUnit(unit: Unit): Record<UnitSystem, Unit> {
  return { metric: unit, us: unit };
}

const UNITS_BY_KIND = {
  head: {
    metric: { symbol: 'm', factor: 1, decimals: 1 },
    us: { symbol: 'ft', factor: FEET_PER_M, decimals: 1 },
  },
  length: {
    metric: { symbol: 'm', factor: 1, decimals: 2, ...INPUT_PRECISION },
    us: { symbol: 'ft', factor: FEET_PER_M, decimals: 1, ...INPUT_PRECISION },
  },
  wholeLength: {
    metric: { symbol: 'm', factor: 1, decimals: 0 },
    us: { symbol: 'ft', factor: FEET_PER_M, decimals: 0 },
  },
  /** Rounded up to a whole display unit. */
  orderLength: {
    metric: { symbol: 'm', factor: 1, decimals: 0, roundsUp: true },
    us: { symbol: 'ft', factor: FEET_PER_M, decimals: 0, roundsUp: true },
  },
  diameter: {
    metric: { symbol: 'mm', factor: 1, decimals: 1 },
    us: { symbol: 'in', factor: 1 / MM_PER_INCH, decimals: 2 },
  },
  area: {
    metric: { symbol: 'ha', factor: 1, decimals: 2, ...INPUT_PRECISION },
    us: { symbol: 'acres', factor: 1 / HA_PER_ACRE, decimals: 2, ...INPUT_PRECISION },
  },
  volume: {
    metric: { symbol: 'm3', factor: 1, decimals: 1, ...INPUT_PRECISION },
    us: { symbol: 'gal', factor: GALLONS_PER_M3, decimals: 0, ...RESULT_PRECISION },
  },
  volumeInLitres: {
    metric: { symbol: 'litres', factor: LITRES_PER_M3, decimals: 0, ...INPUT_PRECISION },
    us: { symbol: 'gal', factor: GALLONS_PER_M3, decimals: 0, ...INPUT_PRECISION },
  },
  dailyVolume: {
    metric: { symbol: 'm3PerDay', factor: 1, decimals: 1, ...RESULT_PRECISION },
    us: { symbol: 'galPerDay', factor: GALLONS_PER_M3, decimals: 0, ...RESULT_PRECISION },
  },
  dailyVolumePerHead: {
    metric: { symbol: 'litresPerDay', factor: 1, decimals: 1, ...INPUT_PRECISION },
    us: { symbol: 'galPerDay', factor: 1 / LITRES_PER_GALLON, decimals: 2, ...INPUT_PRECISION },
  },
  evapotranspiration: {
    metric: { symbol: 'mmPerDay', factor: 1, decimals: 2 },
    us: { symbol: 'inPerDay', factor: 1 / MM_PER_INCH, decimals: 3 },
  },
  flow: {
    metric: { symbol: 'm3PerHour', factor: 1, decimals: 2, ...RESULT_PRECISION },
    us: { symbol: 'gpm', factor: GALLONS_PER_M3 / MINUTES_PER_HOUR, decimals: 1, ...RESULT_PRECISION },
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
    metric: { symbol: 'bar', factor: BAR_PER_M, decimals: 2, ...INPUT_PRECISION },
    us: { symbol: 'psi', factor: BAR_PER_M / BAR_PER_PSI, decimals: 1, ...INPUT_PRECISION },
  },
  percent: buildInvariantUnit({ symbol: 'percent', factor: 1, decimals: 1, ...INPUT_PRECISION }),
  /** Stored as a fraction and shown as a percentage. */
  fraction: buildInvariantUnit({ symbol: 'percent', factor: 100, decimals: 1, ...INPUT_PRECISION }),
  ratio: buildInvariantUnit({ symbol: null, factor: 1, decimals: 2 }),
  quantity: buildInvariantUnit({ symbol: null, factor: 1, decimals: 2, trimsZeros: true }),
  count: buildInvariantUnit({ symbol: null, factor: 1, decimals: 0, isInteger: true }),
  angle: buildInvariantUnit({ symbol: 'degrees', factor: 1, decimals: 1, trimsZeros: true }),
  days: buildInvariantUnit({ symbol: 'days', factor: 1, decimals: 1, ...INPUT_PRECISION }),
  sunHours: buildInvariantUnit({ symbol: 'hours', factor: 1, decimals: 2 }),
  panelPower: buildInvariantUnit({ symbol: 'w', factor: 1, decimals: 1, ...INPUT_PRECISION }),
  arrayPower: buildInvariantUnit({ symbol: 'wp', factor: 1, decimals: 0 }),
  arrayPowerInKwp: buildInvariantUnit({ symbol: 'kwp', factor: 1 / W_PER_KW, decimals: 2 }),
  power: buildInvariantUnit({ symbol: 'kw', factor: 1, decimals: 2, ...RESULT_PRECISION }),
  powerInWatts: buildInvariantUnit(WATTS),
  /** Unlike `powerInWatts`, it can also be typed in kW. */
  motorPower: buildInvariantUnit(WATTS),
  voltage: buildInvariantUnit({ symbol: 'volts', factor: 1, decimals: 0, ...INPUT_PRECISION }),
  current: buildInvariantUnit({ symbol: 'amperes', factor: 1, decimals: 1, trimsZeros: true }),
  temperature: {
    metric: { symbol: 'celsius', factor: 1, decimals: 0, isSigned: true },
    us: { symbol: 'fahrenheit', factor: 1.8, offset: 32, decimals: 0, isSigned: true },
  },
  horsepower: buildInvariantUnit({ symbol: 'hp', factor: 1, decimals: 2, ...RESULT_PRECISION }),
  dailyEnergy: buildInvariantUnit({ symbol: 'kwhPerDay', factor: 1, decimals: 2, ...RESULT_PRECISION }),
} satisfies Record<string, Record<UnitSystem, Unit>>;

export type QuantityKind = keyof typeof UNITS_BY_KIND;

/** The unit in which each kind of quantity is displayed. */
export const UNITS: Record<QuantityKind, Record<UnitSystem, Unit>> = UNITS_BY_KIND;

/** The units that a field offers in addition to that of `UNITS`. */
export const ALTERNATIVE_UNITS: Partial<Record<QuantityKind, Partial<Record<UnitSystem, Unit[]>>>> = {
  dailyVolume: { metric: [{ symbol: 'litresPerDay', factor: LITRES_PER_M3, decimals: 0 }] },
  volume: { metric: [UNITS.volumeInLitres.metric] },
  area: { metric: [{ symbol: 'm2', factor: M2_PER_HA, decimals: 0 }] },
  flow: {
    metric: [
      { symbol: 'litresPerHour', factor: LITRES_PER_M3, decimals: 0 },
      { symbol: 'litresPerMinute', factor: LITRES_PER_M3 / MINUTES_PER_HOUR, decimals: 1 },
      { symbol: 'litresPerSecond', factor: LITRES_PER_M3 / SECONDS_PER_HOUR, decimals: 2 },
    ],
    us: [{ symbol: 'galPerHour', factor: GALLONS_PER_M3, decimals: 0 }],
  },
  motorPower: { metric: [UNITS.power.metric], us: [UNITS.power.us] },
};
