import * as fc from 'fast-check';
import { NUMBER_FIELDS } from '@/constants/numberFields';
import { UNITS, type QuantityKind } from '@/constants/units';
import { ALL_LOCALE_SETTINGS, buildLocalizer } from '@/test/i18n/buildLocalizer';
import type { Range } from '@/types/numberField';
import type { InputFormat } from '@/types/settings';
import { formatInputValue, listInputUnits, parseQuantity } from '@/utils/quantities';
import { METRIC_COMMA, METRIC_POINT, US_POINT } from './inputFormats';

fc.configureGlobal({ seed: 20_260_314, numRuns: 200 });

/** Half a unit in the fourth significant digit. */
const MAX_RELATIVE_ERROR = 5e-4;
const STEPS_PER_UNIT = 1_000_000;

function buildValueArbitrary(kind: QuantityKind, { min, max, isMinExclusive }: Range): fc.Arbitrary<number> {
  if (kind === 'count') return fc.integer({ min, max });
  return fc
    .integer({ min: isMinExclusive ? 1 : min * STEPS_PER_UNIT, max: max * STEPS_PER_UNIT })
    .map((stepCount) => stepCount / STEPS_PER_UNIT);
}

function parseText(text: string, kind: QuantityKind, { unitSystem, decimalSeparator }: InputFormat) {
  return parseQuantity(text, UNITS[kind][unitSystem], decimalSeparator);
}

function formatValue(value: number, kind: QuantityKind, { unitSystem, decimalSeparator }: InputFormat) {
  return formatInputValue(value, UNITS[kind][unitSystem], decimalSeparator);
}

describe('parseQuantity', () => {
  it.each([
    ['dailyVolume', 'metric', [60, 0.06]],
    ['volume', 'metric', [60, 0.06]],
    ['area', 'metric', [60, 0.006]],
    ['flow', 'metric', [60, 0.06, 3.6, 216]],
    ['flow', 'us', [13.6274824224, 0.22712470704]],
  ] as const)('converts 60 in each input unit of %s (%s)', (kind, unitSystem, expectedValues) => {
    const results = listInputUnits(kind, unitSystem).map((unit) => parseQuantity('60', unit, '.'));

    expect(results).toEqual(expectedValues.map((value) => ({ value })));
  });

  it('returns a metric value unchanged', () => {
    expect(parseText('27,8', 'diameter', METRIC_COMMA)).toEqual({ value: 27.8 });
  });

  it('converts a percentage to a fraction without floating-point error', () => {
    expect(parseText('57.7', 'fraction', METRIC_POINT)).toEqual({ value: 0.577 });
  });

  it.each([
    ['235', 'length', 71.628],
    ['1.38', 'diameter', 35.052],
    ['2500', 'dailyVolume', 9.46352946],
    ['10', 'dailyVolumePerHead', 37.85411784],
    ['8', 'flow', 1.81699765632],
    ['10', 'area', 4.0468564224],
  ] as const)('converts %s US units of %s to %d', (text, kind, value) => {
    expect(parseText(text, kind, US_POINT)).toEqual({ value });
  });

  it('converts an outlet pressure in bar to metres of head', () => {
    expect(parseText('0.981', 'pressureHead', METRIC_POINT)).toEqual({ value: 10 });
  });

  it('reads the decimal separator in a count as grouping', () => {
    expect(parseText('1.500', 'count', METRIC_POINT)).toEqual({ value: 1500 });
  });

  it.each(['-4', '−4', '- 4'])('converts %j °F to −20 °C', (text) => {
    expect(parseText(text, 'temperature', US_POINT)).toEqual({ value: -20 });
  });

  it('returns the parse error', () => {
    expect(parseText('1.500', 'length', METRIC_COMMA)).toEqual({ error: 'ambiguous' });
  });
});

describe('formatInputValue', () => {
  it('omits grouping and trailing zeros', () => {
    expect(formatValue(1500, 'length', METRIC_COMMA)).toBe('1500');
  });

  it('uses decimalSeparator', () => {
    expect(formatValue(27.8, 'diameter', METRIC_COMMA)).toBe('27,8');
  });

  it('shows an efficiency as a percentage', () => {
    expect(formatValue(0.57, 'fraction', METRIC_POINT)).toBe('57');
  });

  it('restores a value that was typed in US units', () => {
    expect(formatValue(71.628, 'length', US_POINT)).toBe('235');
  });

  it('keeps four significant digits of a small value', () => {
    // 0.3 L ÷ 3.785412 L/gal
    expect(formatValue(0.3, 'dailyVolumePerHead', US_POINT)).toBe('0.07925');
  });

  it('converts a temperature with its offset', () => {
    expect(formatValue(-20, 'temperature', US_POINT)).toBe('-4');
  });

  // A relative error has no meaning for a unit with an offset.
  it.each(Object.entries(NUMBER_FIELDS).filter(([, { kind }]) => kind !== 'temperature'))(
    'returns text for %s that parses back in every language and unit system',
    (_field, { kind, range }) => {
      const formats = ALL_LOCALE_SETTINGS.map((settings) => buildLocalizer(settings).inputFormat);

      fc.assert(
        fc.property(buildValueArbitrary(kind, range), (value) => {
          for (const format of formats) {
            const result = parseText(formatValue(value, kind, format), kind, format);

            const parsedValue = 'value' in result ? result.value : NaN;
            expect(Math.abs(parsedValue - value)).toBeLessThanOrEqual(Math.abs(value) * MAX_RELATIVE_ERROR);
          }
        }),
      );
    },
  );
});
