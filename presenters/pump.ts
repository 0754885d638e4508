import { MAX_SUCTION_LIFT_M } from '@/constants/limits';
import type { Localizer } from '@/i18n/localizer';
import type { Project } from '@/types/project';
import type { SizingResult } from '@/types/sizingResult';

export function formatDutyPoint({ flowM3h, tdhM }: SizingResult, { t, formatQuantity }: Localizer): string {
  return t('pump.dutyPoint', { flow: formatQuantity(flowM3h, 'flow'), head: formatQuantity(tdhM, 'head') });
}

/** Sentences on where the pump goes and what its head leaves out. */
export function describePumpNotes({ input, result }: Project, { t, formatQuantity }: Localizer): string[] {
  if (result.pumpClass === 'outOfRange') return [];

  const notes: string[] = [];
  if (result.pumpClass === 'surfaceCentrifugal') {
    notes.push(t('pump.suctionNote', { height: formatQuantity(MAX_SUCTION_LIFT_M, 'length') }));
  } else if (input.sourceType === 'surface') {
    notes.push(t('pump.submergedNote'));
  }
  if (input.demandMethod === 'crop' && input.outletHeadM === 0) notes.push(t('pump.openTankNote'));
  return notes;
}
