import { headColors } from '@/constants/theme';
import { UNITS } from '@/constants/units';
import { roundPreservingSum } from '@/domain/math/rounding';
import type { Localizer } from '@/i18n/localizer';
import type { SizedSystem } from '@/types/project';
import type { Detail } from './detail';

export type HeadComponent = Detail & { color: string; headM: number };

/** The terms of the total dynamic head in m, rounded as displayed so that they add up to the displayed total. */
export function roundHeadTerms(
  { input, result }: SizedSystem,
  { inputFormat }: Localizer,
): Record<keyof typeof headColors, number> {
  const { factor, decimals } = UNITS.head[inputFormat.unitSystem];
  const stepsPerM = factor * 10 ** decimals;
  const termsM = [input.staticHeadM, input.drawdownM, input.outletHeadM, result.frictionM, result.minorLossM];
  const [staticHead, drawdown, outlet, friction, minorLoss] = roundPreservingSum(
    termsM.map((termM) => termM * stepsPerM),
  ).map((stepCount) => stepCount / stepsPerM);
  return { static: staticHead, drawdown, outlet, friction, minorLoss };
}

export function describeHeadComponents(system: SizedSystem, localizer: Localizer): HeadComponent[] {
  const { t, formatQuantity } = localizer;
  const termsM = roundHeadTerms(system, localizer);
  const percent = formatQuantity(system.input.minorLossPct, 'percent');

  return (['static', 'drawdown', 'outlet', 'friction', 'minorLoss'] as const)
    .filter((term) => term !== 'outlet' || system.input.outletHeadM > 0)
    .map((term) => ({
      label: t(`head.${term}`, { percent }),
      color: headColors[term],
      headM: termsM[term],
      value: formatQuantity(termsM[term], 'head'),
    }));
}
