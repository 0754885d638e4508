import { colors } from '@/constants/theme';
import { buildSvg, buildSvgText, fitFontSize, type SvgMedium } from './svg';

export const SCHEMATIC_SIZE = { width: 326, height: 216 };

type Annotation = { value: string; caption: string };

export type Schematic = {
  layout: 'borehole' | 'surfacePump' | 'submergedInPond';
  /** At the foot of the static head's dimension line. */
  measurement?: Annotation;
  panels?: Annotation;
  pump?: Annotation;
  tankLabel?: string;
  /** The part that `measurement` describes, drawn in the accent colour while its field has focus. */
  highlight?: 'staticHead' | 'pipe';
};

type Palette = Record<
  'ground' | 'cavity' | 'line' | 'strongLine' | 'caption' | 'cable' | 'panelFrame',
  string
>;

const PALETTES: Record<SvgMedium, Palette> = {
  screen: {
    ground: colors.surfaceRaised,
    cavity: colors.surface,
    line: colors.textMuted,
    strongLine: colors.text,
    caption: colors.textSecondary,
    cable: colors.accent,
    panelFrame: colors.accent,
  },
  print: {
    ground: colors.cardField,
    cavity: colors.card,
    line: colors.cardTextSecondary,
    strongLine: colors.cardText,
    caption: colors.cardTextSecondary,
    cable: colors.cardTextSecondary,
    panelFrame: colors.cardText,
  },
};

const POND = {
  cavity: 'M14 118q14 52 62 52t62-52',
  water: 'M20 132q17 37 56 37t56-37z',
  waterLevel: { x: 138, y: 132 },
};

/** The paths and positions that depend on where the water and the pump are. */
const LAYOUTS = {
  borehole: {
    cavity: 'M153 114V206H179V114',
    water: 'M154 164h24v41h-24z',
    waterLevel: { x: 183, y: 164 },
    cable: 'M72 108H158V174',
    pipe: 'M166 176V26H246V38',
    pump: 'x="160" y="173" width="12" height="27"',
  },
  surfacePump: {
    ...POND,
    cable: 'M112 86H156V101',
    pipe: 'M100 152V110H152M166 102V26H246V38',
    pump: 'x="150" y="101" width="34" height="16"',
  },
  submergedInPond: {
    ...POND,
    cable: 'M72 108H88V146',
    pipe: 'M90 152H100V110H166V26H246V38',
    pump: 'x="64" y="146" width="28" height="12"',
  },
};

function drawSun(): string {
  const rays = Array.from(
    { length: 12 },
    (_, index) => `<path d="M30 9v4.5" transform="rotate(${index * 30} 30 30)"/>`,
  );
  return `<circle cx="30" cy="30" r="11.5" fill="${colors.accent}"/>
    <g stroke="${colors.accent}" stroke-width="2.5" stroke-linecap="round">${rays.join('')}</g>`;
}

function drawGround({ layout }: Schematic, palette: Palette): string {
  return `<path d="M0 118H326V206a10 10 0 0 1-10 10H10a10 10 0 0 1-10-10z" fill="${palette.ground}"/>
    <path d="${LAYOUTS[layout].cavity}" fill="${palette.cavity}" stroke="${palette.line}" stroke-width="1.5"/>
    <path d="${layout === 'borehole' ? 'M0 118H153M179 118H326' : 'M0 118H326'}" stroke="${palette.line}" stroke-width="1.5"/>
    <path d="${LAYOUTS[layout].water}" fill="${colors.water}"/>`;
}

function drawArray({ layout }: Schematic, palette: Palette): string {
  return `<path d="${LAYOUTS[layout].cable}" fill="none" stroke="${palette.cable}" stroke-width="1.5" stroke-dasharray="3 4"/>
    <path d="M70 96V118" stroke="${palette.strongLine}" stroke-width="3"/>
    <path d="M46 60H124L102 98H24z" fill="${colors.accent}" stroke="${palette.panelFrame}" stroke-width="1.5" stroke-linejoin="round"/>
    <path d="M65.5 60l-22 38M85 60l-22 38M104.5 60l-22 38M35 79H113" stroke="${colors.background}" stroke-width="1.5"/>`;
}

function drawPumpAndPipe({ layout, highlight }: Schematic, palette: Palette): string {
  const pipeColor = highlight === 'pipe' ? colors.accent : colors.waterMedium;
  return `<path d="${LAYOUTS[layout].pipe}" fill="none" stroke="${pipeColor}" stroke-width="4" stroke-linejoin="round" stroke-linecap="round"/>
    <rect ${LAYOUTS[layout].pump} rx="4" fill="${colors.card}" stroke="${palette.strongLine}"/>`;
}

function drawTank(palette: Palette): string {
  return `<path d="M222 88V118M270 88V118M222 90L270 116M270 90L222 116" stroke="${palette.line}" stroke-width="1.5"/>
    <path d="M215 56q8-5 15.5 0t15.5 0 15.5 0 15.5 0V81a6 6 0 0 1-6 6H221a6 6 0 0 1-6-6z" fill="${colors.water}"/>
    <rect x="214" y="40" width="64" height="48" rx="7" fill="none" stroke="${palette.strongLine}" stroke-width="2"/>`;
}

function drawDimensionLine({ layout, highlight }: Schematic, palette: Palette): string {
  const { x, y } = LAYOUTS[layout].waterLevel;
  const arrowColor = highlight === 'staticHead' ? colors.accent : palette.line;
  return `<path d="M254 26H306M${x} ${y}H306" stroke="${palette.line}" stroke-dasharray="2 4"/>
    <path d="M306 28V${y - 2}M302 34l4-6 4 6M302 ${y - 8}l4 6 4-6" fill="none" stroke="${arrowColor}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function drawLabels(
  { measurement, panels, pump, tankLabel, highlight }: Schematic,
  medium: SvgMedium,
): string {
  const palette = PALETTES[medium];

  function drawAnnotation(
    { value, caption }: Annotation,
    position: { x: number; y: number; anchor: 'start' | 'end' },
    color = palette.strongLine,
  ): string {
    return (
      buildSvgText({ ...position, text: value, fontSize: 14, color, isBold: true }, medium) +
      buildSvgText(
        { ...position, y: position.y + 15, text: caption, fontSize: 12, color: palette.caption },
        medium,
      )
    );
  }

  const labels: string[] = [];
  if (panels) labels.push(drawAnnotation(panels, { x: 62, y: 28, anchor: 'start' }));
  if (pump) labels.push(drawAnnotation(pump, { x: 143, y: 188, anchor: 'end' }));
  if (measurement) {
    labels.push(drawAnnotation(measurement, { x: 314, y: 188, anchor: 'end' }, highlight && colors.accent));
  }
  if (tankLabel) {
    const fontSize = fitFontSize({ characterCount: tankLabel.length, width: 58, maxFontSize: 13 });
    labels.push(
      buildSvgText(
        { text: tankLabel, x: 246, y: 77, anchor: 'middle', fontSize, color: colors.text, isBold: true },
        medium,
      ),
    );
  }
  return labels.join('');
}

export function buildSchematicSvg(schematic: Schematic, medium: SvgMedium): string {
  const palette = PALETTES[medium];
  return buildSvg(SCHEMATIC_SIZE, [
    drawSun(),
    drawGround(schematic, palette),
    drawArray(schematic, palette),
    drawPumpAndPipe(schematic, palette),
    drawTank(palette),
    schematic.measurement && schematic.highlight !== 'pipe' ? drawDimensionLine(schematic, palette) : '',
    drawLabels(schematic, medium),
  ]);
}
