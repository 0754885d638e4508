import type { Range } from '@/constants/limits';
import { NUMBER_FIELDS, type NumberFieldName } from '@/constants/numberFields';
import { en } from '@/i18n/messages';
import { buildProject } from '@/test/fixtures/builders';
import { ALL_LOCALE_SETTINGS, buildLocalizer, normalizeSpaces } from '@/test/i18n/buildLocalizer';
import { getValidValue } from '@/utils/numberEntry';
import { describeNumberError, describeVolumeError } from '@/presenters/numberError';
import { buildEntry } from '@/test/draft/buildDraft';

const FIELD_NAMES = Object.keys(NUMBER_FIELDS) as NumberFieldName[];
const localizer = buildLocalizer();

function extractNumbers(message: string): string[] {
  return message.match(/\d+(?:[.,]\d+)*/g) ?? [];
}

describe('describeNumberError', () => {
  it.each([
    ['staticHeadM', 'metric', 'from 0 to 300 m'],
    ['pipeLengthM', 'metric', 'from 1 to 5000 m'],
    ['efficiency', 'metric', 'from 15 to 80%'],
    ['derate', 'metric', 'from 0.50 to 1.00'],
    ['outletHeadM', 'metric', 'from 0 to 9.81 bar'],
    ['headCount', 'metric', 'whole number from 1 to 100000'],
    ['directVolumeM3', 'metric', 'above 0, up to 2000 m³/day'],
    // 3.281 to 16,404.199 ft
    ['pipeLengthM', 'us', 'from 3.3 to 16404.1 ft'],
    // 0.394 to 19.685 in
    ['pipeDiameterMm', 'us', 'from 0.4 to 19.68 in'],
    // 528,344.1 gal
    ['directVolumeM3', 'us', 'above 0, up to 528344 gal/day'],
  ] as const)('states the range of %s in %s units', (field, unitSystem, expected) => {
    const message = describeNumberError('9999999', field, buildLocalizer({ unitSystem }));

    expect(normalizeSpaces(message)).toContain(expected);
  });

  it.each(FIELD_NAMES)(
    'states inclusive limits that %s accepts, in every language and unit system',
    (field) => {
      const range: Range = NUMBER_FIELDS[field].range;

      for (const currentLocalizer of ALL_LOCALE_SETTINGS.map(buildLocalizer)) {
        const limits = extractNumbers(describeNumberError('', field, currentLocalizer));

        const values = limits.map((text) =>
          getValidValue(buildEntry(text), field, currentLocalizer.inputFormat),
        );
        expect(values).toEqual([range.isMinExclusive ? null : expect.any(Number), expect.any(Number)]);
      }
    },
  );

  it.each(['', '-3', '1.2.3', '30 m'])('states the range for the unparsable text %j', (text) => {
    expect(extractNumbers(describeNumberError(text, 'staticHeadM', localizer))).toEqual(['0', '300']);
  });

  it('asks for the number alone when the text has a unit', () => {
    expect(describeNumberError('30 m', 'staticHeadM', localizer)).toContain(en.validation.numberOnly);
  });

  it('does not ask for the number alone when the number is negative', () => {
    expect(describeNumberError('-3', 'staticHeadM', localizer)).not.toContain(en.validation.numberOnly);
  });

  it.each([
    ['1.500', 'pt', '1500 ou 1,5'],
    ['1,500', 'en', '1500 or 1.5'],
    [' 2,000 ', 'en', '2000 or 2'],
    ['1,125', 'es', '1125 o 1.125'],
  ] as const)('offers both readings of %j in %s', (text, language, expected) => {
    expect(describeNumberError(text, 'pipeLengthM', buildLocalizer({ language }))).toContain(expected);
  });

  it('offers readings that are no longer ambiguous', () => {
    const readings = extractNumbers(describeNumberError('1,125', 'pipeLengthM', localizer));

    const values = readings.map((text) =>
      getValidValue(buildEntry(text), 'pipeLengthM', localizer.inputFormat),
    );

    expect(values).toEqual([1125, 1.125]);
  });
});

describe('describeVolumeError', () => {
  const { result } = buildProject();

  it.each([0.001, 2000])('returns null for %d m³/day', (dailyVolumeM3) => {
    expect(describeVolumeError({ ...result, dailyVolumeM3 }, localizer)).toBeNull();
  });

  it.each([
    ['metric', /2,000\sm³/],
    ['us', /528,344\sgal/],
  ] as const)('states the exceeded limit in %s units', (unitSystem, expected) => {
    const message = describeVolumeError({ ...result, dailyVolumeM3: 2000.1 }, buildLocalizer({ unitSystem }));

    expect(message).toMatch(expected);
  });

  it('names the month that has no demand', () => {
    expect(describeVolumeError({ ...result, dailyVolumeM3: 0, usedMonth: 1 }, localizer)).toContain(
      'January',
    );
  });
});
