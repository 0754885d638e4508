import { computeWellHeads } from '@/domain/hydraulics/wellLevels';

const LEVELS = { waterDepthM: 38, tankHeightM: 4, pumpingDepthM: 41 };

describe('computeWellHeads', () => {
  it('adds the tank height to the water depth for staticHeadM', () => {
    expect(computeWellHeads(LEVELS).staticHeadM).toBe(42);
  });

  it('subtracts the water depth from the pumping depth for drawdownM', () => {
    expect(computeWellHeads(LEVELS).drawdownM).toBe(3);
  });

  it('returns a null drawdownM without a pumping depth', () => {
    expect(computeWellHeads({ ...LEVELS, pumpingDepthM: null }).drawdownM).toBeNull();
  });
});
