import { colors } from '@/constants/theme';
import { buildSvg, buildSvgText, fitFontSize, type SvgMedium } from './svg';

export const SCHEMATIC_SIZE = { width: 326, height: 216 };

type Annotation = { value: string; caption: string };

export type Schematic = {
  layout: 'borehole' | 'surfacePump' | 'submergedInPond';
  outlet: 'raisedTank' | 'groundTank' | 'field';
  /** At the foot of the static head's dimension line. */
  measurement?: Annotation;
  panels?: Annotation;
  pump?: Annotation;
  /** The labels of a borehole's levels. `pumping` is null without drawdown. */
  depths?: { water: string; pumping: string | null; pump: string };
  tankLabel?: string | null;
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

/** The paths and positions that depend on the source and the pump. Each `pipe` ends at the foot of the riser. */
const LAYOUTS = {
  borehole: {
    cavity: 'M153 114V206H179V114',
    water: 'M154 164h24v41h-24z',
    waterLevel: { x: 183, y: 164 },
    cable: 'M72 108H158V174',
    pipe: 'M166 176',
    pump: 'x="160" y="173" width="12" height="27"',
  },
  surfacePump: {
    ...POND,
    cable: 'M112 86H156V101',
    pipe: 'M100 152V110H152M166 102',
    pump: 'x="150" y="101" width="34" height="16"',
  },
  submergedInPond: {
    ...POND,
    cable: 'M72 108H88V146',
    pipe: 'M90 152H100V110H166',
    pump: 'x="64" y="146" width="28" height="12"',
  },
};

/** The height of the pipe's horizontal run, and the path from the riser's top to the pipe's end. */
const OUTLETS = {
  raisedTank: { pipeY: 26, pipeEnd: 'H246V38', labelY: 77 },
  groundTank: { pipeY: 52, pipeEnd: 'H246V64', labelY: 107 },
  field: { pipeY: 88, pipeEnd: 'H292', labelY: 0 },
};

/** The level at rest, when the drawing also shows the pumping level. */
const STATIC_LEVEL_Y = 144;

function drawSun(): string {
  const rays = Array.from(
    { length: 12 },
    (_, index) => `<path d="M30 9v4.5" transform="rotate(${index * 30} 30 30)"/>`,
  );
  return `<circle cx="30" cy="30" r="11.5" fill="${colors.accent}"/>
    <g stroke="${colors.accent}" stroke-width="2.5" stroke-linecap="round">${rays.join('')}</g>`;
}

function drawGround({ layout, depths }: Schematic, palette: Palette): string {
  const drawdown = `<path d="M154 ${STATIC_LEVEL_Y}h24V164h-24z" fill="${colors.water}" opacity="0.35"/>`;
  return `<path d="M0 118H326V206a10 10 0 0 1-10 10H10a10 10 0 0 1-10-10z" fill="${palette.ground}"/>
    <path d="${LAYOUTS[layout].cavity}" fill="${palette.cavity}" stroke="${palette.line}" stroke-width="1.5"/>
    <path d="${layout === 'borehole' ? 'M0 118H153M179 118H326' : 'M0 118H326'}" stroke="${palette.line}" stroke-width="1.5"/>
    <path d="${LAYOUTS[layout].water}" fill="${colors.water}"/>${depths?.pumping ? drawdown : ''}`;
}

function drawArray({ layout }: Schematic, palette: Palette): string {
  return `<path d="${LAYOUTS[layout].cable}" fill="none" stroke="${palette.cable}" stroke-width="1.5" stroke-dasharray="3 4"/>
    <path d="M70 96V118" stroke="${palette.strongLine}" stroke-width="3"/>
    <path d="M46 60H124L102 98H24z" fill="${colors.accent}" stroke="${palette.panelFrame}" stroke-width="1.5" stroke-linejoin="round"/>
    <path d="M65.5 60l-22 38M85 60l-22 38M104.5 60l-22 38M35 79H113" stroke="${colors.background}" stroke-width="1.5"/>`;
}

function drawPumpAndPipe({ layout, outlet, highlight }: Schematic, palette: Palette): string {
  const pipeColor = highlight === 'pipe' ? colors.accent : colors.waterMedium;
  const { pipeY, pipeEnd } = OUTLETS[outlet];
  return `<path d="${LAYOUTS[layout].pipe}V${pipeY}${pipeEnd}" fill="none" stroke="${pipeColor}" stroke-width="4" stroke-linejoin="round" stroke-linecap="round"/>
    <rect ${LAYOUTS[layout].pump} rx="4" fill="${colors.card}" stroke="${palette.strongLine}"/>`;
}

function drawRaisedTank(palette: Palette): string {
  return `<path d="M222 88V118M270 88V118M222 90L270 116M270 90L222 116" stroke="${palette.line}" stroke-width="1.5"/>
    <path d="M215 56q8-5 15.5 0t15.5 0 15.5 0 15.5 0V81a6 6 0 0 1-6 6H221a6 6 0 0 1-6-6z" fill="${colors.water}"/>
    <rect x="214" y="40" width="64" height="48" rx="7" fill="none" stroke="${palette.strongLine}" stroke-width="2"/>`;
}

function drawGroundTank(palette: Palette): string {
  return `<path d="M204 84q10.5-5 21 0t21 0 21 0 21 0V117H204z" fill="${colors.water}"/>
    <path d="M203 118V73a7 7 0 0 1 7-7H282a7 7 0 0 1 7 7V118z" fill="none" stroke="${palette.strongLine}" stroke-width="2" stroke-linejoin="round"/>`;
}

function drawField(palette: Palette): string {
  const plants = [222, 250, 278].map(
    (x) => `<path d="M${x} 90V72q0-9 10-10 0 10-10 10m0 5q-9 0-9-9 9 0 9 9"/>`,
  );
  return `<path d="M186 119 206 93H326V119z" fill="${palette.ground}"/>
    <path d="M186 118 206 93H326" fill="none" stroke="${palette.line}" stroke-width="1.5"/>
    <g fill="${colors.plant}" stroke="${colors.plant}" stroke-width="2" stroke-linejoin="round">${plants.join('')}</g>
    <path d="M222 99v3m28-3v3m28-3v3" stroke="${colors.waterMedium}" stroke-width="4" stroke-linecap="round"/>`;
}

const DRAW_OUTLET = { raisedTank: drawRaisedTank, groundTank: drawGroundTank, field: drawField };

function getStaticLevel({ layout, depths }: Schematic): { x: number; y: number } {
  const { x, y } = LAYOUTS[layout].waterLevel;
  return { x, y: depths?.pumping ? STATIC_LEVEL_Y : y };
}

function drawDimensionLine(schematic: Schematic, palette: Palette): string {
  const { x, y } = getStaticLevel(schematic);
  const { pipeY } = OUTLETS[schematic.outlet];
  const arrowColor = schematic.highlight === 'staticHead' ? colors.accent : palette.line;
  return `<path d="M254 ${pipeY}H306M${x} ${y}H306" stroke="${palette.line}" stroke-dasharray="2 4"/>
    <path d="M306 ${pipeY + 2}V${y - 2}M302 ${pipeY + 8}l4-6 4 6M302 ${y - 8}l4 6 4-6" fill="none" stroke="${arrowColor}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function drawLabels(schematic: Schematic, medium: SvgMedium): string {
  const { outlet, measurement, panels, pump, depths, tankLabel, highlight } = schematic;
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
  if (depths) {
    const style = { fontSize: 12, color: palette.caption, x: 186, anchor: 'start' } as const;
    labels.push(buildSvgText({ ...style, text: depths.water, y: getStaticLevel(schematic).y - 5 }, medium));
    if (depths.pumping) labels.push(buildSvgText({ ...style, text: depths.pumping, y: 167 }, medium));
    labels.push(buildSvgText({ ...style, text: depths.pump, x: 143, y: 167, anchor: 'end' }, medium));
  }
  if (tankLabel) {
    const fontSize = fitFontSize({ characterCount: tankLabel.length, width: 58, maxFontSize: 13 });
    labels.push(
      buildSvgText(
        {
          text: tankLabel,
          x: 246,
          y: OUTLETS[outlet].labelY,
          anchor: 'middle',
          fontSize,
          color: colors.text,
          isBold: true,
        },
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
    DRAW_OUTLET[schematic.outlet](palette),
    drawPumpAndPipe(schematic, palette),
    schematic.measurement && schematic.highlight !== 'pipe' ? drawDimensionLine(schematic, palette) : '',
    drawLabels(schematic, medium),
  ]);
}
