import { computePumpFlowM3h } from '@/domain/plan/pumpCurve';

const RATING = { pumpKw: 2, flowM3h: 10 };

describe('computePumpFlowM3h', () => {
  it('returns the design flow at the design power', () => {
    expect(computePumpFlowM3h(RATING, 2)).toBe(10);
  });

  it.each([0, 0.3, 0.5])('returns 0 at %p kW, up to a quarter of the design power', (availableKw) => {
    expect(computePumpFlowM3h(RATING, availableKw)).toBe(0);
  });

  it('returns 0.5^0.7 of the design flow midway between stall and design power', () => {
    expect(computePumpFlowM3h(RATING, 1.25)).toBeCloseTo(6.156, 3);
  });

  it.each([2.3, 20])('saturates at 1.2^0.7 of the design flow at %p kW', (availableKw) => {
    expect(computePumpFlowM3h(RATING, availableKw)).toBeCloseTo(11.361, 3);
  });

  it.each([0, 1])('returns 0 for a zero rating at %p kW', (availableKw) => {
    expect(computePumpFlowM3h({ pumpKw: 0, flowM3h: 0 }, availableKw)).toBe(0);
  });
});
