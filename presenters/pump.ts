import { GRAVITY_FEED_HEIGHT_M } from '@/constants/irrigation';
import { MAX_SUCTION_LIFT_M } from '@/constants/limits';
import { getFlowSource } from '@/domain/hydraulics/designFlow';
import { findHighestPressureMethod } from '@/domain/hydraulics/outlet';
import { isOutsideRange } from '@/domain/warnings';
import type { Localizer } from '@/i18n/localizer';
import type { EmitterMethod } from '@/types/demand';
import type { SizedSystem } from '@/types/project';
import type { SizingResult } from '@/types/sizingResult';

/** The smallest solar pumps on sale draw about this much. */
const SMALLEST_PUMP_KW = 0.05;

export function formatDutyPoint({ flowM3h, tdhM }: SizingResult, { t, formatQuantity }: Localizer): string {
  return t('pump.dutyPoint', { flow: formatQuantity(flowM3h, 'flow'), head: formatQuantity(tdhM, 'head') });
}

/** Sentences on the origin of the pump's flow and head, its size and its position. */
export function describePumpNotes(
  { input, result }: SizedSystem,
  { t, formatQuantity }: Localizer,
): string[] {
  if (isOutsideRange(result)) return [];

  const notes: string[] = [];
  const flowSource = getFlowSource(input, result);
  if (input.outletHeadM > 0)
    notes.push(t('pump.pressureNote', { pressure: formatQuantity(input.outletHeadM, 'pressureHead') }));
  if (flowSource === 'wellYield') notes.push(t('pump.wellYieldNote'));
  if (flowSource === 'equipment') notes.push(t('pump.ownNote'));
  else if (result.pumpKw < SMALLEST_PUMP_KW && !result.warnings.includes('lowHead'))
    notes.push(t('pump.smallestNote'));

  if (result.pumpClass === 'surfaceCentrifugal') {
    notes.push(t('pump.suctionNote', { height: formatQuantity(MAX_SUCTION_LIFT_M, 'length') }));
  } else if (input.sourceType === 'surface') {
    notes.push(t('pump.submergedNote'));
  }
  return notes;
}

/** The emitter method of a system that fills a tank for a drip or sprinkler crop, otherwise null. */
export function findGravityFedMethod({ input, result }: SizedSystem): EmitterMethod | null {
  return input.outletType === 'tank' && !isOutsideRange(result)
    ? findHighestPressureMethod(input.demands)
    : null;
}

export function describeGravityFeed(method: EmitterMethod, { t, formatQuantity }: Localizer): string {
  return t(`outlet.${method}.gravityFeed`, {
    height: formatQuantity(GRAVITY_FEED_HEIGHT_M[method], 'wholeLength'),
  });
}
