import { UNITS } from '@/constants/units';
import { buildLocalizer, normalizeSpaces } from './buildLocalizer';

describe('formatDecimal', () => {
  it.each([
    ['en', ',', '2,260.5'],
    ['pt', '.', '2.260,5'],
    ['es', '.', '2\u00A0260.5'],
    ['es', ',', '2\u00A0260,5'],
  ] as const)('formats 2260.5 in %s on a device with "%s" as %s', (language, deviceSeparator, expected) => {
    expect(buildLocalizer({ language, deviceSeparator }).formatDecimal(2260.5, 1)).toBe(expected);
  });
});

describe('formatQuantity', () => {
  const { formatQuantity } = buildLocalizer();

  it('joins the number and the unit with a no-break space', () => {
    expect(formatQuantity(580, 'arrayPower')).toBe('580\u00A0Wp');
  });

  it.each([
    [55.5556, 'dailyVolume', '55.6 m³/day'],
    [6.6, 'volumeInLitres', '6,600 L'],
    [1.4072, 'flow', '1.41 m³/h'],
    [47.42, 'head', '47.4 m'],
    [120, 'length', '120 m'],
    [0.404, 'power', '0.40 kW'],
    [4870, 'arrayPowerInKwp', '4.87 kWp'],
    [0.45, 'fraction', '45%'],
    [0.8, 'ratio', '0.80'],
  ] as const)('formats %d of %s as %s', (value, kind, expected) => {
    expect(normalizeSpaces(formatQuantity(value, kind))).toBe(expected);
  });

  it.each([
    [0.06, 'dailyVolume', '0.060 m³/day'],
    [0.0003, 'dailyVolume', '0.0003 m³/day'],
    [0.0042, 'power', '0.0042 kW'],
    [0.005, 'area', '0.005 ha'],
  ] as const)('adds decimals so that %d of %s keeps its significant digits', (value, kind, expected) => {
    expect(normalizeSpaces(formatQuantity(value, kind))).toBe(expected);
  });

  it.each([
    [71.628, 'length', '235 ft'],
    [35.052, 'diameter', '1.38 in'],
    [9.46353, 'dailyVolume', '2,500 gal/day'],
    [1.817, 'flow', '8.0 gpm'],
    [1.5, 'velocity', '4.92 ft/s'],
    [1, 'area', '2.47 ac'],
    [10, 'pressure', '145 psi'],
    [5.08, 'evapotranspiration', '0.200 in/day'],
  ] as const)('converts %d of %s to %s', (value, kind, expected) => {
    expect(normalizeSpaces(buildLocalizer({ unitSystem: 'us' }).formatQuantity(value, kind))).toBe(expected);
  });

  it.each([
    ['es', '6.6 m³/día'],
    ['pt', '6,6 m³/dia'],
  ] as const)('translates the unit into %s', (language, expected) => {
    expect(normalizeSpaces(buildLocalizer({ language }).formatQuantity(6.6, 'dailyVolume'))).toBe(expected);
  });
});

describe('formatMonth', () => {
  it.each([
    ['en', ['January', 'December']],
    ['es', ['enero', 'diciembre']],
    ['pt', ['janeiro', 'dezembro']],
  ] as const)('names months 1 and 12 as inside a sentence in %s', (language, expected) => {
    expect([1, 12].map(buildLocalizer({ language }).formatMonth)).toEqual(expected);
  });
});

describe('formatMonthLabel', () => {
  it.each([
    [undefined, 'Março'],
    ['abbreviated', 'Mar'],
    ['narrow', 'M'],
  ] as const)('capitalizes the month at width %s', (width, expected) => {
    expect(buildLocalizer({ language: 'pt' }).formatMonthLabel(3, width)).toBe(expected);
  });
});

describe('formatDate', () => {
  it.each([
    ['en', /^4(th)? March 2026$/],
    ['es', /^4 de marzo de 2026$/],
    ['pt', /^4 de março de 2026$/],
  ] as const)('spells out the month of a long date in %s', (language, expected) => {
    expect(buildLocalizer({ language }).formatDate(new Date(2026, 2, 4), 'long')).toMatch(expected);
  });
});

describe('formatList', () => {
  it.each([
    [[], ''],
    [['May'], 'May'],
    [['May', 'June'], 'May and June'],
    [['May', 'June', 'July'], 'May, June and July'],
  ])('joins %j', (items, expected) => {
    expect(buildLocalizer().formatList(items)).toBe(expected);
  });
});

it('formatPlaceholder omits the group separator', () => {
  expect(buildLocalizer().formatPlaceholder(1.574, UNITS.motorPower.metric)).toBe('1574');
});
