import { MAX_SUCTION_LIFT_M } from '../../constants/limits';
import type { HydraulicsInput, SourceType } from '../../types/project';
import { STANDARD_PUMP_CLASSES, type PumpClass, type StandardPumpClass } from '../../types/sizingResult';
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

/** The classes that a user can select. A surface pump cannot draw from a borehole deeper than its suction lift. */
export function listPossiblePumpClasses({
  sourceType,
  wellGeometry,
  staticHeadM,
  drawdownM,
}: HydraulicsInput): StandardPumpClass[] {
  const pumpingDepthM = (wellGeometry?.waterDepthM ?? staticHeadM) + drawdownM;
  const allowsSuction = sourceType === 'surface' || pumpingDepthM <= MAX_SUCTION_LIFT_M;
  return STANDARD_PUMP_CLASSES.filter((pumpClass) => allowsSuction || pumpClass !== 'surfaceCentrifugal');
}
