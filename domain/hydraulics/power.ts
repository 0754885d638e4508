import { KW_PER_HP, W_PER_KW } from '../../constants/conversions';
import type { SizingResult } from '../../types/sizingResult';
import { roundUpToMultiple } from '../math/rounding';

/** Watts to lift 1 m³/h by 1 m: 1,000 kg/m³ × 9.81 m/s² ÷ 3,600 s/h. */
const HYDRAULIC_W_PER_M3H_M = 2.725;
const ARRAY_STEP_WP = 10;

type DutyPoint = { flowM3h: number; tdhM: number };
type PowerInput = DutyPoint & { pumpingHours: number; efficiency: number; derate: number };
type Power = Pick<SizingResult, 'hydraulicKw' | 'pumpKw' | 'pumpHp' | 'energyKwhDay' | 'arrayWp'>;

export function computeHydraulicKw({ flowM3h, tdhM }: DutyPoint): number {
  return (HYDRAULIC_W_PER_M3H_M * flowM3h * tdhM) / W_PER_KW;
}

export function computePower({ flowM3h, tdhM, pumpingHours, efficiency, derate }: PowerInput): Power {
  const hydraulicKw = computeHydraulicKw({ flowM3h, tdhM });
  const pumpKw = hydraulicKw / efficiency;
  // Equal to energy ÷ (pumpingHours × derate), which is undefined at 0 hours.
  const exactArrayWp = (pumpKw * W_PER_KW) / derate;
  const arrayWp = Math.max(ARRAY_STEP_WP, roundUpToMultiple(exactArrayWp, ARRAY_STEP_WP));
  return { hydraulicKw, pumpKw, pumpHp: pumpKw / KW_PER_HP, energyKwhDay: pumpKw * pumpingHours, arrayWp };
}
