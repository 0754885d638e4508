import { UNITS } from '@/constants/units';
import { roundUpToTwoSignificantDigits } from '@/domain/math/rounding';
import { findSmallerPanelWp } from '@/domain/plan/smallerPanel';
import { computeStorageVolumeM3 } from '@/domain/plan/supplyStatus';
import type { Localizer } from '@/i18n/localizer';
import type { ProjectInput, SizedSystem } from '@/types/project';
import type { InstallationPlan } from '@/types/sizingResult';
import { formatPipeSpecification } from './pipe';

export type Instruction = {
  part: 'panels' | 'orientation' | 'tank' | 'pipe';
  title: string;
  description: string;
};

export function getFacing({ azimuthDeg }: InstallationPlan): 'north' | 'south' {
  return azimuthDeg === 0 ? 'north' : 'south';
}

/** Rounded up in the display unit, so that gallons also have two significant digits. */
export function roundUpVolumeM3(volumeM3: number, { inputFormat }: Localizer): number {
  const { factor } = UNITS.volume[inputFormat.unitSystem];
  return roundUpToTwoSignificantDigits(volumeM3 * factor) / factor;
}

export function formatRequiredVolume(volumeM3: number, localizer: Localizer): string {
  return localizer.formatQuantity(roundUpVolumeM3(volumeM3, localizer), 'volume');
}

/** The user's tank as entered, or the computed one rounded up. Null without a tank. */
export function formatTankVolume(
  { equipment }: ProjectInput,
  { tankVolumeM3 }: InstallationPlan,
  localizer: Localizer,
): string | null {
  if (tankVolumeM3 === null) return null;
  return equipment.tankVolumeM3 === null
    ? formatRequiredVolume(tankVolumeM3, localizer)
    : localizer.formatQuantity(tankVolumeM3, 'volume');
}

export function describeSmallerPanel(system: SizedSystem, { t, formatQuantity }: Localizer): string | null {
  const panelWp = findSmallerPanelWp(system);
  return panelWp === null ? null : t('plan.smallerPanel', { power: formatQuantity(panelWp, 'panelPower') });
}

/** The origin of the panel count. */
export function describePanelCount(
  system: SizedSystem,
  plan: InstallationPlan,
  localizer: Localizer,
): string {
  const { t, formatQuantity } = localizer;
  const addedCount = plan.panelCount - plan.minimumPanelCount;
  if (addedCount < 0)
    return t('plan.belowMinimum', { minimum: formatQuantity(plan.minimumPanelCount, 'count') });
  if (system.input.equipment.panelCount !== null) return t('plan.ownCount');
  if (addedCount > 0) return t('plan.addedReason', { count: addedCount });
  return describeSmallerPanel(system, localizer) ?? t('plan.noneAdded');
}

function describeTank(input: ProjectInput, plan: InstallationPlan, localizer: Localizer): Instruction[] {
  const { t, formatMagnitude } = localizer;
  const volume = formatTankVolume(input, plan, localizer);
  if (volume === null) return [];

  const ownVolumeM3 = input.equipment.tankVolumeM3;
  const dayCount =
    ownVolumeM3 === null
      ? input.storageDays
      : Number((ownVolumeM3 / computeStorageVolumeM3(plan, 1)).toPrecision(2));
  const description = t(ownVolumeM3 === null ? 'plan.storage' : 'plan.ownTank', {
    count: dayCount,
    days: formatMagnitude(dayCount, 'days'),
  });
  return [{ part: 'tank', title: t('plan.tank', { volume }), description }];
}

export function describeInstallation(
  system: SizedSystem,
  plan: InstallationPlan,
  localizer: Localizer,
): Instruction[] {
  const { t, formatMagnitude, formatQuantity } = localizer;
  const { input, result } = system;
  const ratingMessage = result.warnings.includes('riserOverpressure')
    ? 'plan.riserRating'
    : 'plan.pipeRating';
  return [
    {
      part: 'panels',
      title: t('plan.total', {
        count: plan.panelCount,
        power: formatQuantity(plan.panelCount * input.panelWp, 'arrayPower'),
      }),
      description: describePanelCount(system, plan, localizer),
    },
    {
      part: 'orientation',
      title: t(`plan.orientation.${getFacing(plan)}`, { tilt: formatMagnitude(plan.tiltDeg, 'angle') }),
      description: t('plan.shade'),
    },
    ...describeTank(input, plan, localizer),
    {
      part: 'pipe',
      title: t(ratingMessage, { pressure: formatQuantity(plan.pipePressureBar, 'workingPressure') }),
      description: t('plan.pipe', {
        length: formatQuantity(input.pipeLengthM, 'length'),
        pipe: formatPipeSpecification(input, localizer),
      }),
    },
  ];
}
