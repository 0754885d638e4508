export type Axis = 'lat' | 'lon';

/** One coordinate. `sign` and `axis` are null when the text does not state them. */
export type Angle = {
  magnitudeDeg: number;
  sign: 1 | -1 | null;
  axis: Axis | null;
  /** 1 for degrees, 2 with minutes, 3 with seconds. */
  componentCount: number;
  hasDegreeSymbol: boolean;
};

const MINUTES_PER_DEGREE = 60;
/** O and L stand for oeste and leste. */
const HEMISPHERES: Record<string, Pick<Angle, 'sign' | 'axis'> | undefined> = {
  n: { axis: 'lat', sign: 1 },
  s: { axis: 'lat', sign: -1 },
  e: { axis: 'lon', sign: 1 },
  l: { axis: 'lon', sign: 1 },
  w: { axis: 'lon', sign: -1 },
  o: { axis: 'lon', sign: -1 },
};
const AXES: Record<string, Axis | undefined> = { lat: 'lat', lon: 'lon' };
const SIGNS: Record<string, 1 | -1 | undefined> = { '+': 1, '-': -1 };

const NUMBER = '(\\d{1,3}(?:[.,]\\d+)?)';
/** Groups: axis label, hemisphere, sign, degrees, minutes, seconds, hemisphere. */
const ANGLE_PATTERN = new RegExp(
  `^(?:(lat|lon) ?)?(?:([nselwo]) ?)?(?:([+-]) ?)?${NUMBER}` +
    `(?:(?:° ?| )${NUMBER}(?:(?:' ?| )${NUMBER}["']?|')?|°)?` +
    '(?: ?([nselwo]))?$',
);

/** Null when minutes or seconds reach 60, or follow a component with decimals. */
function computeMagnitudeDeg(componentTexts: string[]): number | null {
  const components = componentTexts.map((text) => Number(text.replace(',', '.')));
  if (componentTexts.slice(0, -1).some((text) => /[.,]/.test(text))) return null;
  if (components.slice(1).some((component) => component >= MINUTES_PER_DEGREE)) return null;
  return components.reduce((sum, component, index) => sum + component / MINUTES_PER_DEGREE ** index, 0);
}

/** Parses text from `normalizeCoordinateText`. Null when it is malformed or contradicts itself, as "-24.9 n" does. */
export function parseAngle(text: string): Angle | null {
  const match = ANGLE_PATTERN.exec(text);
  if (!match) return null;

  const [, label, leadingLetter, signText, degrees, minutes, seconds, trailingLetter] = match;
  if (leadingLetter && trailingLetter) return null;
  const hemisphere = HEMISPHERES[leadingLetter ?? trailingLetter];
  const sign = SIGNS[signText] ?? hemisphere?.sign ?? null;
  const axis = AXES[label] ?? hemisphere?.axis ?? null;
  if (hemisphere && (hemisphere.sign !== sign || hemisphere.axis !== axis)) return null;

  const componentTexts = [degrees, minutes, seconds].filter(Boolean);
  const magnitudeDeg = computeMagnitudeDeg(componentTexts);
  if (magnitudeDeg === null) return null;
  return {
    magnitudeDeg,
    sign,
    axis,
    componentCount: componentTexts.length,
    hasDegreeSymbol: text.includes('°'),
  };
}
