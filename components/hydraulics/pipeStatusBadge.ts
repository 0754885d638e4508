import type { BadgeProps } from '@/components/ui/Badge';
import type { Translate } from '@/i18n/translate';
import type { PipeStatus } from '@/types/pipe';

const TONES: Record<PipeStatus, BadgeProps['tone']> = {
  overpressure: 'error',
  highVelocity: 'warning',
  highFriction: 'warning',
  lowSurgeMargin: 'warning',
  unknownRating: 'warning',
  lowVelocity: 'neutral',
  suitable: 'success',
};

export function buildPipeStatusBadge(pipeStatus: PipeStatus, t: Translate): BadgeProps {
  return { label: t(`pipeStatuses.${pipeStatus}`), tone: TONES[pipeStatus] };
}
