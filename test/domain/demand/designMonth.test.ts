import {
  findCriticalMonth,
  findLowestSunMonth,
  resolveDesignMonthMode,
  selectDesignMonth,
} from '@/domain/demand/designMonth';
import {
  buildCropDemand,
  buildDirectDemand,
  buildLivestockDemand,
  buildProjectInput,
  buildRegion,
} from '@/test/fixtures/builders';
import { buildMonthlyValues } from '@/test/fixtures/buildPlan';
import { PERGAMINO } from '@/test/fixtures/bundledRegions';

const REGION = buildRegion({ psh: buildMonthlyValues(6, { 3: 5, 6: 4 }) });

describe('findLowestSunMonth', () => {
  it('returns the earlier of two months with the lowest PSH', () => {
    expect(findLowestSunMonth(buildRegion({ psh: buildMonthlyValues(6, { 5: 4, 7: 4 }) }))).toBe(5);
  });
});

describe('findCriticalMonth', () => {
  it('returns the lowest-sun month for a constant demand', () => {
    expect(findCriticalMonth([buildDirectDemand(10)], REGION)).toBe(6);
  });

  it('returns January for a crop at Pergamino', () => {
    expect(findCriticalMonth([buildCropDemand()], PERGAMINO)).toBe(1);
  });

  it('compares the sum of all demands', () => {
    expect(
      findCriticalMonth([buildDirectDemand(10), buildDirectDemand(3, { activeMonths: [3] })], REGION),
    ).toBe(3);
  });

  it('ignores the heat allowance', () => {
    const region = { ...REGION, monthlyTemperatureC: buildMonthlyValues(10, { 1: 40 }) };

    expect(findCriticalMonth([buildLivestockDemand({ beef: 100 })], region)).toBe(6);
  });

  it('returns the earlier of two equal months', () => {
    expect(findCriticalMonth([buildDirectDemand(10, { activeMonths: [9, 10] })], REGION)).toBe(9);
  });
});

describe('resolveDesignMonthMode', () => {
  it.each([
    [[5, 6], 'lowest'],
    [[2, 3], 'critical'],
  ])('resolves lowest with activeMonths %p to %s', (activeMonths, expected) => {
    expect(
      resolveDesignMonthMode(
        buildProjectInput({ demands: [buildDirectDemand(10, { activeMonths })] }),
        REGION,
      ),
    ).toBe(expected);
  });
});

describe('selectDesignMonth', () => {
  it.each([
    ['lowest', null, 6],
    ['critical', null, 1],
    ['fixed', 9, 9],
  ] as const)('maps %s mode and designMonth %p to month %i', (designMonthMode, designMonth, expected) => {
    expect(selectDesignMonth({ designMonthMode, designMonth, demands: [buildCropDemand()] }, PERGAMINO)).toBe(
      expected,
    );
  });
});
