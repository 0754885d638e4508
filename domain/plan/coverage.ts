import { MONTHS } from '../../constants/months';
import type { InstallationPlan } from '../../types/sizingResult';

type WaterBalance = Pick<InstallationPlan, 'monthlySupplyM3Day' | 'monthlyDemandM3Day'>;

export function listDemandMonths({ monthlyDemandM3Day }: WaterBalance): number[] {
  return MONTHS.filter((month) => monthlyDemandM3Day[month - 1] > 0);
}

export function listDeficitMonths({ monthlySupplyM3Day, monthlyDemandM3Day }: WaterBalance): number[] {
  return MONTHS.filter((month) => monthlySupplyM3Day[month - 1] < monthlyDemandM3Day[month - 1]);
}
