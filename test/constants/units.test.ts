import { UNITS } from '@/constants/units';

describe('UNITS', () => {
  // The international foot and inch are exact. The US gallon and the psi are given to seven significant digits.
  it.each([
    ['head', 'ft', 0.3048],
    ['length', 'ft', 0.3048],
    ['velocity', 'ftPerSecond', 0.3048],
    ['diameter', 'in', 25.4],
    ['evapotranspiration', 'inPerDay', 25.4],
    ['volume', 'gal', 0.003785412],
    ['volumeInLitres', 'gal', 0.003785412],
    ['dailyVolume', 'galPerDay', 0.003785412],
    ['dailyVolumePerHead', 'galPerDay', 3.785412],
    ['flow', 'gpm', 0.003785412 * 60],
    ['area', 'acres', (43_560 * 0.3048 ** 2) / 10_000],
    ['pressure', 'psi', 0.06894757],
    ['pressureHead', 'psi', 0.06894757 / 0.0981],
  ] as const)('converts %s to %s by the published factor', (kind, symbol, storedValuePerUnit) => {
    const unit = UNITS[kind].us;

    expect([unit.factor * storedValuePerUnit, unit.symbol]).toEqual([expect.closeTo(1, 6), symbol]);
  });

  it('has the same factor in both systems exactly when it has the same symbol', () => {
    const inconsistentEntries = Object.entries(UNITS).filter(
      ([, { metric, us }]) => (metric.symbol === us.symbol) !== (metric.factor === us.factor),
    );

    expect(inconsistentEntries).toEqual([]);
  });
});
