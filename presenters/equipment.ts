import type { Localizer } from '@/i18n/localizer';
import type { ProjectInput } from '@/types/project';

/** A list of the parts that the user set. Empty when all are automatic. */
export function formatEquipmentOverrides(
  { equipment, outletType }: Pick<ProjectInput, 'equipment' | 'outletType'>,
  { t, formatList, formatQuantity }: Localizer,
): string {
  const { pumpFlowM3h, pumpClass, panelCount, tiltDeg, tankVolumeM3 } = equipment;
  const phrases: string[] = [];
  if (pumpFlowM3h !== null)
    phrases.push(t('equipment.overrides.pump', { flow: formatQuantity(pumpFlowM3h, 'flow') }));
  else if (pumpClass !== null) phrases.push(t(`pumpClasses.${pumpClass}.caption`));
  if (panelCount !== null) phrases.push(t('plan.panelCount', { count: panelCount }));
  if (tiltDeg !== null)
    phrases.push(t('equipment.overrides.tilt', { tilt: formatQuantity(tiltDeg, 'angle') }));
  if (tankVolumeM3 !== null && outletType === 'tank') {
    phrases.push(t('equipment.overrides.tank', { volume: formatQuantity(tankVolumeM3, 'volume') }));
  }
  return formatList(phrases);
}
