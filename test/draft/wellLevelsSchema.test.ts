import { buildWellLevelsSchema, type WellLevelsValues } from '@/draft/wellLevelsSchema';
import { METRIC_POINT, US_POINT } from '@/test/utils/inputFormats';
import { buildEntry } from './buildDraft';

const LEVELS: WellLevelsValues = {
  waterDepthM: buildEntry('38'),
  tankHeightM: buildEntry('4'),
  pumpingDepthM: buildEntry('41'),
};

describe('buildWellLevelsSchema', () => {
  const schema = buildWellLevelsSchema(METRIC_POINT);

  it('returns the static head and the drawdown', () => {
    expect(schema.parse(LEVELS)).toEqual({ staticHeadM: 42, drawdownM: 3 });
  });

  it('converts feet to metres', () => {
    expect(buildWellLevelsSchema(US_POINT).parse(LEVELS)).toEqual({
      staticHeadM: expect.closeTo(12.8016, 9),
      drawdownM: expect.closeTo(0.9144, 9),
    });
  });

  it('returns no drawdown when pumpingDepthM is empty', () => {
    expect(schema.parse({ ...LEVELS, pumpingDepthM: buildEntry('') }).drawdownM).toBeNull();
  });

  it.each(['waterDepthM', 'tankHeightM'])('requires %s', (field) => {
    const { error } = schema.safeParse({ ...LEVELS, [field]: buildEntry('') });

    expect(error?.issues).toMatchObject([{ path: [field, 'text'] }]);
  });
});
