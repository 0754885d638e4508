import { computePower } from '@/domain/hydraulics/power';

const DUTY = { flowM3h: 10, tdhM: 40, pumpingHours: 5, efficiency: 0.5, derate: 0.8 };

describe('computePower', () => {
  // 2.725 × 10 × 40 = 1,090 W, and the other figures follow from it, to three decimals.
  it.each([
    ['hydraulicKw', 1.09],
    ['pumpKw', 2.18],
    ['pumpHp', 2.923],
    ['energyKwhDay', 10.9],
  ] as const)('returns a %s of %p for 10 m³/h at 40 m', (figure, expected) => {
    expect(computePower(DUTY)[figure]).toBeCloseTo(expected, 3);
  });

  it('rounds an array of 2,725 Wp up to 2,730', () => {
    expect(computePower(DUTY).arrayWp).toBe(2730);
  });

  it('keeps an array that is a multiple of 10 Wp', () => {
    expect(computePower({ ...DUTY, derate: 1 }).arrayWp).toBe(2180);
  });

  it('returns at least 10 Wp', () => {
    expect(computePower({ ...DUTY, tdhM: 0 }).arrayWp).toBe(10);
  });

  it('matches the 2,400 Wp for 30 m³/day at 40 m in Perpiñán, Energía Solar Fotovoltaica', () => {
    const { arrayWp } = computePower({
      flowM3h: 30 / 5,
      tdhM: 40,
      pumpingHours: 5,
      efficiency: 0.35,
      derate: 0.85 * 0.9,
    });

    // The book rounds its coefficient from 10.18 to 10.
    expect(Math.abs(arrayWp / 2400 - 1)).toBeLessThan(0.03);
  });
});
