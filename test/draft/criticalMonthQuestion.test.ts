import { needsCriticalMonthAnswer } from '@/draft/criticalMonthQuestion';
import { buildDirectDemand, buildProjectInput, buildRegion } from '@/test/fixtures/builders';

const REGION = buildRegion({ id: 'region-a' });
/** The critical month is January, and June has the lowest sun. */
const demands = [buildDirectDemand(10), buildDirectDemand(20, { activeMonths: [1] })];

describe('needsCriticalMonthAnswer', () => {
  it.each([
    ['lowest', null, true],
    ['critical', null, false],
    ['fixed', null, false],
    ['lowest', { regionId: 'region-a', criticalMonth: 1 }, false],
    ['lowest', { regionId: 'region-b', criticalMonth: 1 }, true],
    ['lowest', { regionId: 'region-a', criticalMonth: 2 }, true],
    ['critical', { regionId: 'region-b', criticalMonth: 1 }, true],
  ] as const)('maps %s mode and the answer %j to %p', (designMonthMode, answer, expected) => {
    expect(needsCriticalMonthAnswer(buildProjectInput({ demands, designMonthMode }), REGION, answer)).toBe(
      expected,
    );
  });

  it('returns false for a constant demand', () => {
    expect(needsCriticalMonthAnswer(buildProjectInput(), REGION, null)).toBe(false);
  });

  it('returns false when the lowest-sun month has no demand', () => {
    expect(needsCriticalMonthAnswer(buildProjectInput({ demands: [demands[1]] }), REGION, null)).toBe(false);
  });
});
