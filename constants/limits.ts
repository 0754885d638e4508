export type Range = { min: number; max: number; isMinExclusive?: boolean };

/** The accepted range of each numeric input, in the metric unit that the input is stored in. */
export const INPUT_RANGES = {
  dailyVolumeM3: { min: 0, max: 2000, isMinExclusive: true },
  headCount: { min: 1, max: 100_000 },
  litresPerHead: { min: 0, max: 1000, isMinExclusive: true },
  cropKc: { min: 0.1, max: 2 },
  cropAreaHa: { min: 0, max: 500, isMinExclusive: true },
  staticHeadM: { min: 0, max: 300 },
  pipeLengthM: { min: 1, max: 5000 },
  pipeDiameterMm: { min: 10, max: 500 },
  minorLossPct: { min: 0, max: 100 },
  efficiency: { min: 0.15, max: 0.8 },
  derate: { min: 0.5, max: 1 },
  drawdownM: { min: 0, max: 100 },
  wellYieldM3h: { min: 0, max: 1000, isMinExclusive: true },
  outletHeadM: { min: 0, max: 100 },
  panelWp: { min: 50, max: 800 },
  storageDays: { min: 0.5, max: 10 },
} satisfies Record<string, Range>;

export const MAX_NAME_LENGTH = 60;
export const MAX_PHONE_LENGTH = 30;
export const MAX_LIVESTOCK_LINE_COUNT = 30;

/** Pipe velocities outside this range produce a warning. */
export const MIN_VELOCITY_MS = 0.5;
export const MAX_VELOCITY_MS = 1.5;

/** A larger pump is outside the range of a preliminary sizing. */
export const MAX_PUMP_KW = 100;

/** How far above the water a surface pump can stand. */
export const MAX_SUCTION_LIFT_M = 4.5;
