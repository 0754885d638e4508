import { headColors } from '@/constants/theme';
import type { Localizer } from '@/i18n/localizer';
import type { Project } from '@/types/project';
import type { Detail } from './detail';

export type HeadComponent = Detail & { color: string; headM: number };

/** The terms that add up to the total dynamic head. */
export function describeHeadComponents(
  { input, result }: Project,
  { t, formatQuantity }: Localizer,
): HeadComponent[] {
  const outlet = { label: t('head.outlet'), color: headColors.outlet, headM: input.outletHeadM };
  const minorLossLabel = t('head.minorLoss', { percent: formatQuantity(input.minorLossPct, 'percent') });
  const components = [
    { label: t('head.static'), color: headColors.static, headM: input.staticHeadM },
    { label: t('head.drawdown'), color: headColors.drawdown, headM: input.drawdownM },
    ...(outlet.headM > 0 ? [outlet] : []),
    { label: t('head.friction'), color: headColors.friction, headM: result.frictionM },
    { label: minorLossLabel, color: headColors.minorLoss, headM: result.minorLossM },
  ];
  return components.map((component) => ({ ...component, value: formatQuantity(component.headM, 'head') }));
}
