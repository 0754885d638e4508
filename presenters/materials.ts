import type { Material } from '@/domain/quote/materials';
import { designCable } from '@/domain/wiring/wiringDesign';
import type { Localizer } from '@/i18n/localizer';
import type { Project } from '@/types/project';
import type { InstallationPlan } from '@/types/sizingResult';
import { formatInnerDiameter, formatPipeSpecification } from './pipe';
import { formatTankVolume } from './plan';
import { formatDutyPoint } from './pump';
import { formatCableSize } from './wiring';

function formatCableTitle(project: Project, localizer: Localizer): string {
  const name = localizer.t(
    project.result.pumpClass === 'surfaceCentrifugal' ? 'cable.title' : 'materials.submersibleCable',
  );
  const cable = project.wiring && designCable(project, project.wiring)?.cable;
  return cable ? `${name}, ${formatCableSize(cable, localizer)}` : name;
}

/** `specification` holds the ratings and dimensions that `title` omits. */
export type MaterialTexts = { title: string; specification?: string };

export function describeMaterial(
  { id }: Material,
  { project, plan }: { project: Project; plan: InstallationPlan },
  localizer: Localizer,
): MaterialTexts {
  const { t, formatQuantity } = localizer;
  const { input, result } = project;

  function appendRequiredRating(pipe: string): string {
    return `${pipe}, ${t('materials.rating', { pressure: formatQuantity(plan.pipePressureBar, 'workingPressure') })}`;
  }

  switch (id) {
    case 'panel':
      return { title: t('materials.panel', { power: formatQuantity(input.panelWp, 'panelPower') }) };
    case 'pump':
      return {
        title: t('materials.pump', { pump: t(`pumpClasses.${result.pumpClass}.name`) }),
        specification: `${formatQuantity(result.pumpKw, 'power')}, ${formatDutyPoint(result, localizer)}`,
      };
    case 'riserPipe':
      return {
        title: t('materials.riserPipe'),
        specification: appendRequiredRating(formatInnerDiameter(input.pipeDiameterMm, localizer)),
      };
    case 'pipe': {
      const pipe = formatPipeSpecification(input, localizer);
      // A typed bore has no rating of its own.
      const needsRating = input.pipeSizeId === null && !result.warnings.includes('riserOverpressure');
      return { title: t('materials.pipe'), specification: needsRating ? appendRequiredRating(pipe) : pipe };
    }
    case 'cable':
      return { title: formatCableTitle(project, localizer) };
    case 'tank':
      return { title: t('materials.tank', { volume: formatTankVolume(input, plan, localizer) ?? '' }) };
    default:
      return { title: t(`materials.${id}`) };
  }
}
