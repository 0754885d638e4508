import { DEFAULT_LITRES_PER_HEAD } from '@/constants/livestock';

describe('DEFAULT_LITRES_PER_HEAD', () => {
  it('has the values that docs/method.md states', () => {
    expect(DEFAULT_LITRES_PER_HEAD).toEqual({
      dairy: 100,
      beef: 50,
      pig: 20,
      poultry: 0.3,
      sheepGoat: 8,
      horse: 50,
      other: null,
    });
  });
});
