import type { DemandInput, DemandMethod, HydraulicsInput } from '../types/project';

export const DEFAULT_HYDRAULICS = {
  sourceType: 'borehole',
  pipeMaterial: 'pvc',
  pipeSizeId: null,
  minorLossPct: 10,
  efficiency: 0.45,
  derate: 0.8,
  drawdownM: 0,
  outletHeadM: 0,
  wellYieldM3h: null,
  panelWp: 400,
} as const satisfies Partial<HydraulicsInput>;

/** A crop needs less storage than people or animals, because the soil holds water. */
export const DEFAULT_STORAGE_DAYS: Record<DemandMethod, number> = { direct: 3, livestock: 3, crop: 1 };

/** The values of the demand fields that the selected method does not use. */
export const EMPTY_DEMAND: Omit<DemandInput, 'demandMethod'> = {
  directVolumeM3: null,
  livestockLines: [],
  cropType: null,
  cropKc: null,
  cropAreaHa: null,
  irrigationMethod: null,
  irrigationMonths: [],
};
