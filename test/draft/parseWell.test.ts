import { findOutOfRangeField, parseWell } from '@/draft/parseWell';
import { METRIC_POINT } from '@/test/utils/inputFormats';
import { buildDraft, buildEntry } from './buildDraft';

const WELL = {
  sourceType: 'borehole',
  waterDepthM: 25,
  tankHeightM: 3,
  tankDistanceM: 100,
  drawdownM: 0,
} as const;

describe('parseWell', () => {
  it('keeps a drawdown that was typed under Advanced when no pumping level is given', () => {
    const well = {
      waterDepthM: buildEntry('25'),
      tankHeightM: buildEntry('3'),
      tankDistanceM: buildEntry(''),
      pumpingDepthM: buildEntry(''),
    };
    const { hydraulics } = buildDraft({ hydraulics: { well, drawdownM: buildEntry('12') } }).values;

    expect(parseWell(hydraulics, METRIC_POINT)?.drawdownM).toBe(12);
  });
});

describe('findOutOfRangeField', () => {
  it.each([
    [{}, undefined],
    [{ tankHeightM: 276 }, 'staticHeadM'],
    [{ drawdownM: -1 }, 'drawdownM'],
    [{ tankDistanceM: 4968 }, 'pipeLengthM'],
  ])('maps %j to %p', (overrides, expected) => {
    expect(findOutOfRangeField({ ...WELL, ...overrides })).toBe(expected);
  });
});
