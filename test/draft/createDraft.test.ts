import { createEditDraft, createNewDraft } from '@/draft/createDraft';
import { buildDraftSchemas } from '@/draft/draftSchema';
import { buildProject } from '@/test/fixtures/builders';
import { COMPLETE_INPUT } from '@/test/fixtures/completeInput';
import { ALL_INPUT_FORMATS, METRIC_COMMA, METRIC_POINT } from '@/test/utils/inputFormats';

describe('createNewDraft', () => {
  it.each([
    ['minorLossPct', '10'],
    ['efficiency', '45'],
    ['derate', '0,8'],
    ['drawdownM', '0'],
    ['staticHeadM', ''],
    ['pipeDiameterMm', ''],
  ] as const)('prefills %s with %j', (field, expected) => {
    expect(createNewDraft('id', {}, METRIC_COMMA).values.hydraulics[field].text).toBe(expected);
  });
});

describe('createEditDraft', () => {
  it.each(ALL_INPUT_FORMATS)('parses back to the same input in %j', (format) => {
    const { values } = createEditDraft(buildProject(COMPLETE_INPUT), format);

    expect(buildDraftSchemas(format).draft.parse(values).input).toEqual(COMPLETE_INPUT);
  });

  it('derives the pumping level from waterDepthM and drawdownM', () => {
    const project = buildProject({
      wellGeometry: { waterDepthM: 35, tankHeightM: 7, tankDistanceM: null },
      drawdownM: 12,
    });

    expect(createEditDraft(project, METRIC_POINT).values.hydraulics.well.pumpingDepthM.text).toBe('47');
  });
});
