import { buildEntry } from '@/test/draft/buildDraft';
import { createNumberEntry, getValidValue, parseNumberEntry } from '@/utils/numberEntry';
import { METRIC_POINT, US_POINT } from './inputFormats';

describe('createNumberEntry', () => {
  it('holds the text in the display unit beside the metric value', () => {
    expect(createNumberEntry(30, 'staticHeadM', US_POINT)).toMatchObject({
      text: '98.43',
      originalValue: 30,
    });
  });

  it('is empty for null', () => {
    expect(createNumberEntry(null, 'staticHeadM', US_POINT)).toMatchObject({ text: '', originalValue: null });
  });
});

describe('parseNumberEntry', () => {
  const prefilledEntry = createNumberEntry(30, 'staticHeadM', US_POINT);

  it('returns originalValue while the text is unchanged', () => {
    expect(parseNumberEntry({ ...prefilledEntry, text: '98.43' }, 'staticHeadM', US_POINT)).toEqual({
      value: 30,
    });
  });

  it('parses the text once it is edited', () => {
    expect(parseNumberEntry({ ...prefilledEntry, text: '100' }, 'staticHeadM', US_POINT)).toEqual({
      value: 30.48,
    });
  });

  it('returns empty for a cleared field', () => {
    expect(parseNumberEntry({ ...prefilledEntry, text: '' }, 'staticHeadM', US_POINT)).toEqual({
      error: 'empty',
    });
  });
});

describe('getValidValue', () => {
  describe.each([
    ['directVolumeM3', ['0.001', '2000'], ['0', '2000.01']],
    ['headCount', ['1', '100000'], ['0', '100001']],
    ['litresPerHead', ['0.01', '1000'], ['0', '1000.1']],
    ['personCount', ['1', '100000'], ['0', '100001']],
    ['litresPerPerson', ['5', '1000'], ['4.9', '1000.1']],
    ['cropKc', ['0.1', '2'], ['0.09', '2.01']],
    ['cropAreaHa', ['0.001', '500'], ['0', '500.01']],
    ['staticHeadM', ['0', '300'], ['-1', '300.01']],
    ['pipeLengthM', ['1', '5000'], ['0.99', '5000.1']],
    ['pipeDiameterMm', ['10', '500'], ['9.9', '500.1']],
    ['minorLossPct', ['0', '100'], ['-1', '100.1']],
    ['efficiency', ['15', '80'], ['0.45', '14.9', '80.1']],
    ['derate', ['0.5', '1'], ['0.49', '1.01', '80']],
    ['drawdownM', ['0', '100'], ['-1', '100.1']],
    ['wellYieldM3h', ['0.01', '1000'], ['0', '1000.1']],
    ['outletHeadM', ['0', '9.81'], ['-1', '9.82']],
    ['panelWp', ['50', '800'], ['49', '801']],
    ['storageDays', ['0.5', '10'], ['0.4', '10.1']],
  ] as const)('for %s', (field, validTexts, invalidTexts) => {
    it(`accepts ${validTexts.join(' and ')}`, () => {
      const values = validTexts.map((text) =>
        getValidValue({ ...createNumberEntry(1, field, METRIC_POINT), text }, field, METRIC_POINT),
      );

      expect(values).not.toContain(null);
    });

    it(`rejects ${invalidTexts.join(' and ')}`, () => {
      const values = invalidTexts.map((text) =>
        getValidValue({ ...createNumberEntry(1, field, METRIC_POINT), text }, field, METRIC_POINT),
      );

      expect(values).toEqual(invalidTexts.map(() => null));
    });
  });

  it.each([
    ['984', 299.9232],
    ['985', null],
  ])('applies the 300 m limit to %s ft after conversion', (text, expected) => {
    expect(getValidValue(buildEntry(text), 'staticHeadM', US_POINT)).toBe(expected);
  });
});
