import { MAX_VELOCITY_MS } from '@/constants/limits';
import type { AlertSeverity } from '@/constants/theme';
import { computePressureBar } from '@/domain/hydraulics/pipeHydraulics';
import { recommendPipeSize } from '@/domain/hydraulics/pipeAdvice';
import { findPipeSize } from '@/domain/hydraulics/pipeCatalog';
import type { Localizer } from '@/i18n/localizer';
import type { PipeSize } from '@/types/pipe';
import type { Project } from '@/types/project';
import type { WarningCode } from '@/types/sizingResult';

const SEVERITIES: Record<WarningCode, AlertSeverity> = {
  outsidePreliminaryRange: 'error',
  pipeOverpressure: 'error',
  exceedsWellYield: 'warning',
  highVelocity: 'warning',
  highFriction: 'warning',
  lowVelocity: 'info',
};

const PIPE_WARNING_CODES: WarningCode[] = ['pipeOverpressure', 'highVelocity', 'highFriction'];

export type WarningDescription = {
  code: WarningCode;
  severity: AlertSeverity;
  title: string;
  message: string;
  /** Set on the first pipe warning only. */
  recommendedSize: PipeSize | null;
};

function buildMessage(
  code: WarningCode,
  { input, result }: Project,
  { t, formatQuantity }: Localizer,
): string {
  const flow = formatQuantity(result.flowM3h, 'flow');
  const velocity = formatQuantity(result.velocityMs, 'velocity');

  switch (code) {
    case 'outsidePreliminaryRange':
      return t('warnings.outsidePreliminaryRange.message', {
        flow,
        head: formatQuantity(result.tdhM, 'head'),
      });
    case 'pipeOverpressure': {
      const pressure = formatQuantity(computePressureBar(result.tdhM), 'workingPressure');
      const ratingBar = findPipeSize(input.pipeSizeId)?.ratingBar;
      return ratingBar
        ? t('warnings.pipeOverpressure.message', { pressure, rating: formatQuantity(ratingBar, 'pressure') })
        : t('warnings.pipeOverpressure.unratedMessage', { pressure });
    }
    case 'exceedsWellYield':
      return t('warnings.exceedsWellYield.message', {
        flow,
        wellYield: formatQuantity(input.wellYieldM3h ?? 0, 'flow'),
      });
    case 'highVelocity':
      return t('warnings.highVelocity.message', {
        velocity,
        limit: formatQuantity(MAX_VELOCITY_MS, 'velocity'),
      });
    case 'highFriction':
      return t('warnings.highFriction.message', {
        loss: formatQuantity(result.frictionM + result.minorLossM, 'head'),
      });
    case 'lowVelocity':
      return t('warnings.lowVelocity.message', { velocity });
  }
}

export function describeWarnings(project: Project, localizer: Localizer): WarningDescription[] {
  const { input, result } = project;
  const firstPipeWarning = result.warnings.find((code) => PIPE_WARNING_CODES.includes(code));

  return result.warnings.map((code) => {
    const warning = {
      code,
      severity: SEVERITIES[code],
      title: localizer.t(`warnings.${code}.title`),
      message: buildMessage(code, project, localizer),
      recommendedSize: null,
    };
    if (code !== firstPipeWarning) return warning;

    const recommendedSize = recommendPipeSize({ ...input, flowM3h: result.flowM3h });
    if (recommendedSize) return { ...warning, recommendedSize };
    return { ...warning, message: `${warning.message} ${localizer.t('pipes.noRecommendation')}` };
  });
}
