import { HYDRAULICS_FIELDS } from '@/constants/numberFields';
import { computeHydraulicKw } from '@/domain/hydraulics/power';
import { sizeSystem } from '@/domain/sizeSystem';
import type { Region } from '@/types/region';
import type { InstallationPlan, StandardPumpClass } from '@/types/sizingResult';
import { buildDirectDemand, buildProjectInput } from '../exampleInputs';

/** A pump at one point of its data sheet, with its array. */
type ReferenceSystem = {
  pump: string;
  pumpClass: StandardPumpClass;
  tdhM: number;
  pumpKw: number;
  flowM3h: number;
  arrayWp: number;
  derate: number;
  demandM3Day?: number;
  tankVolumeM3?: number;
};

export type ReferenceSite<Expected> = {
  site: string;
  latitudeDeg: number;
  tiltDeg: number;
  monthlyPsh: number[];
  systems: (ReferenceSystem & Expected)[];
};

/** Runs `system` through `sizeSystem` as user equipment, with a pipe whose friction is negligible. */
export function planReferenceSystem(
  { site, latitudeDeg, tiltDeg, monthlyPsh }: ReferenceSite<unknown>,
  system: ReferenceSystem,
): InstallationPlan {
  const { flowM3h, pumpClass, demandM3Day = 1, tankVolumeM3 = null } = system;
  const name = { en: site, es: site, pt: site };
  const region: Region = {
    id: site,
    countryCode: 'BR',
    divisionId: '',
    name,
    lat: latitudeDeg,
    lon: 0,
    psh: monthlyPsh,
  };
  const input = buildProjectInput({
    demands: [buildDirectDemand(demandM3Day)],
    staticHeadM: system.tdhM,
    pipeLengthM: HYDRAULICS_FIELDS.pipeLengthM.range.min,
    pipeDiameterMm: HYDRAULICS_FIELDS.pipeDiameterMm.range.max,
    efficiency: computeHydraulicKw(system) / system.pumpKw,
    derate: system.derate,
    panelWp: system.arrayWp,
    equipment: { pumpFlowM3h: flowM3h, pumpClass, panelCount: 1, tiltDeg, tankVolumeM3 },
  });

  const plan = sizeSystem(input, region).installationPlan;
  if (!plan) throw new Error(`installationPlan is null for ${system.pump} at ${site}`);
  return plan;
}
