import type { AnimalType } from '../types/project';

/** Litres per animal per day. The user types the figure for `other`. */
export const DEFAULT_LITRES_PER_HEAD: Record<AnimalType, number | null> = {
  dairy: 100,
  beef: 50,
  pig: 20,
  poultry: 0.3,
  sheepGoat: 8,
  horse: 50,
  other: null,
};
