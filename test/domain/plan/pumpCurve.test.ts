import { computeFlowFraction, getPumpCurve } from '@/domain/plan/pumpCurve';

describe('computeFlowFraction', () => {
  // Halfway between the start and full load, the fraction is 0.5 ^ exponent.
  it.each([
    ['helicalRotor', 0.19, 0],
    ['helicalRotor', 0.595, 0.5743],
    ['helicalRotor', 2, 1],
    ['submersibleCentrifugal', 0.3, 0],
    ['surfaceCentrifugal', 0.65, 0.5987],
    ['submersibleCentrifugal', 1, 1],
  ] as const)('returns for %s at a load of %d the fraction %d', (pumpClass, load, expected) => {
    expect(computeFlowFraction(getPumpCurve(pumpClass), load)).toBeCloseTo(expected, 4);
  });
});
