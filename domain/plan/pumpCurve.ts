const STALL_LOAD_RATIO = 0.25;
const MAX_LOAD_RATIO = 1.15;
const FLOW_EXPONENT = 0.7;

/** The electrical input and the flow at the design point. */
export type PumpRating = { pumpKw: number; flowM3h: number };

/** Flow at part load and constant head: Noria's own fit to six submersible centrifugal pumps of one maker. */
export function computePumpFlowM3h({ pumpKw, flowM3h }: PumpRating, availableKw: number): number {
  // Compared before dividing, because pumpKw and availableKw can both be 0.
  if (availableKw <= STALL_LOAD_RATIO * pumpKw) return 0;
  const loadRatio = Math.min(availableKw / pumpKw, MAX_LOAD_RATIO);
  return flowM3h * ((loadRatio - STALL_LOAD_RATIO) / (1 - STALL_LOAD_RATIO)) ** FLOW_EXPONENT;
}
