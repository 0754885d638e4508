import { computePumpDepthM, computePumpingDepthM, getBorehole } from '@/domain/hydraulics/wellGeometry';
import { getInstallationPlan } from '@/domain/plan/supplyStatus';
import type { Schematic } from '@/graphics/buildSchematicSvg';
import type { Localizer } from '@/i18n/localizer';
import type { ProjectInput, SizedSystem } from '@/types/project';
import { formatTankVolume, getFacing } from './plan';

/** A larger tank is too heavy for a stand. */
const MAX_RAISED_TANK_M3 = 20;

function selectLayout({ input, result }: SizedSystem): Schematic['layout'] {
  if (input.sourceType === 'borehole') return 'borehole';
  return result.pumpClass === 'surfaceCentrifugal' ? 'surfacePump' : 'submergedInPond';
}

function selectOutlet({ input, result }: SizedSystem): Schematic['outlet'] {
  if (input.outletType === 'emitters') return 'field';
  return (result.installationPlan?.tankVolumeM3 ?? Infinity) > MAX_RAISED_TANK_M3
    ? 'groundTank'
    : 'raisedTank';
}

function describeDepths(input: ProjectInput, { t, formatQuantity }: Localizer): Schematic['depths'] {
  const borehole = getBorehole(input);
  if (!borehole) return undefined;

  function formatDepth(name: 'waterDepth' | 'pumpingDepth' | 'pumpDepth', depthM: number): string {
    return t(`schematic.${name}`, {
      depth: formatQuantity(depthM, name === 'pumpDepth' ? 'wholeLength' : 'length'),
    });
  }

  return {
    water: formatDepth('waterDepth', borehole.waterDepthM),
    pumping: borehole.drawdownM > 0 ? formatDepth('pumpingDepth', computePumpingDepthM(borehole)) : null,
    pump: formatDepth('pumpDepth', computePumpDepthM(borehole)),
  };
}

export function describeSchematic(system: SizedSystem, localizer: Localizer): Schematic {
  const { t, formatQuantity } = localizer;
  const { input, result } = system;
  const schematic = {
    layout: selectLayout(system),
    outlet: selectOutlet(system),
    measurement: { value: formatQuantity(input.staticHeadM, 'length'), caption: t('schematic.staticHead') },
    pump: {
      value: formatQuantity(result.flowM3h, 'flow'),
      caption: t(`pumpClasses.${result.pumpClass}.caption`),
    },
    depths: describeDepths(input, localizer),
  };

  const plan = getInstallationPlan(result);
  if (!plan) return schematic;
  return {
    ...schematic,
    panels: {
      value: t('plan.panelCount', { count: plan.panelCount }),
      caption: t(`schematic.${getFacing(plan)}`),
    },
    tankLabel: formatTankVolume(input, plan, localizer),
  };
}
