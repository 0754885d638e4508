import { findEmitterMethod } from '@/domain/hydraulics/outlet';
import { buildCropDemand, buildPeopleDemand } from '@/test/fixtures/builders';
import type { IrrigationMethod } from '@/types/demand';

describe('findEmitterMethod', () => {
  it.each<[IrrigationMethod[], string | null]>([
    [['drip'], 'drip'],
    [['drip', 'sprinkler'], 'sprinkler'],
    [['drip', 'furrow'], null],
  ])('maps crops under %p to %p', (methods, expected) => {
    expect(findEmitterMethod(methods.map((irrigationMethod) => buildCropDemand({ irrigationMethod })))).toBe(
      expected,
    );
  });

  it('returns null when a demand is not a crop', () => {
    expect(findEmitterMethod([buildCropDemand(), buildPeopleDemand(4)])).toBeNull();
  });
});
