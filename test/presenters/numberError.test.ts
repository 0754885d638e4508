import type { NumberFieldName } from '@/constants/numberFields';
import { describeNumberError, listCorrections } from '@/presenters/numberError';
import { buildEntry } from '@/test/draft/buildDraft';
import { buildLocalizer, normalizeSpaces } from '@/test/i18n/buildLocalizer';
import type { NumberEntry } from '@/types/numberField';

function describeError(entry: NumberEntry, field: NumberFieldName, localizer = buildLocalizer()) {
  return normalizeSpaces(describeNumberError(entry, field, localizer) ?? '');
}

describe('describeNumberError', () => {
  it.each<[NumberFieldName, NumberEntry, string]>([
    ['staticHeadM', buildEntry('301'), 'Enter a value from 0 to 300 m.'],
    ['staticHeadM', buildEntry('12 m'), 'Type only the number. Enter a value from 0 to 300 m.'],
    ['staticHeadM', buildEntry(`0.${'1'.repeat(2000)}`), 'Enter a value from 0 to 300 m.'],
    ['derate', buildEntry('1.2'), 'Enter a value from 0.50 to 1.00.'],
    ['efficiency', buildEntry('0.45'), 'Enter a value from 15 to 80%.'],
    ['headCount', buildEntry('2.5'), 'Enter a whole number from 1 to 100000.'],
    ['directVolumeM3', buildEntry('0', 'm3PerDay'), 'Enter a value above 0, up to 2000 m³/day.'],
    ['directVolumeM3', buildEntry('0', 'litresPerDay'), 'Enter a value above 0, up to 2000000 L/day.'],
    ['pipeLengthM', buildEntry('1,500'), 'This could be read two ways. Type 1500 or 1.5.'],
    ['wellYieldM3h', buildEntry('1000'), 'Choose the unit of this figure.'],
    ['wellYieldM3h', buildEntry(''), ''],
    [
      'pipeDiameterMm',
      buildEntry('1'),
      'Enter a value from 10 to 500 mm. For a size such as 1 inch, use “Standard pipe sizes”.',
    ],
  ])('describes case %# of %s', (field, entry, expected) => {
    expect(describeError(entry, field)).toBe(expected);
  });

  it('rounds converted limits inward', () => {
    // 1 m is 3.28 ft and 5,000 m is 16,404.199 ft.
    expect(describeError(buildEntry('0'), 'pipeLengthM', buildLocalizer({ unitSystem: 'us' }))).toBe(
      'Enter a value from 3.3 to 16404.1 ft.',
    );
  });
});

describe('listCorrections', () => {
  it('returns both readings of ambiguous text with the decimal separator of the language', () => {
    const corrections = listCorrections(
      buildEntry('1.500'),
      'pipeLengthM',
      buildLocalizer({ language: 'pt' }),
    );

    expect(corrections.map(({ changes }) => changes.text)).toEqual(['1500', '1,5']);
  });

  it('returns each unit for a yield without one', () => {
    expect(
      listCorrections(buildEntry('1000'), 'wellYieldM3h', buildLocalizer()).map(({ label }) => label),
    ).toEqual(['m³/h', 'L/h', 'L/min', 'L/s']);
  });
});
