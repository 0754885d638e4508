import * as fc from 'fast-check';
import {
  buildCropInput,
  buildLivestockInput,
  buildProject,
  buildProjectInput,
} from '@/test/fixtures/builders';
import type { InputFormat } from '@/types/settings';
import { convertDraft } from '@/draft/convertDraft';
import { createEditDraft } from '@/draft/createDraft';
import { buildDraftSchemas } from '@/draft/draftSchema';
import { ALL_INPUT_FORMATS, METRIC_COMMA, METRIC_POINT, US_POINT } from '@/test/utils/inputFormats';
import { buildDraft, buildEntry } from './buildDraft';

fc.configureGlobal({ seed: 20_260_314, numRuns: 25 });

function convertPipeLength(text: string, sourceFormat: InputFormat, targetFormat: InputFormat): string {
  const draft = buildDraft({ hydraulics: { pipeLengthM: buildEntry(text) } }, sourceFormat);
  return convertDraft(draft, targetFormat).values.hydraulics.pipeLengthM.text;
}

describe('convertDraft', () => {
  it('records the new inputFormat', () => {
    expect(convertDraft(buildDraft(), US_POINT).inputFormat).toEqual(US_POINT);
  });

  it('keeps the text as typed when the format is equal', () => {
    expect(convertPipeLength('1 500,50', METRIC_POINT, { ...METRIC_POINT })).toBe('1 500,50');
  });

  it('rewrites metres as feet', () => {
    expect(convertPipeLength('182.88', METRIC_POINT, US_POINT)).toBe('600');
  });

  it('rewrites a decimal that would be ambiguous under the new separator', () => {
    expect(convertPipeLength('1.125', METRIC_POINT, METRIC_COMMA)).toBe('1,125');
  });

  it('converts an out-of-range value, so that it stays out of range', () => {
    expect(convertPipeLength('6096', METRIC_POINT, US_POINT)).toBe('20000');
  });

  it.each(['', '12abc'])('keeps the unparsable text %j', (text) => {
    expect(convertPipeLength(text, METRIC_POINT, US_POINT)).toBe(text);
  });

  it('clears ambiguous text that the new separator would read as a decimal', () => {
    expect(convertPipeLength('1.500', METRIC_COMMA, METRIC_POINT)).toBe('');
  });

  it('converts the livestock lines while another method is selected', () => {
    const line = {
      id: 'line-1',
      animalType: 'beef',
      headCount: buildEntry('1,500'),
      litresPerHead: buildEntry('50'),
    } as const;

    const { values } = convertDraft(buildDraft({ demand: { livestockLines: [line] } }), US_POINT);

    expect(values.demand.livestockLines).toMatchObject([
      { headCount: { text: '1500' }, litresPerHead: { text: '13.21' } },
    ]);
  });

  it('keeps the exact value of typed text that is shown rounded', () => {
    const draft = buildDraft({ hydraulics: { pipeDiameterMm: buildEntry('27.8') } });

    const { input } = buildDraftSchemas(US_POINT).draft.parse(convertDraft(draft, US_POINT).values);

    expect(input.pipeDiameterMm).toBe(27.8);
  });

  it.each([
    buildProjectInput({ wellYieldM3h: 1.7, outletHeadM: 12.3, drawdownM: 3 }),
    buildLivestockInput(),
    buildCropInput({ cropAreaHa: 1.125 }),
  ])('changes no quantity of a $demandMethod project over any sequence of formats', (input) => {
    const initialDraft = createEditDraft(buildProject(input), METRIC_POINT);

    fc.assert(
      fc.property(fc.array(fc.constantFrom(...ALL_INPUT_FORMATS), { minLength: 1 }), (formats) => {
        const { inputFormat, values } = formats.reduce(convertDraft, initialDraft);

        expect(buildDraftSchemas(inputFormat).draft.parse(values).input).toEqual(input);
      }),
    );
  });
});
