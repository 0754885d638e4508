import { MONTHS } from '../../constants/months';
import type { DemandInput, DesignMonthInput, DesignMonthMode } from '../../types/project';
import type { Region } from '../../types/region';

type SeasonInput = Pick<DemandInput, 'demandMethod' | 'irrigationMonths'>;

export function getEt0MmDay(region: Region, month: number): number | null {
  return region.et0?.[month - 1] ?? null;
}

export function hasEt0(region: Region): boolean {
  return region.et0?.length === MONTHS.length;
}

/** Ties go to the earlier month. */
export function findLowestSunMonth(region: Region): number {
  return region.psh.indexOf(Math.min(...region.psh)) + 1;
}

/** Proportional to a crop's design flow in `month`, because Kc, area and efficiency are the same all year. */
function computeEt0PerSunHour(region: Region, month: number): number {
  return (getEt0MmDay(region, month) ?? 0) / region.psh[month - 1];
}

/** The month with the highest demand ÷ PSH. Ties go to the earlier month. */
export function findCriticalMonth(input: SeasonInput, region: Region): number {
  if (input.demandMethod !== 'crop') return findLowestSunMonth(region);

  const months = MONTHS.filter((month) => input.irrigationMonths.includes(month));
  const ratios = months.map((month) => computeEt0PerSunHour(region, month));
  return months[ratios.indexOf(Math.max(...ratios))];
}

/** The fraction of a crop's critical-month demand that the design flow of the lowest-sun month supplies. */
export function computeCriticalMonthCoverage(input: SeasonInput, region: Region): number {
  const criticalEt0PerSunHour = computeEt0PerSunHour(region, findCriticalMonth(input, region));
  if (criticalEt0PerSunHour === 0) return 1;
  return computeEt0PerSunHour(region, findLowestSunMonth(region)) / criticalEt0PerSunHour;
}

/** `lowest` becomes `critical` for a crop that is not irrigated in the lowest-sun month. */
export function resolveDesignMonthMode(
  input: DesignMonthInput & SeasonInput,
  region: Region,
): DesignMonthMode {
  const isLowestMonthOutOfSeason =
    input.demandMethod === 'crop' && !input.irrigationMonths.includes(findLowestSunMonth(region));
  return input.designMonthMode === 'lowest' && isLowestMonthOutOfSeason ? 'critical' : input.designMonthMode;
}

export function selectDesignMonth(input: DesignMonthInput & SeasonInput, region: Region): number {
  switch (resolveDesignMonthMode(input, region)) {
    case 'lowest':
      return findLowestSunMonth(region);
    case 'critical':
      return findCriticalMonth(input, region);
    case 'fixed':
      if (input.designMonth === null) throw new Error('designMonth is null while designMonthMode is "fixed"');
      return input.designMonth;
  }
}
