import type { CropType } from '../constants/crops';
import type {
  CROP_FIELDS,
  DIRECT_FIELDS,
  LIVESTOCK_LINE_FIELDS,
  PEOPLE_FIELDS,
} from '../constants/numberFields';
import type { NumberValues } from './numberField';

export const DEMAND_METHODS = ['direct', 'livestock', 'crop', 'people'] as const;
export type DemandMethod = (typeof DEMAND_METHODS)[number];

export const ANIMAL_TYPES = [
  'dairy',
  'beef',
  'cowCalf',
  'pig',
  'poultry',
  'sheepGoat',
  'horse',
  'other',
] as const;
export type AnimalType = (typeof ANIMAL_TYPES)[number];

export const IRRIGATION_METHODS = ['drip', 'sprinkler', 'furrow'] as const;
export type IrrigationMethod = (typeof IRRIGATION_METHODS)[number];

/** The irrigation methods that need pressure. */
export type EmitterMethod = Exclude<IrrigationMethod, 'furrow'>;

export type LivestockLine = NumberValues<typeof LIVESTOCK_LINE_FIELDS> & {
  id: string;
  animalType: AnimalType;
};

type DemandOf<Method extends DemandMethod> = {
  id: string;
  demandMethod: Method;
  /** Month numbers, 1 to 12. The volume is 0 in the other months. */
  activeMonths: number[];
};

export type DirectDemand = DemandOf<'direct'> & NumberValues<typeof DIRECT_FIELDS>;

export type LivestockDemand = DemandOf<'livestock'> & {
  livestockLines: LivestockLine[];
  hasHeatAllowance: boolean;
};

export type CropDemand = DemandOf<'crop'> &
  NumberValues<typeof CROP_FIELDS> & { cropType: CropType; irrigationMethod: IrrigationMethod };

export type PeopleDemand = DemandOf<'people'> & NumberValues<typeof PEOPLE_FIELDS>;

export type Demand = DirectDemand | LivestockDemand | CropDemand | PeopleDemand;
