import {
  computeCriticalMonthCoverage,
  findCriticalMonth,
  findLowestSunMonth,
  getEt0MmDay,
  hasEt0,
  resolveDesignMonthMode,
  selectDesignMonth,
} from '@/domain/demand/designMonth';
import {
  buildCropInput,
  buildLivestockInput,
  buildProjectInput,
  buildRegion,
} from '@/test/fixtures/builders';
import { PERGAMINO } from '@/test/fixtures/bundledRegions';

describe('getEt0MmDay', () => {
  it('numbers the months from 1', () => {
    expect(getEt0MmDay(PERGAMINO, 1)).toBe(6.27);
  });

  it('returns null when et0 is missing', () => {
    expect(getEt0MmDay(buildRegion({ et0: undefined }), 1)).toBeNull();
  });
});

describe('hasEt0', () => {
  it('is true for twelve values', () => {
    expect(hasEt0(buildRegion())).toBe(true);
  });

  it.each([{ et0: undefined }, { et0: [] }])('is false when et0 is $et0', ({ et0 }) => {
    expect(hasEt0(buildRegion({ et0 }))).toBe(false);
  });
});

describe('findLowestSunMonth', () => {
  it('returns the month with the lowest PSH', () => {
    expect(findLowestSunMonth(PERGAMINO)).toBe(6);
  });

  it('returns the earlier of two tied months', () => {
    expect(findLowestSunMonth(buildRegion({ psh: [5, 5, 4, 5, 5, 5, 5, 5, 4, 5, 5, 5] }))).toBe(3);
  });
});

// ET0 ÷ PSH at Pergamino: January 0.87, April 0.71, June 0.57, September 0.66.
describe('findCriticalMonth', () => {
  it('returns the lowest-sun month for a constant demand', () => {
    expect(findCriticalMonth(buildLivestockInput(), PERGAMINO)).toBe(6);
  });

  it('returns the month with the highest ET0 ÷ PSH for a crop', () => {
    expect(findCriticalMonth(buildCropInput(), PERGAMINO)).toBe(1);
  });

  it('considers only the irrigation months', () => {
    expect(findCriticalMonth(buildCropInput({ irrigationMonths: [4, 6, 9] }), PERGAMINO)).toBe(4);
  });

  it('returns the earlier of two tied months, whatever the order of irrigationMonths', () => {
    const region = buildRegion({ psh: Array(12).fill(5) });

    expect(findCriticalMonth(buildCropInput({ irrigationMonths: [11, 2] }), region)).toBe(2);
  });
});

describe('computeCriticalMonthCoverage', () => {
  it('returns about two thirds for a crop at Pergamino', () => {
    // (1.36 ÷ 2.37) ÷ (6.27 ÷ 7.21), to two decimals.
    expect(computeCriticalMonthCoverage(buildCropInput(), PERGAMINO)).toBeCloseTo(0.66, 2);
  });

  it('returns 1 when the critical month has no demand', () => {
    expect(computeCriticalMonthCoverage(buildCropInput(), buildRegion({ et0MmDay: 0 }))).toBe(1);
  });
});

describe('resolveDesignMonthMode', () => {
  it('keeps lowest for a crop that is irrigated in the lowest-sun month', () => {
    expect(resolveDesignMonthMode(buildCropInput({ irrigationMonths: [1, 6] }), PERGAMINO)).toBe('lowest');
  });

  it('returns critical for a crop that is not irrigated in the lowest-sun month', () => {
    expect(resolveDesignMonthMode(buildCropInput({ irrigationMonths: [1] }), PERGAMINO)).toBe('critical');
  });

  it('keeps fixed whatever the irrigation months', () => {
    const input = buildCropInput({ designMonthMode: 'fixed', designMonth: 6, irrigationMonths: [1] });

    expect(resolveDesignMonthMode(input, PERGAMINO)).toBe('fixed');
  });

  it('ignores irrigationMonths for livestock', () => {
    expect(resolveDesignMonthMode(buildLivestockInput({ irrigationMonths: [1] }), PERGAMINO)).toBe('lowest');
  });
});

describe('selectDesignMonth', () => {
  it.each([
    { designMonthMode: 'lowest', designMonth: null, expectedMonth: 6 },
    { designMonthMode: 'critical', designMonth: null, expectedMonth: 1 },
    { designMonthMode: 'fixed', designMonth: 9, expectedMonth: 9 },
  ] as const)('returns month $expectedMonth in $designMonthMode mode', ({ expectedMonth, ...choice }) => {
    expect(selectDesignMonth(buildCropInput(choice), PERGAMINO)).toBe(expectedMonth);
  });

  it('throws in fixed mode without a designMonth', () => {
    expect(() => selectDesignMonth(buildProjectInput({ designMonthMode: 'fixed' }), PERGAMINO)).toThrow(
      'designMonth is null',
    );
  });
});
