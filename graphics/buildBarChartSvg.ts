import { colors } from '@/constants/theme';
import { buildSvg, buildSvgText, fitFontSize, type SvgMedium } from './svg';

const VALUE_LABEL_HEIGHT = 18;
const AXIS_LABEL_HEIGHT = 20;
const BAR_WIDTH_FRACTION = 0.72;

export type ChartFrame = { width: number; height: number; medium: SvgMedium };

type Bar = {
  value: number;
  valueLabel: string;
  axisLabel: string;
  color: string;
  /** Adds an outline and bold labels, so that colour is not the only signal. */
  isEmphasized: boolean;
  /** A character drawn at the base of the bar. */
  marker?: string;
  /** Drawn as a dashed line across the bar's column, unless it is 0. */
  threshold?: number;
};

export function buildBarChartSvg(bars: Bar[], { width, height, medium }: ChartFrame): string {
  const columnWidth = width / bars.length;
  const barWidth = columnWidth * BAR_WIDTH_FRACTION;
  const baselineY = height - AXIS_LABEL_HEIGHT;
  const maxValue = Math.max(...bars.flatMap((bar) => [bar.value, bar.threshold ?? 0]));
  const characterCount = Math.max(...bars.map((bar) => bar.valueLabel.length));
  const valueFontSize = fitFontSize({ characterCount, width: columnWidth - 2, maxFontSize: 11.5 });

  function scaleToY(value: number): number {
    return baselineY - (value / maxValue) * (baselineY - VALUE_LABEL_HEIGHT);
  }

  function buildColumn({ threshold = 0, ...bar }: Bar, index: number): string {
    const x = (index + 0.5) * columnWidth;
    const topY = scaleToY(bar.value);
    const outline = bar.isEmphasized ? `stroke="${colors.cardText}" stroke-width="1.5"` : '';
    const color = bar.isEmphasized ? colors.cardText : colors.cardTextSecondary;
    const label = { x, color, anchor: 'middle', isBold: bar.isEmphasized } as const;
    const thresholdY = scaleToY(threshold);
    const isLabelCrossed = threshold > bar.value && topY - thresholdY < VALUE_LABEL_HEIGHT;
    const valueLabelY = (isLabelCrossed ? thresholdY : topY) - 5;

    const elements = [
      `<rect x="${x - barWidth / 2}" y="${topY}" width="${barWidth}" height="${baselineY - topY}" rx="4" fill="${bar.color}" ${outline}/>`,
      buildSvgText({ ...label, text: bar.valueLabel, y: valueLabelY, fontSize: valueFontSize }, medium),
      buildSvgText({ ...label, text: bar.axisLabel, y: height - 3, fontSize: 12 }, medium),
    ];
    if (bar.marker) {
      const marker = {
        text: bar.marker,
        y: baselineY - 5,
        fontSize: 14,
        color: colors.cardText,
        isBold: true,
      };
      elements.push(buildSvgText({ ...label, ...marker }, medium));
    }
    if (threshold > 0) {
      const dashPeriod = columnWidth / Math.round(columnWidth / 8);
      elements.push(
        `<path d="M${index * columnWidth} ${thresholdY}h${columnWidth}" stroke="${colors.cardText}" stroke-width="2" stroke-dasharray="${dashPeriod - 3} 3"/>`,
      );
    }
    return elements.join('');
  }

  return buildSvg({ width, height }, bars.map(buildColumn));
}
