import type { CropType } from '../constants/crops';
import type { NumberFieldName } from '../constants/numberFields';
import type {
  AnimalType,
  DemandMethod,
  DesignMonthInput,
  IrrigationMethod,
  PipeMaterial,
  SourceType,
} from './project';
import type { CountryCode, RegionSnapshot } from './region';
import type { InputFormat } from './settings';

export const DRAFT_STEPS = ['site', 'demand', 'hydraulics'] as const;
export type DraftStep = (typeof DRAFT_STEPS)[number];

/** The form state of one numeric field. */
export type NumberEntry = {
  text: string;
  /** The metric value that prefilled `text`. While `text` is unchanged, it is used instead of the rounded text. */
  originalValue: number | null;
};

export type SiteValues = DesignMonthInput & {
  name: string;
  countryCode: CountryCode | null;
  region: RegionSnapshot | null;
};

export type LivestockLineValues = {
  id: string;
  animalType: AnimalType;
  headCount: NumberEntry;
  litresPerHead: NumberEntry;
};

/** Holds the fields of all three methods, so that switching tabs loses nothing. */
export type DemandValues = {
  demandMethod: DemandMethod;
  directVolumeM3: NumberEntry;
  livestockLines: LivestockLineValues[];
  cropType: CropType | null;
  cropKc: NumberEntry;
  cropAreaHa: NumberEntry;
  irrigationMethod: IrrigationMethod;
  irrigationMonths: number[];
};

export type HydraulicsValues = {
  sourceType: SourceType;
  staticHeadM: NumberEntry;
  pipeLengthM: NumberEntry;
  pipeMaterial: PipeMaterial;
  pipeDiameterMm: NumberEntry;
  pipeSizeId: string | null;
  minorLossPct: NumberEntry;
  efficiency: NumberEntry;
  derate: NumberEntry;
  drawdownM: NumberEntry;
  wellYieldM3h: NumberEntry;
  outletHeadM: NumberEntry;
  panelWp: NumberEntry;
  storageDays: NumberEntry;
};

export type HydraulicsField = NumberFieldName & keyof HydraulicsValues;

/** The form state of the three steps. */
export type DraftValues = {
  site: SiteValues;
  demand: DemandValues;
  hydraulics: HydraulicsValues;
  hasAnsweredCriticalMonth: boolean;
};

/** A project being entered or edited. */
export type Draft = {
  /** Assigned when the draft opens, so that repeated saves write one project. */
  projectId: string;
  /** The edited project's `createdAt`; null for a new project. */
  createdAt: string | null;
  inputFormat: InputFormat;
  values: DraftValues;
};
