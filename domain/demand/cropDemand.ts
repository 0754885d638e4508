import { M3_PER_MM_HA } from '../../constants/conversions';
import { IRRIGATION_EFFICIENCY } from '../../constants/irrigation';
import { MONTHS } from '../../constants/months';
import { HYDRAULICS_FIELDS } from '../../constants/numberFields';
import type { CropDemand, Demand } from '../../types/demand';
import type { Region } from '../../types/region';
import { computeSum } from '../math/statistics';

const CROP_STORAGE_DAYS = 1;

export function isCrop(demand: Demand): demand is CropDemand {
  return demand.demandMethod === 'crop';
}

export function getEt0MmDay(region: Region, month: number): number | null {
  return region.et0?.[month - 1] ?? null;
}

export function hasEt0(region: Region): boolean {
  return region.et0?.length === MONTHS.length;
}

/** FAO-56 equation 56. Returns 0 for a region without ET0, where the form rejects a crop. */
export function computeEtcMmDay({ cropKc }: CropDemand, region: Region, month: number): number {
  return cropKc * (getEt0MmDay(region, month) ?? 0);
}

export function computeCropVolumeM3(crop: CropDemand, region: Region, month: number): number {
  const netVolumeM3 = computeEtcMmDay(crop, region, month) * crop.cropAreaHa * M3_PER_MM_HA;
  return netVolumeM3 / IRRIGATION_EFFICIENCY[crop.irrigationMethod];
}

/** The area-weighted ETc of the crops that are active in `month`, or null when none is. */
export function computeMeanEtcMmDay(demands: Demand[], region: Region, month: number): number | null {
  const crops = demands.filter(isCrop).filter((crop) => crop.activeMonths.includes(month));
  if (crops.length === 0) return null;

  const totalAreaHa = computeSum(crops.map((crop) => crop.cropAreaHa));
  return computeSum(
    crops.map((crop) => computeEtcMmDay(crop, region, month) * (crop.cropAreaHa / totalAreaHa)),
  );
}

/** Crops need less storage than people or animals, because the soil holds water. */
export function getDefaultStorageDays(demands: Demand[]): number {
  return demands.length > 0 && demands.every(isCrop)
    ? CROP_STORAGE_DAYS
    : HYDRAULICS_FIELDS.storageDays.defaultValue;
}
