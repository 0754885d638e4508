import type { WIRING_FIELDS } from '../constants/numberFields';
import type { NumberValues } from './numberField';

export const CIRCUITS = ['dc', 'singlePhase', 'threePhase'] as const;
export type Circuit = (typeof CIRCUITS)[number];

export type CableSizeStandard = 'metric' | 'awg';

export type CableSize = { name: string; areaMm2: number; resistanceOhmPerKm: number; ampacityA: number };

/** The values from the equipment's labels. A null voltage is unknown; any other null value is derived from the project. */
export type Wiring = NumberValues<typeof WIRING_FIELDS> & {
  circuit: Circuit;
  /** The `buildWiringFingerprint` of the project for which the values were entered or last confirmed. */
  fingerprint: string;
};
