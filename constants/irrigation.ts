import type { EmitterMethod, IrrigationMethod } from '../types/demand';

/** The fraction of the pumped water that the crop can use. */
export const IRRIGATION_EFFICIENCY: Record<IrrigationMethod, number> = {
  drip: 0.9,
  sprinkler: 0.75,
  furrow: 0.6,
};

/** Product defaults for a pump that feeds the emitters directly: emitter, filter and manifold. */
export const EMITTER_PRESSURE_BAR: Record<EmitterMethod, number> = { drip: 2, sprinkler: 3.5 };

/** The minimum height above the field of a tank that feeds the emitters by gravity. */
export const GRAVITY_FEED_HEIGHT_M: Record<EmitterMethod, number> = { drip: 10, sprinkler: 30 };
