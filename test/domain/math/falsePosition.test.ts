import { findZeroCrossing } from '@/domain/math/falsePosition';

const RANGE = { min: 1, max: 1000 };

describe('findZeroCrossing', () => {
  it.each<[string, number, (value: number) => number]>([
    ['is convex', 45, (value) => value ** 2 - 2000],
    ['is concave', 149, (value) => Math.log(value) - 5],
    ['is 0 on a plateau', 300, (value) => Math.floor(value / 100) - 3],
    ['is a step', 777, (value) => (value < 777 ? -1 : 1e6)],
    ['is always positive', 1, () => 1],
    ['is always negative', 1000, () => -1],
  ])('returns for a margin that %s the value %i', (_name, expected, computeMargin) => {
    expect(findZeroCrossing(RANGE, computeMargin)).toBe(expected);
  });

  it('evaluates a linear margin only at the bounds and on each side of its root', () => {
    const computeMargin = jest.fn((value: number) => value - 250.2);

    findZeroCrossing(RANGE, computeMargin);

    expect(computeMargin.mock.calls.flat()).toEqual([1, 1000, 250, 251]);
  });
});
