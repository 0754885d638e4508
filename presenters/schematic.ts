import type { Schematic } from '@/graphics/buildSchematicSvg';
import type { Localizer } from '@/i18n/localizer';
import type { Project } from '@/types/project';
import { formatTankVolume, getFacing } from './plan';

function selectLayout({ input, result }: Project): Schematic['layout'] {
  if (input.sourceType === 'borehole') return 'borehole';
  return result.pumpClass === 'surfaceCentrifugal' ? 'surfacePump' : 'submergedInPond';
}

export function describeSchematic(project: Project, localizer: Localizer): Schematic {
  const { t, formatQuantity } = localizer;
  const { input, result } = project;
  const schematic = {
    layout: selectLayout(project),
    measurement: { value: formatQuantity(input.staticHeadM, 'length'), caption: t('schematic.staticHead') },
    pump: {
      value: formatQuantity(result.flowM3h, 'flow'),
      caption: t(`pumpClasses.${result.pumpClass}.caption`),
    },
  };

  const plan = result.installationPlan;
  if (!plan) return schematic;
  return {
    ...schematic,
    panels: {
      value: t('plan.panelCount', { count: plan.panelCount }),
      caption: t(`schematic.${getFacing(plan)}`),
    },
    tankLabel: formatTankVolume(plan, localizer),
  };
}
