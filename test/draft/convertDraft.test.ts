import { convertDraft } from '@/draft/convertDraft';
import { buildDraftSchemas } from '@/draft/draftSchema';
import { COMPLETE_INPUT } from '@/test/fixtures/completeInput';
import { ALL_INPUT_FORMATS, METRIC_COMMA, US_POINT } from '@/test/utils/inputFormats';
import type { HydraulicsValues } from '@/types/draft';
import type { InputFormat } from '@/types/settings';
import { validateNumberEntry } from '@/utils/numberEntry';
import { buildDraft, buildEntry } from './buildDraft';

function convertHydraulics(hydraulics: Partial<HydraulicsValues>, format: InputFormat) {
  return convertDraft(buildDraft({ hydraulics }), format).values.hydraulics;
}

describe('convertDraft', () => {
  it.each(ALL_INPUT_FORMATS)('keeps every metric value in %j', (format) => {
    const { values } = convertDraft(buildDraft({ input: COMPLETE_INPUT }), format);

    expect(buildDraftSchemas(format).draft.parse(values).input).toEqual(COMPLETE_INPUT);
  });

  it('rewrites typed metres as feet', () => {
    expect(convertHydraulics({ staticHeadM: buildEntry('30.48') }, US_POINT).staticHeadM.text).toBe('100');
  });

  it.each(['1,500', '12abc'])('keeps the rejected text %j when the unit system changes', (text) => {
    expect(convertHydraulics({ pipeLengthM: buildEntry(text) }, US_POINT).pipeLengthM.text).toBe(text);
  });

  it('keeps ambiguous text ambiguous when the separator changes', () => {
    const { pipeLengthM } = convertHydraulics({ pipeLengthM: buildEntry('1,500') }, METRIC_COMMA);

    expect(validateNumberEntry(pipeLengthM, 'pipeLengthM', METRIC_COMMA)).toEqual({ error: 'ambiguous' });
  });

  it('keeps the selected unit when only the separator changes', () => {
    const { wellYieldM3h } = convertHydraulics(
      { wellYieldM3h: buildEntry('1.5', 'litresPerSecond') },
      METRIC_COMMA,
    );

    expect(wellYieldM3h).toMatchObject({ text: '1,5', unitSymbol: 'litresPerSecond' });
  });

  it('still requires a unit in US units for a yield that had none', () => {
    const { wellYieldM3h } = convertHydraulics({ wellYieldM3h: buildEntry('1000') }, US_POINT);

    expect(validateNumberEntry(wellYieldM3h, 'wellYieldM3h', US_POINT)).toEqual({ error: 'unitRequired' });
  });

  it('keeps isAutomatic', () => {
    const { storageDays, minorLossPct } = convertHydraulics({ minorLossPct: buildEntry('10') }, US_POINT);

    expect([storageDays.isAutomatic, minorLossPct.isAutomatic]).toEqual([true, false]);
  });
});
