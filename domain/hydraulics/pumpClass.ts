import type { SourceType } from '../../types/project';
import type { PumpClass } from '../../types/sizingResult';
import { removeFloatingPointError } from '../math/rounding';

const MAX_TDH_M = 450;
const SURFACE_MAX_TDH_M = 10;
const HELICAL_MAX_FLOW_M3H = 5;
const HELICAL_MIN_TDH_M = 30;
const SUBMERSIBLE_MAX_TDH_M = 200;

type DutyPoint = { sourceType: SourceType; flowM3h: number; tdhM: number };

export function selectPumpClass({ sourceType, flowM3h, tdhM }: DutyPoint): PumpClass {
  const isHelicalFlow = removeFloatingPointError(flowM3h) <= HELICAL_MAX_FLOW_M3H;

  if (tdhM > MAX_TDH_M) return 'outOfRange';
  if (sourceType === 'surface' && tdhM <= SURFACE_MAX_TDH_M) return 'surfaceCentrifugal';
  if (isHelicalFlow && tdhM > HELICAL_MIN_TDH_M) return 'helicalRotor';
  if (tdhM <= SUBMERSIBLE_MAX_TDH_M) return 'submersibleCentrifugal';
  return 'outOfRange';
}
