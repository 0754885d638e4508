import type { IrrigationMethod } from '../types/project';

/** The fraction of the pumped water that the crop can use. */
export const IRRIGATION_EFFICIENCY: Record<IrrigationMethod, number> = {
  drip: 0.9,
  sprinkler: 0.75,
  furrow: 0.6,
};
