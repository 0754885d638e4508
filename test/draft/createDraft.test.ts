import * as fc from 'fast-check';
import { projectInputArbitrary } from '@/test/fixtures/arbitraries';
import { buildProject } from '@/test/fixtures/builders';
import { createEditDraft, createNewDraft } from '@/draft/createDraft';
import { buildDraftSchemas } from '@/draft/draftSchema';
import { ALL_INPUT_FORMATS, METRIC_COMMA, METRIC_POINT, US_POINT } from '@/test/utils/inputFormats';

fc.configureGlobal({ seed: 20_260_314, numRuns: 50 });

const ALL_MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

describe('createNewDraft', () => {
  const draft = createNewDraft('project-7', {}, METRIC_COMMA);

  it('records projectId and inputFormat, without createdAt', () => {
    expect(draft).toMatchObject({ projectId: 'project-7', createdAt: null, inputFormat: METRIC_COMMA });
  });

  it('starts with an empty site in lowest mode', () => {
    expect(draft.values.site).toEqual({
      name: '',
      countryCode: null,
      region: null,
      designMonthMode: 'lowest',
      designMonth: null,
    });
  });

  it.each([
    ['minorLossPct', '10'],
    ['efficiency', '45'],
    ['derate', '0,8'],
    ['drawdownM', '0'],
    ['outletHeadM', '0'],
    ['panelWp', '400'],
    ['storageDays', '3'],
  ] as const)('prefills %s with %s', (field, expected) => {
    expect(draft.values.hydraulics[field].text).toBe(expected);
  });

  it.each(['staticHeadM', 'pipeLengthM', 'pipeDiameterMm', 'wellYieldM3h'] as const)(
    'leaves %s empty',
    (field) => {
      expect(draft.values.hydraulics[field].text).toBe('');
    },
  );

  it('selects all twelve irrigation months', () => {
    expect(draft.values.demand.irrigationMonths).toEqual(ALL_MONTHS);
  });

  it('prefers initialInput to the defaults', () => {
    const { values } = createNewDraft('project-7', { countryCode: 'PE', panelWp: 550 }, METRIC_POINT);

    expect(values).toMatchObject({ site: { countryCode: 'PE' }, hydraulics: { panelWp: { text: '550' } } });
  });
});

describe('createEditDraft', () => {
  it('keeps the id and createdAt of the project', () => {
    const createdAt = '2025-01-02T03:04:05.000Z';

    const draft = createEditDraft(buildProject({ id: 'project-7', createdAt }), METRIC_POINT);

    expect(draft).toMatchObject({ projectId: 'project-7', createdAt });
  });

  it('prefills the fields in the shown unit', () => {
    const draft = createEditDraft(buildProject({ pipeLengthM: 457.2 }), US_POINT);

    expect(draft.values.hydraulics.pipeLengthM.text).toBe('1500');
  });

  it('selects all twelve irrigation months for a project without a crop', () => {
    expect(createEditDraft(buildProject(), METRIC_POINT).values.demand.irrigationMonths).toEqual(ALL_MONTHS);
  });

  it.each(ALL_INPUT_FORMATS)(
    'parses back to the exact stored input in $unitSystem units with "$decimalSeparator"',
    (format) => {
      const schema = buildDraftSchemas(format).draft;
      const projectArbitrary = projectInputArbitrary.map((input) =>
        buildProject({
          ...input,
          cropType: input.demandMethod === 'crop' ? 'other' : null,
          wellYieldM3h: input.sourceType === 'borehole' ? input.wellYieldM3h : null,
        }),
      );

      fc.assert(
        fc.property(projectArbitrary, (project) => {
          expect(schema.parse(createEditDraft(project, format).values).input).toEqual(project.input);
        }),
      );
    },
  );
});
