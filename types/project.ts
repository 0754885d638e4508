import type { CropType } from '../constants/crops';
import type { CountryCode, RegionLocation, RegionSnapshot } from './region';
import type { SizingResult } from './sizingResult';

export const DESIGN_MONTH_MODES = ['lowest', 'critical', 'fixed'] as const;
export type DesignMonthMode = (typeof DESIGN_MONTH_MODES)[number];

export const DEMAND_METHODS = ['direct', 'livestock', 'crop'] as const;
export type DemandMethod = (typeof DEMAND_METHODS)[number];

export const ANIMAL_TYPES = ['dairy', 'beef', 'pig', 'poultry', 'sheepGoat', 'horse', 'other'] as const;
export type AnimalType = (typeof ANIMAL_TYPES)[number];

export const IRRIGATION_METHODS = ['drip', 'sprinkler', 'furrow'] as const;
export type IrrigationMethod = (typeof IRRIGATION_METHODS)[number];

export const PIPE_MATERIALS = ['pvc', 'hdpe', 'steel'] as const;
export type PipeMaterial = (typeof PIPE_MATERIALS)[number];

export const SOURCE_TYPES = ['borehole', 'surface'] as const;
export type SourceType = (typeof SOURCE_TYPES)[number];

export type LivestockLine = { id: string; animalType: AnimalType; headCount: number; litresPerHead: number };

export type DesignMonthInput = {
  designMonthMode: DesignMonthMode;
  /** 1 to 12 in `fixed` mode, otherwise null. */
  designMonth: number | null;
};

type SiteInput = DesignMonthInput & { name: string; countryCode: CountryCode; regionId: string };

/** Fields that do not belong to `demandMethod` are null or empty. */
export type DemandInput = {
  demandMethod: DemandMethod;
  directVolumeM3: number | null;
  livestockLines: LivestockLine[];
  cropType: CropType | null;
  cropKc: number | null;
  cropAreaHa: number | null;
  irrigationMethod: IrrigationMethod | null;
  /** Month numbers, 1 to 12. */
  irrigationMonths: number[];
};

export type HydraulicsInput = {
  sourceType: SourceType;
  staticHeadM: number;
  pipeLengthM: number;
  /** Inner diameter. */
  pipeDiameterMm: number;
  pipeMaterial: PipeMaterial;
  /** The standard size that supplied `pipeDiameterMm`; null for a typed diameter. */
  pipeSizeId: string | null;
  minorLossPct: number;
  /** Pump and motor efficiency, as a fraction. */
  efficiency: number;
  derate: number;
  drawdownM: number;
  outletHeadM: number;
  wellYieldM3h: number | null;
  panelWp: number;
  storageDays: number;
};

/** Everything the user enters, in metric units. */
export type ProjectInput = SiteInput & DemandInput & HydraulicsInput;

export type Project = {
  id: string;
  input: ProjectInput;
  region: RegionSnapshot;
  result: SizingResult;
  /** ISO 8601 date and time, as is `updatedAt`. */
  createdAt: string;
  updatedAt: string;
};

/** The part of a project that the list shows, or that a new project inherits. */
export type ProjectSummary = {
  id: string;
  name: string;
  countryCode: CountryCode;
  location: RegionLocation;
  demandMethod: DemandMethod;
  firstAnimalType: AnimalType | null;
  arrayWp: number;
  panelWp: number;
  updatedAt: string;
};
