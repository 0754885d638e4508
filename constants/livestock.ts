import type { AnimalType } from '../types/demand';

/** Litres per animal per day. The user types the figure for `other`. */
export const DEFAULT_LITRES_PER_HEAD: Record<AnimalType, number | null> = {
  dairy: 100,
  beef: 50,
  cowCalf: 100, // ATTRA plans on 95 to 114 L per pair
  pig: 20,
  poultry: 0.3,
  sheepGoat: 8,
  horse: 50,
  other: null,
};

/**
 * The relative increase of water intake per °C. Slopes of Winchester and Morris (1956) for `beef` and `cowCalf`, and of
 * the intakes at 15, 25 and 35 °C attributed to FAO (2006) for the rest. `horse` and `other` take the rate of `beef`.
 */
export const HEAT_RATE_PER_C: Record<AnimalType, number> = {
  dairy: 0.01,
  beef: 0.05,
  cowCalf: 0.01,
  pig: 0.07,
  poultry: 0.1,
  sheepGoat: 0.04,
  horse: 0.05,
  other: 0.05,
};
