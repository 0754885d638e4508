import { CABLE_SIZES } from '../../constants/cables';
import { M_PER_KM, W_PER_KW } from '../../constants/conversions';
import type { CableSize, CableSizeStandard, Circuit } from '../../types/wiring';

export const MAX_VOLTAGE_DROP_PCT = 3;
/** NEC 430.22, for a continuous motor load. */
const AMPACITY_FACTOR = 1.25;
const POWER_FACTOR = 0.8;

/** Power = `powerMultiplier` × V × I. Drop = `dropMultiplier` × L × R × I. */
const CIRCUIT_MULTIPLIERS: Record<Circuit, { powerMultiplier: number; dropMultiplier: number }> = {
  dc: { powerMultiplier: 1, dropMultiplier: 2 },
  singlePhase: { powerMultiplier: POWER_FACTOR, dropMultiplier: 2 },
  threePhase: { powerMultiplier: POWER_FACTOR * Math.sqrt(3), dropMultiplier: Math.sqrt(3) },
};

/** `powerKw` is the motor's electrical input, and `lengthM` is one way. */
export type CableRun = { powerKw: number; voltageV: number; circuit: Circuit; lengthM: number };

export type Cable = CableSize & { voltageDropPct: number };

export function computeCurrentA({ powerKw, voltageV, circuit }: CableRun): number {
  return (powerKw * W_PER_KW) / (CIRCUIT_MULTIPLIERS[circuit].powerMultiplier * voltageV);
}

export function computeVoltageDropPct(run: CableRun, { resistanceOhmPerKm }: CableSize): number {
  const resistanceOhm = (resistanceOhmPerKm * run.lengthM) / M_PER_KM;
  const dropV = CIRCUIT_MULTIPLIERS[run.circuit].dropMultiplier * resistanceOhm * computeCurrentA(run);
  return (100 * dropV) / run.voltageV;
}

/** The smallest size within the voltage drop and ampacity limits, or null if there is none. */
export function selectCable({
  sizeStandard,
  ...run
}: CableRun & { sizeStandard: CableSizeStandard }): Cable | null {
  const minAmpacityA = AMPACITY_FACTOR * computeCurrentA(run);
  const size = CABLE_SIZES[sizeStandard].find(
    (candidate) =>
      candidate.ampacityA >= minAmpacityA && computeVoltageDropPct(run, candidate) <= MAX_VOLTAGE_DROP_PCT,
  );
  return size ? { ...size, voltageDropPct: computeVoltageDropPct(run, size) } : null;
}
