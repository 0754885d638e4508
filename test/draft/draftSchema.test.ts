import { createDemandValues } from '@/draft/demandValues';
import { buildDraftSchemas, projectNameSchema } from '@/draft/draftSchema';
import { buildCropDemand, buildDirectDemand, buildLivestockDemand } from '@/test/fixtures/builders';
import { METRIC_POINT } from '@/test/utils/inputFormats';
import { buildDraft, buildEntry } from './buildDraft';

const schemas = buildDraftSchemas(METRIC_POINT);

describe('projectNameSchema', () => {
  it.each(['', '   ', '\u200B', '\u0000\u0007'])('rejects %j as empty', (name) => {
    expect(projectNameSchema.safeParse(name).error?.issues[0].message).toBe('empty');
  });

  it.each([61, 1_000_000])('rejects %i characters as tooLong', (length) => {
    expect(projectNameSchema.safeParse('a'.repeat(length)).error?.issues[0].message).toBe('tooLong');
  });

  it('accepts 60 emoji', () => {
    expect(projectNameSchema.safeParse('💧'.repeat(60)).success).toBe(true);
  });

  it('removes outer spaces and invisible characters', () => {
    expect(projectNameSchema.parse(' Well\u200B A ')).toBe('Well A');
  });
});

describe('the demand schema', () => {
  it('ignores invalid text in the other methods', () => {
    const values = createDemandValues(buildDirectDemand(10), METRIC_POINT);
    values.people.personCount = buildEntry('many');

    expect(schemas.demand.parse(values)).toEqual(buildDirectDemand(10));
  });

  it('takes the Kc of a named crop from the table instead of the typed one', () => {
    const values = createDemandValues(buildCropDemand({ cropType: 'maize' }), METRIC_POINT);
    values.crop.cropKc = buildEntry('0.5');

    expect(schemas.demand.parse(values)).toMatchObject({ cropKc: 1.2 });
  });

  it.each([
    ['no active month', buildDirectDemand(10, { activeMonths: [] })],
    ['no livestock line', buildLivestockDemand({})],
    ['a volume above 2,000 m³', buildDirectDemand(2001)],
    ['an area above 500 ha', buildCropDemand({ cropAreaHa: 501 })],
    ['a head count above 100,000', buildLivestockDemand({ pig: 100_001 })],
  ])('rejects %s', (_name, demand) => {
    expect(schemas.demand.safeParse(createDemandValues(demand, METRIC_POINT)).success).toBe(false);
  });
});

describe('the hydraulics schema', () => {
  it('reports the issues in screen order', () => {
    const { values } = buildDraft({
      hydraulics: { derate: buildEntry('1.2'), pipeDiameterMm: buildEntry('1'), staticHeadM: buildEntry('') },
    });

    const issues = schemas.hydraulics.safeParse(values.hydraulics).error?.issues;

    expect(issues?.map(({ path }) => path[0])).toEqual(['staticHeadM', 'pipeDiameterMm', 'derate']);
  });
});
