import { CROP_KC, CROP_TYPES } from '@/constants/crops';
import { NUMBER_FIELDS } from '@/constants/numberFields';
import { isWithinRange } from '@/domain/math/ranges';

describe('CROP_KC', () => {
  it.each([
    ['maize', 1.2],
    ['tomato', 1.15],
    ['sugarcane', 1.25],
    ['citrus', 0.65],
    ['pineapple', 0.3],
  ] as const)('gives %s the mid-season value %p of FAO-56 table 12', (cropType, expectedKc) => {
    expect(CROP_KC[cropType]).toBe(expectedKc);
  });

  it('is null only for other', () => {
    expect(CROP_TYPES.filter((cropType) => CROP_KC[cropType] === null)).toEqual(['other']);
  });

  it('has only values that the Kc field accepts', () => {
    expect(
      Object.values(CROP_KC).filter(
        (cropKc) => cropKc !== null && !isWithinRange(cropKc, NUMBER_FIELDS.cropKc.range),
      ),
    ).toEqual([]);
  });
});
