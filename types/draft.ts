import type { CropType } from '../constants/crops';
import type {
  CROP_FIELDS,
  DIRECT_FIELDS,
  HYDRAULICS_FIELDS,
  LIVESTOCK_LINE_FIELDS,
  PEOPLE_FIELDS,
  SWAPPED_FIELDS,
  WELL_SHEET_FIELDS,
} from '../constants/numberFields';
import type { AnimalType, DemandMethod, EmitterMethod, IrrigationMethod } from './demand';
import type { NumberEntries } from './numberField';
import type { DesignMonthInput, Equipment, HydraulicsChoices } from './project';
import type { CountryCode, RegionSnapshot } from './region';
import type { InputFormat } from './settings';

export const DRAFT_STEPS = ['site', 'demand', 'hydraulics'] as const;
export type DraftStep = (typeof DRAFT_STEPS)[number];

export type SiteValues = DesignMonthInput & {
  name: string;
  countryCode: CountryCode | null;
  region: RegionSnapshot | null;
};

export type LivestockLineValues = NumberEntries<typeof LIVESTOCK_LINE_FIELDS> & {
  id: string;
  animalType: AnimalType;
};

type Season = { activeMonths: number[] };

/** Holds the fields of every method, so that switching tabs loses no input. Only `demandMethod`'s are validated. */
export type DemandValues = {
  id: string;
  demandMethod: DemandMethod;
  direct: Season & NumberEntries<typeof DIRECT_FIELDS>;
  livestock: Season & { livestockLines: LivestockLineValues[]; hasHeatAllowance: boolean };
  /** `cropKc` is read only when `cropType` is `other`. */
  crop: Season &
    NumberEntries<typeof CROP_FIELDS> & { cropType: CropType | null; irrigationMethod: IrrigationMethod };
  people: Season & NumberEntries<typeof PEOPLE_FIELDS>;
};

export type HydraulicsField = keyof typeof HYDRAULICS_FIELDS;

export type HydraulicsValues = HydraulicsChoices &
  NumberEntries<typeof HYDRAULICS_FIELDS> & {
    /** The well sheet's text, whether or not it has been applied to `wellGeometry`. */
    well: NumberEntries<typeof WELL_SHEET_FIELDS>;
    /** The entries of the source type and the outlet type that are not selected. */
    inactiveEntries: NumberEntries<typeof SWAPPED_FIELDS>;
    /** The method to which `outletHeadM` applies. Null for a tank. */
    emitterMethod: EmitterMethod | null;
  };

/** The region and the critical month for which the user selected a design month mode. */
export type CriticalMonthAnswer = { regionId: string; criticalMonth: number };

/** The form state of the three steps. */
export type DraftValues = {
  site: SiteValues;
  demands: DemandValues[];
  /** The demand whose fields are shown. The others are collapsed. */
  openDemandIndex: number;
  criticalMonthAnswer: CriticalMonthAnswer | null;
  hydraulics: HydraulicsValues;
  equipment: Equipment;
};

/** A project being entered or edited. */
export type Draft = {
  /** Assigned when the draft opens, so that repeated saves write one project. */
  projectId: string;
  /** The edited project's `createdAt`; null for a new project. */
  createdAt: string | null;
  inputFormat: InputFormat;
  /** The step that last had focus. */
  step: DraftStep;
  values: DraftValues;
};
