import type { PumpClass } from '../../types/sizingResult';

/** Flow at part load and constant head. Load is the available power ÷ the power at the design point. */
export type PumpCurve = { startLoad: number; exponent: number };

/** Fitted to 52 data-sheet curves of five Grundfos SQFlex models. */
const HELICAL_ROTOR_CURVE: PumpCurve = { startLoad: 0.19, exponent: 0.8 };

/** Fitted to 99 data-sheet curves of 44 Grundfos and SunPumps models. */
export const CENTRIFUGAL_CURVE: PumpCurve = { startLoad: 0.3, exponent: 0.74 };

export function getPumpCurve(pumpClass: PumpClass): PumpCurve {
  return pumpClass === 'helicalRotor' ? HELICAL_ROTOR_CURVE : CENTRIFUGAL_CURVE;
}

/** Flow ÷ design flow, from 0 to 1. */
export function computeFlowFraction({ startLoad, exponent }: PumpCurve, load: number): number {
  if (load >= 1) return 1;
  // Also false for a load of 0 ÷ 0.
  return load > startLoad ? ((load - startLoad) / (1 - startLoad)) ** exponent : 0;
}
