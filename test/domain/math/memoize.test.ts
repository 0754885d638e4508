import { memoizeByNumber } from '@/domain/math/memoize';

it('computes each argument once, even when the result is null', () => {
  const compute = jest.fn((key: number) => (key === 0 ? null : 2 * key));

  const results = [0, 3, 0, 3].map(memoizeByNumber(compute));

  expect(results).toEqual([null, 6, null, 6]);
  expect(compute).toHaveBeenCalledTimes(2);
});
