// Each numeric input is declared here once. Its stored type, form entry, validation and storage schemas derive from
// these tables. Its label and help are under `fields` in the translations.
import type { NumberFieldSpec } from '../types/numberField';

type FieldTable = Record<string, NumberFieldSpec>;

export const DIRECT_FIELDS = {
  directVolumeM3: { kind: 'dailyVolume', range: { min: 0, max: 2000, isMinExclusive: true } },
} satisfies FieldTable;

export const LIVESTOCK_LINE_FIELDS = {
  headCount: { kind: 'count', range: { min: 1, max: 100_000 } },
  litresPerHead: { kind: 'dailyVolumePerHead', range: { min: 0, max: 1000, isMinExclusive: true } },
} satisfies FieldTable;

export const CROP_FIELDS = {
  cropKc: { kind: 'ratio', range: { min: 0.1, max: 2 } },
  cropAreaHa: { kind: 'area', range: { min: 0, max: 500, isMinExclusive: true } },
} satisfies FieldTable;

export const PEOPLE_FIELDS = {
  personCount: { kind: 'count', range: { min: 1, max: 100_000 } },
  // The default is WHO's service level for taps indoors.
  litresPerPerson: { kind: 'dailyVolumePerHead', range: { min: 5, max: 1000 }, defaultValue: 100 },
} satisfies FieldTable;

/** In screen order, so that the first validation issue belongs to the first field to fix. */
export const HYDRAULICS_FIELDS = {
  staticHeadM: { kind: 'length', range: { min: 0, max: 300 } },
  pipeLengthM: { kind: 'length', range: { min: 1, max: 5000 } },
  /** Inner diameter. */
  pipeDiameterMm: { kind: 'diameter', range: { min: 10, max: 500 } },
  minorLossPct: { kind: 'percent', range: { min: 0, max: 100 }, defaultValue: 10 },
  /** Pump and motor efficiency. */
  efficiency: { kind: 'fraction', range: { min: 0.15, max: 0.8 }, defaultValue: 0.45 },
  derate: { kind: 'ratio', range: { min: 0.5, max: 1 }, defaultValue: 0.8 },
  drawdownM: { kind: 'length', range: { min: 0, max: 100 }, defaultValue: 0 },
  wellYieldM3h: {
    kind: 'flow',
    range: { min: 0, max: 1000, isMinExclusive: true },
    isOptional: true,
    requiresUnitSelection: true,
  },
  outletHeadM: { kind: 'pressureHead', range: { min: 0, max: 100 }, defaultValue: 0 },
  panelWp: { kind: 'panelPower', range: { min: 50, max: 800 }, defaultValue: 400 },
  storageDays: { kind: 'days', range: { min: 0.5, max: 10 }, defaultValue: 3 },
} satisfies FieldTable;

/** The depth is measured down from the ground at the source, and the height up from it. */
export const WELL_GEOMETRY_FIELDS = {
  waterDepthM: { kind: 'length', range: { min: 0, max: 300 } },
  tankHeightM: { kind: 'length', range: { min: 0, max: 300 } },
  tankDistanceM: { kind: 'length', range: { min: 0, max: 5000 }, isOptional: true },
} satisfies FieldTable;

export const WELL_SHEET_FIELDS = {
  ...WELL_GEOMETRY_FIELDS,
  pumpingDepthM: { kind: 'length', range: { min: 0, max: 400 }, isOptional: true },
} satisfies FieldTable;

/** The fields that have one value for each source type, or for each outlet type. */
export const SWAPPED_FIELDS = {
  drawdownM: HYDRAULICS_FIELDS.drawdownM,
  wellYieldM3h: HYDRAULICS_FIELDS.wellYieldM3h,
  tankHeightM: WELL_GEOMETRY_FIELDS.tankHeightM,
} satisfies FieldTable;

export const EQUIPMENT_FIELDS = {
  pumpFlowM3h: { kind: 'flow', range: { min: 0.01, max: 1000 }, isOptional: true },
  panelCount: { kind: 'count', range: { min: 1, max: 10_000 }, isOptional: true },
  tiltDeg: { kind: 'angle', range: { min: 0, max: 90 }, isOptional: true },
  tankVolumeM3: { kind: 'volume', range: { min: 0.01, max: 50_000 }, isOptional: true },
} satisfies FieldTable;

export const EQUIPMENT_SCREEN_FIELDS = {
  ...EQUIPMENT_FIELDS,
  /** Electrical input. It is stored as the `efficiency` that it implies. */
  pumpPowerKw: { kind: 'motorPower', range: { min: 0.001, max: 100 }, isOptional: true },
  panelWp: HYDRAULICS_FIELDS.panelWp,
} satisfies FieldTable;

/** Voltages have no default, because they come from the equipment's labels. */
export const WIRING_FIELDS = {
  motorVoltageV: { kind: 'voltage', range: { min: 12, max: 690 }, isOptional: true },
  /** Rated electrical input. */
  motorPowerKw: { kind: 'powerInWatts', range: { min: 0.01, max: 200 }, isOptional: true },
  cableLengthM: { kind: 'length', range: { min: 1, max: 2000 }, isOptional: true },
  panelVocV: { kind: 'voltage', range: { min: 10, max: 300 }, isOptional: true },
  minVoltageV: { kind: 'voltage', range: { min: 0, max: 1500 }, isOptional: true },
  maxVoltageV: { kind: 'voltage', range: { min: 12, max: 1500 }, isOptional: true },
  minDesignTemperatureC: { kind: 'temperature', range: { min: -60, max: 25 }, isOptional: true },
} satisfies FieldTable;

export const CUSTOM_LINE_FIELDS = {
  quantity: { kind: 'quantity', range: { min: 0.01, max: 100_000 }, defaultValue: 1 },
} satisfies FieldTable;

const ALL_FIELDS = {
  ...DIRECT_FIELDS,
  ...LIVESTOCK_LINE_FIELDS,
  ...CROP_FIELDS,
  ...PEOPLE_FIELDS,
  ...HYDRAULICS_FIELDS,
  ...WELL_SHEET_FIELDS,
  ...EQUIPMENT_SCREEN_FIELDS,
  ...WIRING_FIELDS,
  ...CUSTOM_LINE_FIELDS,
};

export type NumberFieldName = keyof typeof ALL_FIELDS;

export const NUMBER_FIELDS: Record<NumberFieldName, NumberFieldSpec> = ALL_FIELDS;

/** Also applies to the sum of all demands in the design month. */
export const DAILY_VOLUME_RANGE = DIRECT_FIELDS.directVolumeM3.range;
