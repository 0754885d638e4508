import { MONTHS } from '@/constants/months';
import { compareDesignMonths, compareIrrigationMethods } from '@/domain/compare';
import { sizeSystem } from '@/domain/sizeSystem';
import { buildCropInput, buildRegion } from '@/test/fixtures/builders';
import { KIPNUK, PERGAMINO } from '@/test/fixtures/bundledRegions';

const SUMMER_CROP = buildCropInput({
  designMonthMode: 'critical',
  irrigationMonths: [1, 2, 12],
  outletHeadM: 10,
});

describe('compareDesignMonths', () => {
  const alternatives = compareDesignMonths(SUMMER_CROP, PERGAMINO);

  it('returns the twelve months in order', () => {
    expect(alternatives.map(({ result }) => result.usedMonth)).toEqual(MONTHS);
  });

  it.each(MONTHS)('equals the project edited to design month %i', (designMonth) => {
    const input = buildCropInput({ ...SUMMER_CROP, designMonthMode: 'fixed', designMonth });

    expect(alternatives[designMonth - 1]).toEqual({
      changes: { designMonthMode: 'fixed', designMonth },
      input,
      result: sizeSystem(input, PERGAMINO),
      isValid: true,
    });
  });

  it('marks a month without demand as invalid', () => {
    const [january] = compareDesignMonths(buildCropInput(), KIPNUK);

    expect(january).toMatchObject({ isValid: false, result: { dailyVolumeM3: 0 } });
  });
});

describe('compareIrrigationMethods', () => {
  it.each([
    ['drip', 0],
    ['sprinkler', 1],
    ['furrow', 2],
  ] as const)('equals the project edited to %s at index %i', (irrigationMethod, index) => {
    const input = { ...SUMMER_CROP, irrigationMethod };

    expect(compareIrrigationMethods(SUMMER_CROP, PERGAMINO)[index]).toEqual({
      changes: { irrigationMethod },
      input,
      result: sizeSystem(input, PERGAMINO),
      isValid: true,
    });
  });

  it('marks a method that needs more than 2,000 m³/day as invalid', () => {
    // 1,500 m³ of ETc is 1,667 m³ by drip, 2,000 by sprinkler and 2,500 by furrow.
    const alternatives = compareIrrigationMethods(
      buildCropInput({ cropAreaHa: 30 }),
      buildRegion({ et0MmDay: 5 }),
    );

    expect(alternatives.map(({ isValid }) => isValid)).toEqual([true, true, false]);
  });
});
