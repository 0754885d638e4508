import { createRandomGenerator } from '@/domain/math/random';

// The C++ standard, [rand.predef], requires this value of minstd_rand.
it('reaches the state 399268537 after 10,000 draws from seed 1', () => {
  const values = Array.from({ length: 10_000 }, createRandomGenerator(1));

  expect(Math.round(values.at(-1)! * (2 ** 31 - 1))).toBe(399_268_537);
});
