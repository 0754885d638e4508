import type { Project } from '../../types/project';
import { MATERIAL_IDS, type MaterialId } from '../../types/quote';
import { computeRiserLengthM, estimatePumpDepthM } from '../hydraulics/wellGeometry';
import { roundUpToTwoSignificantDigits } from '../math/rounding';
import { getInstallationPlan } from '../plan/supplyStatus';
import { countStringFuses } from '../wiring/strings';
import { computeWiringDefaults, designCable, designStrings } from '../wiring/wiringDesign';

export type Material = {
  id: MaterialId;
  /** In metres when `isLength`, otherwise a count. */
  quantity: number;
  isLength: boolean;
  /** Changes with every property of the item that affects its unit price. */
  fingerprint: string;
};

type Property = string | number | undefined;

function buildCount(quantity: number, ...properties: Property[]): Omit<Material, 'id'> {
  return { quantity, isLength: false, fingerprint: properties.join('/') };
}

function buildLength(lengthM: number, ...properties: Property[]): Omit<Material, 'id'> {
  return { ...buildCount(lengthM, ...properties), isLength: true };
}

/** The materials that the project needs. Empty without an installation plan. */
export function listMaterials(project: Project): Material[] {
  const { input, result, wiring } = project;
  const plan = getInstallationPlan(result);
  if (!plan) return [];

  const isBorehole = input.sourceType === 'borehole';
  const tankCount = plan.tankVolumeM3 === null ? 0 : 1;
  const riserLengthM = result.warnings.includes('riserOverpressure') ? computeRiserLengthM(input) : 0;
  const ratedBore = [input.pipeMaterial, input.pipeDiameterMm, Math.ceil(plan.pipePressureBar)].join('/');
  const dutyPoint = [result.flowM3h, result.tdhM, result.pumpKw].map(roundUpToTwoSignificantDigits);
  const cableLengthM = wiring?.cableLengthM ?? computeWiringDefaults(project).cableLengthM;
  const cable = wiring && designCable(project, wiring)?.cable;
  const layout = wiring && designStrings(project, wiring)?.layout;

  const materialsById: Record<MaterialId, Omit<Material, 'id'>> = {
    panel: buildCount(plan.panelCount, input.panelWp),
    mounting: buildCount(plan.panelCount, input.panelWp),
    pump: buildCount(1, result.pumpClass, ...dutyPoint),
    riserPipe: buildLength(riserLengthM, ratedBore),
    pipe: buildLength(input.pipeLengthM - riserLengthM, input.pipeSizeId ?? ratedBore),
    cable: buildLength(cableLengthM, cable?.name),
    stringFuse: buildCount(layout ? countStringFuses(layout) : 0),
    safetyRope: buildLength(isBorehole ? estimatePumpDepthM(input) : 0),
    dryRunProbe: buildCount(isBorehole ? 1 : 0),
    checkValve: buildCount(1, input.pipeDiameterMm),
    tank: buildCount(tankCount, roundUpToTwoSignificantDigits(plan.tankVolumeM3 ?? 0)),
    floatSwitch: buildCount(tankCount),
  };
  return MATERIAL_IDS.map((id) => ({ id, ...materialsById[id] })).filter(({ quantity }) => quantity > 0);
}
