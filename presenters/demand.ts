import { IRRIGATION_EFFICIENCY } from '@/constants/irrigation';
import { DAILY_VOLUME_RANGE } from '@/constants/numberFields';
import { computeEtcMmDay, getEt0MmDay } from '@/domain/demand/cropDemand';
import { computeDemandVolumeM3 } from '@/domain/demand/dailyVolume';
import type { DesignDemand } from '@/domain/demand/designDemand';
import { findHeatPeak } from '@/domain/demand/heatAllowance';
import { isWithinRange } from '@/domain/math/ranges';
import { computeSum } from '@/domain/math/statistics';
import type { Localizer } from '@/i18n/localizer';
import type { CropDemand, Demand, LivestockLine } from '@/types/demand';
import type { Region } from '@/types/region';
import { describeEt0 } from './designPoint';
import { joinPhrases, type Detail } from './detail';
import { formatMonthRanges } from './months';

const MAX_NAMED_LINE_COUNT = 2;

function formatHerd(lines: LivestockLine[], { t }: Localizer): string {
  if (lines.length > MAX_NAMED_LINE_COUNT) {
    return t('animalCounts.other', { count: computeSum(lines.map((line) => line.headCount)) });
  }
  return lines.map((line) => t(`animalCounts.${line.animalType}`, { count: line.headCount })).join(', ');
}

export function formatDemandTitle(demand: Demand, localizer: Localizer): string {
  const { t, formatQuantity } = localizer;
  switch (demand.demandMethod) {
    case 'direct':
      return t('fields.directVolumeM3.label');
    case 'livestock':
      return formatHerd(demand.livestockLines, localizer);
    case 'crop':
      return t('demand.crop.summary', {
        area: formatQuantity(demand.cropAreaHa, 'area'),
        crop: t(
          demand.cropType === 'other' ? 'demand.crop.unnamed' : `crops.${demand.cropType}`,
        ).toLowerCase(),
        method: t(`irrigationMethods.${demand.irrigationMethod}.name`).toLowerCase(),
      });
    case 'people':
      return t('demand.people.summary', { count: demand.personCount });
  }
}

/** The daily volume, or its range over the active months, and those months. */
export function formatDemandVolumes(demand: Demand, region: Region, localizer: Localizer): string {
  const { t, formatMagnitude, formatQuantity } = localizer;
  const volumesM3 = demand.activeMonths.map((month) => computeDemandVolumeM3(demand, region, month));
  const maxVolumeM3 = Math.max(...volumesM3);
  const min = formatMagnitude(Math.min(...volumesM3), 'dailyVolume');
  const max = formatQuantity(maxVolumeM3, 'dailyVolume');
  const isConstant = min === formatMagnitude(maxVolumeM3, 'dailyVolume');
  return joinPhrases([
    isConstant ? max : t('demand.volumeRange', { min, max }),
    formatMonthRanges(demand.activeMonths, localizer),
  ]);
}

/** The steps from ET0 to the pumped volume of `crop` in `month`. */
export function describeCropWaterUse(
  { crop, region, month }: { crop: CropDemand; region: Region; month: number },
  localizer: Localizer,
): Detail[] {
  const { t, formatQuantity, formatEnteredQuantity } = localizer;
  return [
    describeEt0(getEt0MmDay(region, month), localizer),
    { label: t('fields.cropKc.label'), value: `× ${formatEnteredQuantity(crop.cropKc, 'ratio')}` },
    {
      label: t('figures.etc'),
      value: formatQuantity(computeEtcMmDay(crop, region, month), 'evapotranspiration'),
    },
    {
      label: t(`irrigationMethods.${crop.irrigationMethod}.efficiency`),
      value: formatQuantity(IRRIGATION_EFFICIENCY[crop.irrigationMethod], 'fraction'),
    },
  ];
}

/** The livestock's daily volume in the hottest month. Empty when the heat allowance adds nothing. */
export function describeHeatPeak(
  demands: Demand[],
  region: Region,
  { t, formatMonth, formatQuantity }: Localizer,
): Detail[] {
  const herds = demands.filter(({ demandMethod }) => demandMethod === 'livestock');
  const peak = findHeatPeak(herds, region);
  if (!peak) return [];
  return [
    {
      label: t('demand.heat.peakLabel', { month: formatMonth(peak.month) }),
      value: formatQuantity(peak.dailyVolumeM3, 'dailyVolume'),
    },
  ];
}

/** The message for a design-month total outside the range of a daily volume, or null within it. */
export function describeVolumeError(
  { dailyVolumeM3, usedMonth }: DesignDemand,
  { t, formatMonth, formatQuantity }: Localizer,
): string | null {
  if (isWithinRange(dailyVolumeM3, DAILY_VOLUME_RANGE)) return null;
  return dailyVolumeM3 > DAILY_VOLUME_RANGE.max
    ? t('validation.totalTooLarge', { max: formatQuantity(DAILY_VOLUME_RANGE.max, 'volume') })
    : t('validation.totalZero', { month: formatMonth(usedMonth) });
}
