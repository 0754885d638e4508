import { MONTHS } from '@/constants/months';
import type { InstallationPlan } from '@/types/sizingResult';

/** Twelve values: `valuesByMonth` where it has the month number, otherwise `defaultValue`. */
export function buildMonthlyValues(
  defaultValue: number,
  valuesByMonth: Record<number, number> = {},
): number[] {
  return MONTHS.map((month) => valuesByMonth[month] ?? defaultValue);
}

/** Two panels that supply 12 m³/day against a demand of 10 m³/day in every month. */
export function buildPlan(overrides: Partial<InstallationPlan> = {}): InstallationPlan {
  return {
    panelCount: 2,
    minimumPanelCount: 2,
    tiltDeg: 25,
    azimuthDeg: 0,
    tankVolumeM3: 30,
    pipePressureBar: 2.96,
    targetMonths: [...MONTHS],
    monthlySupplyM3Day: buildMonthlyValues(12),
    monthlyDemandM3Day: buildMonthlyValues(10),
    ...overrides,
  };
}
