import { INPUT_RANGES } from '@/constants/limits';

describe('INPUT_RANGES', () => {
  it.each([
    ['headCount', 1, 100_000],
    ['cropKc', 0.1, 2],
    ['staticHeadM', 0, 300],
    ['pipeLengthM', 1, 5000],
    ['pipeDiameterMm', 10, 500],
    ['minorLossPct', 0, 100],
    ['efficiency', 0.15, 0.8],
    ['derate', 0.5, 1],
    ['drawdownM', 0, 100],
    ['outletHeadM', 0, 100],
    ['panelWp', 50, 800],
    ['storageDays', 0.5, 10],
  ] as const)('limits %s to the closed range %p to %p', (field, min, max) => {
    expect(INPUT_RANGES[field]).toEqual({ min, max });
  });

  it.each([
    ['dailyVolumeM3', 2000],
    ['litresPerHead', 1000],
    ['cropAreaHa', 500],
    ['wellYieldM3h', 1000],
  ] as const)('limits %s to above 0 and at most %p', (field, max) => {
    expect(INPUT_RANGES[field]).toEqual({ min: 0, max, isMinExclusive: true });
  });
});
