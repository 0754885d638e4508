import type { EQUIPMENT_FIELDS, HYDRAULICS_FIELDS, WELL_GEOMETRY_FIELDS } from '../constants/numberFields';
import type { AnimalType, Demand, DemandMethod } from './demand';
import type { NumberValues } from './numberField';
import type { Quote } from './quote';
import type { CountryCode, Region, RegionLocation, RegionSnapshot } from './region';
import type { SizingResult, StandardPumpClass } from './sizingResult';
import type { Wiring } from './wiring';

export const DESIGN_MONTH_MODES = ['lowest', 'critical', 'fixed'] as const;
export type DesignMonthMode = (typeof DESIGN_MONTH_MODES)[number];

export const PIPE_MATERIALS = ['pvc', 'hdpe', 'steel'] as const;
export type PipeMaterial = (typeof PIPE_MATERIALS)[number];

export const SOURCE_TYPES = ['borehole', 'surface'] as const;
export type SourceType = (typeof SOURCE_TYPES)[number];

export const OUTLET_TYPES = ['tank', 'emitters'] as const;
export type OutletType = (typeof OUTLET_TYPES)[number];

export type DesignMonthInput = {
  designMonthMode: DesignMonthMode;
  /** 1 to 12 in `fixed` mode, otherwise null. */
  designMonth: number | null;
};

export type DemandInput = DesignMonthInput & { demands: Demand[] };

export type WellGeometry = NumberValues<typeof WELL_GEOMETRY_FIELDS>;

export type HydraulicsChoices = {
  sourceType: SourceType;
  outletType: OutletType;
  pipeMaterial: PipeMaterial;
  /** The standard size that supplied `pipeDiameterMm`; null for a typed diameter. */
  pipeSizeId: string | null;
  /** The measurements that supplied `staticHeadM`; null for a typed static head. */
  wellGeometry: WellGeometry | null;
};

export type HydraulicsInput = HydraulicsChoices & NumberValues<typeof HYDRAULICS_FIELDS>;

/** User overrides. `sizeSystem` computes each null field. */
export type Equipment = NumberValues<typeof EQUIPMENT_FIELDS> & {
  pumpClass: StandardPumpClass | null;
  /** Present while the power of the user's pump sets `efficiency`. Resetting the pump restores this value. */
  replacedEfficiency?: number;
};

/** All user input, in metric units. */
export type ProjectInput = DemandInput &
  HydraulicsInput & {
    name: string;
    countryCode: CountryCode;
    regionId: string;
    equipment: Equipment;
    /** Set when the diameter was left empty, so that an edit recommends the pipe again. */
    isPipeRecommended?: true;
  };

/** An input with its result, whether or not it is saved. */
export type SizedSystem = { input: ProjectInput; region: Region; result: SizingResult };

export type Project = {
  id: string;
  input: ProjectInput;
  region: RegionSnapshot;
  result: SizingResult;
  /** Null until used, as is `quote`. Neither affects `result`. */
  wiring: Wiring | null;
  quote: Quote | null;
  /** ISO 8601 date and time, as is `updatedAt`. */
  createdAt: string;
  updatedAt: string;
};

/** The part of a project that the list shows, or that a new project inherits. */
export type ProjectSummary = Pick<SizingResult, 'arrayWp' | 'warnings' | 'installationPlan'> & {
  id: string;
  name: string;
  countryCode: CountryCode;
  location: RegionLocation;
  /** Of the first demand, as is `firstAnimalType`. */
  demandMethod: DemandMethod;
  firstAnimalType: AnimalType | null;
  panelWp: number;
  updatedAt: string;
};
