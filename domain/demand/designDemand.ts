import { LITRES_PER_M3, M3_PER_MM_HA } from '../../constants/conversions';
import { IRRIGATION_EFFICIENCY } from '../../constants/irrigation';
import { MONTHS } from '../../constants/months';
import type { DemandInput, DesignMonthInput, LivestockLine } from '../../types/project';
import type { Region } from '../../types/region';
import type { SizingResult } from '../../types/sizingResult';
import { getEt0MmDay, selectDesignMonth } from './designMonth';

/** The demand, the climate and the resulting flow in the design month. */
export type DesignDemand = Pick<
  SizingResult,
  'usedMonth' | 'dailyVolumeM3' | 'psh' | 'et0MmDay' | 'etcMmDay' | 'flowM3h'
>;

export function computeLivestockVolumeM3(
  lines: Pick<LivestockLine, 'headCount' | 'litresPerHead'>[],
): number {
  return lines.reduce((litres, line) => litres + line.headCount * line.litresPerHead, 0) / LITRES_PER_M3;
}

/** FAO-56 equation 56. */
function computeEtcMmDay({ cropKc }: DemandInput, region: Region, month: number): number {
  const et0MmDay = getEt0MmDay(region, month);
  if (et0MmDay === null) throw new Error(`Region ${region.id} has no et0 for month ${month}`);
  if (cropKc === null) throw new Error('cropKc is null while demandMethod is "crop"');
  return cropKc * et0MmDay;
}

function computeCropVolumeM3(input: DemandInput, region: Region, month: number): number {
  const { cropAreaHa, irrigationMethod } = input;
  if (cropAreaHa === null || irrigationMethod === null) {
    throw new Error('cropAreaHa or irrigationMethod is null while demandMethod is "crop"');
  }
  return (
    (computeEtcMmDay(input, region, month) * cropAreaHa * M3_PER_MM_HA) /
    IRRIGATION_EFFICIENCY[irrigationMethod]
  );
}

function computeDailyVolumeM3(input: DemandInput, region: Region, month: number): number {
  switch (input.demandMethod) {
    case 'direct':
      if (input.directVolumeM3 === null)
        throw new Error('directVolumeM3 is null while demandMethod is "direct"');
      return input.directVolumeM3;
    case 'livestock':
      return computeLivestockVolumeM3(input.livestockLines);
    case 'crop':
      return computeCropVolumeM3(input, region, month);
  }
}

/** A crop has demand only in its irrigation months and in the design month. */
export function computeMonthlyDemandM3Day(input: DemandInput & DesignMonthInput, region: Region): number[] {
  const designMonth = selectDesignMonth(input, region);
  return MONTHS.map((month) => {
    const hasDemand =
      input.demandMethod !== 'crop' || month === designMonth || input.irrigationMonths.includes(month);
    return hasDemand ? computeDailyVolumeM3(input, region, month) : 0;
  });
}

export function computeDesignDemand(input: DemandInput & DesignMonthInput, region: Region): DesignDemand {
  const usedMonth = selectDesignMonth(input, region);
  const dailyVolumeM3 = computeDailyVolumeM3(input, region, usedMonth);
  const psh = region.psh[usedMonth - 1];
  return {
    usedMonth,
    dailyVolumeM3,
    psh,
    et0MmDay: getEt0MmDay(region, usedMonth),
    etcMmDay: input.demandMethod === 'crop' ? computeEtcMmDay(input, region, usedMonth) : null,
    flowM3h: dailyVolumeM3 / psh,
  };
}
