import { colors } from '@/constants/theme';
import type { StringLayout } from '@/domain/wiring/strings';
import { buildSvg, buildSvgText, fitFontSize, type SvgMedium } from './svg';

const WIDTH = 326;
const MARGIN = 2;
const PANEL = { maxWidth: 56, height: 30, columnGap: 10, rowGap: 10 };
/** The panels fill the width up to `ARRAY_END_X`, and the strings join at `BUS_X`. */
const ARRAY_END_X = 184;
const BUS_X = 196;
const CONTROLLER = { x: 208, width: 84, height: 32 };
const PUMP = { x: 306, width: 18, height: 34 };
/** Beyond these, an ellipsis replaces the middle panels or strings. */
const MAX_COLUMN_COUNT = 4;
const MAX_ROW_COUNT = 4;
const WIRE = `stroke="${colors.cardText}" stroke-width="1.6" fill="none"`;

export type StringDrawing = { svg: string; width: number; height: number };

type Slot = 'item' | 'ellipsis';

function listSlots(count: number, maxCount: number): Slot[] {
  return Array.from({ length: Math.min(count, maxCount) }, (_, index) =>
    count > maxCount && index === maxCount - 2 ? 'ellipsis' : 'item',
  );
}

function drawPanel({ x, centerY, width }: { x: number; centerY: number; width: number }): string {
  const y = centerY - PANEL.height / 2;
  const cellLines = `M${x} ${centerY}h${width}M${x + width / 3} ${y}v${PANEL.height}M${x + (2 * width) / 3} ${y}v${PANEL.height}`;
  return (
    `<rect x="${x}" y="${y}" width="${width}" height="${PANEL.height}" rx="4" fill="${colors.accent}" stroke="${colors.cardText}" stroke-width="1.2"/>` +
    `<path d="${cellLines}" stroke="${colors.cardText}" stroke-width="0.6"/>`
  );
}

function drawEllipsis(centerX: number, centerY: number): string {
  const dots = [-7, 0, 7].map(
    (offset) => `<circle cx="${centerX + offset}" cy="${centerY}" r="2" fill="${colors.cardText}"/>`,
  );
  return `<path d="M${centerX - 15} ${centerY}h30" stroke="${colors.card}" stroke-width="6"/>${dots.join('')}`;
}

function drawString(seriesCount: number, centerY: number): string {
  const slots = listSlots(seriesCount, MAX_COLUMN_COUNT);
  const pitch = Math.min(
    PANEL.maxWidth + PANEL.columnGap,
    (ARRAY_END_X - MARGIN + PANEL.columnGap) / slots.length,
  );
  const width = pitch - PANEL.columnGap;
  const panels = slots.map((slot, index) => {
    const x = MARGIN + index * pitch;
    return slot === 'item' ? drawPanel({ x, centerY, width }) : drawEllipsis(x + width / 2, centerY);
  });
  return `<path d="M${MARGIN} ${centerY}H${BUS_X}" ${WIRE}/>${panels.join('')}`;
}

function drawDevice({ x, width, height }: typeof PUMP, centerY: number, color: string): string {
  return `<rect x="${x}" y="${centerY - height / 2}" width="${width}" height="${height}" rx="6" fill="${color}"/>`;
}

/** Parallel strings of panels, the controller and the pump, for a white background. */
export function buildStringSvg(
  { seriesCount, parallelCount }: Pick<StringLayout, 'seriesCount' | 'parallelCount'>,
  controllerLabel: string,
  medium: SvgMedium,
): StringDrawing {
  const rows = listSlots(parallelCount, MAX_ROW_COUNT);
  const rowYs = rows.map((_, index) => MARGIN + PANEL.height / 2 + index * (PANEL.height + PANEL.rowGap));
  const size = { width: WIDTH, height: rowYs[0] + rowYs[rowYs.length - 1] };
  const centerY = size.height / 2;
  const label = {
    text: controllerLabel,
    x: CONTROLLER.x + CONTROLLER.width / 2,
    y: centerY + 4,
    fontSize: fitFontSize({
      characterCount: controllerLabel.length,
      width: CONTROLLER.width - 8,
      maxFontSize: 12,
    }),
  };

  const svg = buildSvg(size, [
    ...rows.map((slot, index) =>
      slot === 'item'
        ? drawString(seriesCount, rowYs[index])
        : drawEllipsis(PANEL.maxWidth / 2, rowYs[index]),
    ),
    `<path d="M${BUS_X} ${rowYs[0]}V${rowYs[rowYs.length - 1]}M${BUS_X} ${centerY}H${PUMP.x}" stroke-linecap="square" ${WIRE}/>`,
    drawDevice(CONTROLLER, centerY, colors.surface),
    drawDevice(PUMP, centerY, colors.water),
    buildSvgText({ ...label, color: colors.text, anchor: 'middle', isBold: true }, medium),
  ]);
  return { svg, ...size };
}
