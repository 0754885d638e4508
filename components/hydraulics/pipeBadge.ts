import type { BadgeProps } from '@/components/ui/Badge';
import type { PipeAssessment } from '@/domain/hydraulics/pipeAdvice';
import type { Translate } from '@/i18n/translate';
import type { PipeStatus } from '@/types/pipe';

const TONES: Record<PipeStatus, BadgeProps['tone']> = {
  overpressure: 'error',
  riserOverpressure: 'warning',
  highVelocity: 'warning',
  highFriction: 'warning',
  lowSurgeMargin: 'warning',
  unknownRating: 'warning',
  lowVelocity: 'neutral',
  suitable: 'success',
};

export function buildPipeBadge(
  { pipeStatus }: PipeAssessment,
  isRecommended: boolean,
  t: Translate,
): BadgeProps {
  if (isRecommended) return { label: t('common.recommended'), tone: 'accent' };
  return { label: t(`pipeStatuses.${pipeStatus}`), tone: TONES[pipeStatus] };
}
