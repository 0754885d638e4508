import { MAX_VELOCITY_MS } from '@/constants/limits';
import type { AlertSeverity } from '@/constants/theme';
import { recommendPipeSize } from '@/domain/hydraulics/pipeAdvice';
import { findPipeSize } from '@/domain/hydraulics/pipeCatalog';
import { computePipeHydraulics } from '@/domain/hydraulics/pipeHydraulics';
import { computeRiserLengthM } from '@/domain/hydraulics/wellGeometry';
import type { Localizer } from '@/i18n/localizer';
import type { PipeSize } from '@/types/pipe';
import type { SizedSystem } from '@/types/project';
import type { WarningCode } from '@/types/sizingResult';
import { roundHeadTerms } from './head';
import { describeMissingRecommendation } from './pipe';

export const WARNING_SEVERITIES: Record<WarningCode, AlertSeverity> = {
  outsidePreliminaryRange: 'error',
  pipeOverpressure: 'error',
  riserOverpressure: 'warning',
  pipeTooShort: 'warning',
  lowHead: 'warning',
  exceedsWellYield: 'warning',
  lowPsh: 'warning',
  highVelocity: 'warning',
  highFriction: 'warning',
  lowVelocity: 'info',
};

/** The warnings that another pipe size removes. */
const PIPE_WARNING_CODES: WarningCode[] = ['pipeOverpressure', 'highVelocity', 'highFriction'];

export type WarningDescription = {
  code: WarningCode;
  severity: AlertSeverity;
  title: string;
  message: string;
  /** Set on one warning at most. */
  recommendedSize: PipeSize | null;
};

function buildMessage(code: WarningCode, system: SizedSystem, localizer: Localizer): string {
  const { t, formatMonth, formatQuantity, formatComparedQuantities } = localizer;
  const { input, result } = system;
  const hydraulics = computePipeHydraulics({ ...input, flowM3h: result.flowM3h }, input.pipeDiameterMm);
  const pressure = formatQuantity(hydraulics.pressureBar, 'workingPressure');
  const key = `warnings.${code}.message` as const;

  switch (code) {
    case 'outsidePreliminaryRange':
      return t(key, {
        flow: formatQuantity(result.flowM3h, 'flow'),
        head: formatQuantity(result.tdhM, 'head'),
      });
    case 'pipeOverpressure': {
      const ratingBar = findPipeSize(input.pipeSizeId)?.ratingBar;
      if (!ratingBar) return t('warnings.pipeOverpressure.unratedMessage', { pressure });
      const rating = formatQuantity(ratingBar, 'pressure');
      if (rating !== pressure) return t(key, { pressure, rating });
      const [exactPressure, exactRating] = formatComparedQuantities(
        [hydraulics.pressureBar, ratingBar],
        'pressure',
      );
      return t(key, { pressure: exactPressure, rating: exactRating });
    }
    case 'riserOverpressure':
      return t(key, {
        length: formatQuantity(computeRiserLengthM(input), 'length'),
        pressure,
        wellheadPressure: formatQuantity(hydraulics.wellheadPressureBar, 'workingPressure'),
      });
    case 'pipeTooShort': {
      const [length, head] = formatComparedQuantities([input.pipeLengthM, input.staticHeadM], 'length');
      return t(key, { length, head });
    }
    case 'lowHead':
      return t(key, { lift: formatQuantity(hydraulics.nonFrictionHeadM, 'length') });
    case 'exceedsWellYield': {
      const [flow, wellYield] = formatComparedQuantities([result.flowM3h, input.wellYieldM3h ?? 0], 'flow');
      return t(key, { flow, wellYield });
    }
    case 'lowPsh':
      return t(key, { psh: formatQuantity(result.psh, 'sunHours'), month: formatMonth(result.usedMonth) });
    case 'highVelocity': {
      const [velocity, limit] = formatComparedQuantities([result.velocityMs, MAX_VELOCITY_MS], 'velocity');
      return t(key, { velocity, limit });
    }
    case 'highFriction': {
      const { friction, minorLoss } = roundHeadTerms(system, localizer);
      return t(key, { loss: formatQuantity(friction + minorLoss, 'head') });
    }
    case 'lowVelocity':
      return t(key, { velocity: formatQuantity(result.velocityMs, 'velocity') });
  }
}

/** For a pipe that was recommended for a larger flow. A pipe that the user selected may already be installed. */
function findNarrowerPipe({ input, result }: SizedSystem): PipeSize | null {
  const size = input.isPipeRecommended ? recommendPipeSize({ ...input, flowM3h: result.flowM3h }) : null;
  return size && size.innerDiameterMm < input.pipeDiameterMm ? size : null;
}

export function describeWarnings(system: SizedSystem, localizer: Localizer): WarningDescription[] {
  const { input, result } = system;
  const firstPipeWarning = result.warnings.find((code) => PIPE_WARNING_CODES.includes(code));

  return result.warnings.map((code) => {
    const warning = {
      code,
      severity: WARNING_SEVERITIES[code],
      title: localizer.t(`warnings.${code}.title`),
      message: buildMessage(code, system, localizer),
      recommendedSize: null,
    };
    if (code === 'lowVelocity' && !firstPipeWarning)
      return { ...warning, recommendedSize: findNarrowerPipe(system) };
    if (code !== firstPipeWarning) return warning;

    const duty = { ...input, flowM3h: result.flowM3h };
    const recommendedSize = recommendPipeSize(duty);
    if (recommendedSize) return { ...warning, recommendedSize };
    return { ...warning, message: `${warning.message} ${describeMissingRecommendation(duty, localizer)}` };
  });
}
