import { DEFAULT_HYDRAULICS, DEFAULT_STORAGE_DAYS } from '@/constants/defaults';

describe('DEFAULT_HYDRAULICS', () => {
  it('has the values that docs/method.md states', () => {
    expect(DEFAULT_HYDRAULICS).toMatchObject({
      minorLossPct: 10,
      efficiency: 0.45,
      derate: 0.8,
      drawdownM: 0,
      outletHeadM: 0,
      wellYieldM3h: null,
      panelWp: 400,
    });
  });
});

describe('DEFAULT_STORAGE_DAYS', () => {
  it('is 1 for a crop and otherwise 3', () => {
    expect(DEFAULT_STORAGE_DAYS).toEqual({ direct: 3, livestock: 3, crop: 1 });
  });
});
