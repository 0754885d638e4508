import { MONTHS } from '@/constants/months';
import { UNITS } from '@/constants/units';
import { listDeficitMonths, listDemandMonths } from '@/domain/plan/coverage';
import { roundUpToTwoSignificantDigits } from '@/domain/math/rounding';
import type { Localizer } from '@/i18n/localizer';
import type { Project, ProjectInput } from '@/types/project';
import type { InstallationPlan } from '@/types/sizingResult';
import { joinPhrases } from './detail';
import { formatPipeSpecification } from './pipe';

export type Instruction = { title: string; description: string };

export type Installation = Record<'panels' | 'orientation' | 'tank' | 'pipe', Instruction>;

type Coverage = { hasDeficit: boolean; phrase: string; sentence: string };

export function getFacing({ azimuthDeg }: InstallationPlan): 'north' | 'south' {
  return azimuthDeg === 0 ? 'north' : 'south';
}

/** Rounded up again in the shown unit, so that gallons are a round figure too. */
export function formatTankVolume(
  { tankVolumeM3 }: InstallationPlan,
  { inputFormat, formatQuantity }: Localizer,
): string {
  const { factor } = UNITS.volume[inputFormat.unitSystem];
  return formatQuantity(roundUpToTwoSignificantDigits(tankVolumeM3 * factor) / factor, 'volume');
}

export function describeCoverage(
  { result }: Project,
  plan: InstallationPlan,
  { t, formatList, formatMonth }: Localizer,
): Coverage {
  const deficitMonths = listDeficitMonths(plan);
  if (deficitMonths.length > 0) {
    return {
      hasDeficit: true,
      phrase: t('coverage.deficit.phrase', { count: deficitMonths.length }),
      sentence: t('coverage.deficit.sentence', { months: formatList(deficitMonths.map(formatMonth)) }),
    };
  }
  // The simulation assumes that the well keeps up with the pump.
  if (result.warnings.includes('exceedsWellYield')) {
    return { hasDeficit: true, phrase: t('coverage.well.phrase'), sentence: t('coverage.well.sentence') };
  }
  const period = listDemandMonths(plan).length === MONTHS.length ? 'year' : 'season';
  return {
    hasDeficit: false,
    phrase: t(`coverage.${period}.phrase`),
    sentence: t(`coverage.${period}.sentence`),
  };
}

/** The line under the array: how many panels to buy. */
export function describePanels(project: Project, plan: InstallationPlan, localizer: Localizer): Instruction {
  const { t, formatQuantity } = localizer;
  const addedCount = plan.panelCount - plan.minimumPanelCount;
  const { panelWp } = project.input;
  const coverage = describeCoverage(project, plan, localizer);
  return {
    title: t('plan.install', { count: plan.panelCount, power: formatQuantity(panelWp, 'panelPower') }),
    description: joinPhrases([
      formatQuantity(plan.panelCount * panelWp, 'arrayPower'),
      addedCount > 0 ? t('plan.addedPhrase', { count: addedCount }) : null,
      addedCount === 0 || coverage.hasDeficit ? coverage.phrase : null,
    ]),
  };
}

export function describeInstallation(
  input: ProjectInput,
  plan: InstallationPlan,
  localizer: Localizer,
): Installation {
  const { t, formatQuantity, formatMagnitude } = localizer;
  const addedCount = plan.panelCount - plan.minimumPanelCount;
  const totalPower = formatQuantity(plan.panelCount * input.panelWp, 'arrayPower');
  return {
    panels: {
      title: t('plan.total', { count: plan.panelCount, power: totalPower }),
      description: addedCount > 0 ? t('plan.addedReason', { count: addedCount }) : t('plan.noneAdded'),
    },
    orientation: {
      title: t(`plan.orientation.${getFacing(plan)}`, { tilt: plan.tiltDeg }),
      description: t('plan.shade'),
    },
    tank: {
      title: t('plan.tank', { volume: formatTankVolume(plan, localizer) }),
      description: t('plan.storage', {
        count: input.storageDays,
        days: formatMagnitude(input.storageDays, 'days'),
      }),
    },
    pipe: {
      title: t('plan.pipeRating', { pressure: formatQuantity(plan.pipePressureBar, 'workingPressure') }),
      description: t('plan.pipe', {
        length: formatQuantity(input.pipeLengthM, 'length'),
        pipe: formatPipeSpecification(input, localizer),
      }),
    },
  };
}
