import { MONTHS } from '@/constants/months';
import { colors } from '@/constants/theme';
import { UNITS, type QuantityKind } from '@/constants/units';
import { listDeficitMonths } from '@/domain/plan/supplyStatus';
import { findLowestSunMonth } from '@/domain/demand/designMonth';
import type { Localizer } from '@/i18n/localizer';
import type { Region } from '@/types/region';
import type { InstallationPlan } from '@/types/sizingResult';
import { buildBarChartSvg, type ChartFrame } from './buildBarChartSvg';
import { buildSvg } from './svg';

const SWATCH_SIZE = { width: 16, height: 16 };
const THRESHOLD_SWATCH_SVG = buildSvg(SWATCH_SIZE, [
  `<path d="M0 8h6m3 0h6" stroke="${colors.cardText}" stroke-width="2"/>`,
]);

export type Chart = {
  svg: string;
  subtitle: string;
  legend: { swatchSvg: string; label: string }[];
  /** Every month's value, for screen readers. */
  summary: string;
};

function buildSwatchSvg(color: string, outlineColor = color): string {
  return buildSvg(SWATCH_SIZE, [
    `<rect x="3" y="2.5" width="11" height="11" rx="3" fill="${color}" stroke="${outlineColor}" stroke-width="1.2"/>`,
  ]);
}

function summarizeMonths(
  values: number[],
  kind: QuantityKind,
  { formatMonth, formatQuantity }: Localizer,
): string {
  return MONTHS.map((month) => `${formatMonth(month)} ${formatQuantity(values[month - 1], kind)}`).join('; ');
}

export function buildSunChart(
  { region, fixedMonth }: { region: Region; fixedMonth: number | null },
  frame: ChartFrame,
  localizer: Localizer,
): Chart {
  const { t, formatDecimal, formatMonth, formatMonthLabel } = localizer;
  const lowestMonth = findLowestSunMonth(region);

  function selectColor(month: number): string {
    if (month === lowestMonth) return colors.accent;
    return month === fixedMonth ? colors.cardText : colors.chartBar;
  }

  const bars = MONTHS.map((month) => ({
    value: region.psh[month - 1],
    valueLabel: formatDecimal(region.psh[month - 1], 1),
    axisLabel: formatMonthLabel(month, 'narrow'),
    color: selectColor(month),
    isEmphasized: month === lowestMonth || month === fixedMonth,
  }));

  const legend: Chart['legend'] = [];
  if (fixedMonth !== null) {
    const label = t('designMonth.title', { month: formatMonth(fixedMonth) });
    legend.push({ swatchSvg: buildSwatchSvg(selectColor(fixedMonth), colors.cardText), label });
  }

  return {
    svg: buildBarChartSvg(bars, frame),
    subtitle: t('site.chartSubtitle'),
    legend,
    summary: summarizeMonths(region.psh, 'sunHours', localizer),
  };
}

/** A value label is limited to three digits. */
function countLabelDecimals(maxLabelValue: number): number {
  if (maxLabelValue >= 100) return 0;
  return maxLabelValue >= 1 ? 1 : 2;
}

export function buildSupplyChart(
  { plan, designMonth }: { plan: InstallationPlan; designMonth: number },
  frame: ChartFrame,
  localizer: Localizer,
): Chart {
  const { t, inputFormat, formatDecimal, formatMonthLabel, formatUnit } = localizer;
  const deficitMonths = listDeficitMonths(plan);
  const maxSupplyM3 = Math.max(...plan.monthlySupplyM3Day);
  const kind = maxSupplyM3 < 1 ? 'volumeInLitres' : 'volume';
  const { factor } = UNITS[kind][inputFormat.unitSystem];
  const isInThousands = maxSupplyM3 * factor >= 1000;
  const labelFactor = isInThousands ? factor / 1000 : factor;
  const labelDecimals = countLabelDecimals(maxSupplyM3 * labelFactor);

  function selectColor(month: number): string {
    if (deficitMonths.includes(month)) return colors.chartDeficit;
    return month === designMonth ? colors.accent : colors.waterLight;
  }

  const bars = MONTHS.map((month) => ({
    value: plan.monthlySupplyM3Day[month - 1],
    valueLabel: formatDecimal(plan.monthlySupplyM3Day[month - 1] * labelFactor, labelDecimals),
    axisLabel: formatMonthLabel(month, 'narrow'),
    color: selectColor(month),
    isEmphasized: month === designMonth,
    marker: deficitMonths.includes(month) ? '!' : undefined,
    threshold: plan.monthlyDemandM3Day[month - 1],
  }));

  const legend = [
    { swatchSvg: buildSwatchSvg(colors.waterLight), label: t('supply.pumped') },
    { swatchSvg: THRESHOLD_SWATCH_SVG, label: t('supply.needed') },
    { swatchSvg: buildSwatchSvg(selectColor(designMonth), colors.cardText), label: t('designMonth.label') },
  ];
  if (deficitMonths.length > 0)
    legend.push({ swatchSvg: buildSwatchSvg(colors.chartDeficit), label: t('supply.deficit') });

  const unit = isInThousands ? t('supply.thousands', { unit: formatUnit(kind) }) : formatUnit(kind);
  return {
    svg: buildBarChartSvg(bars, frame),
    subtitle: t('supply.subtitle', { unit, count: plan.panelCount }),
    legend,
    summary: summarizeMonths(plan.monthlySupplyM3Day, 'dailyVolume', localizer),
  };
}
