import { MONTHS } from '@/constants/months';
import { formatMonthRanges } from '@/presenters/months';
import { buildLocalizer } from '@/test/i18n/buildLocalizer';

it.each([
  [[...MONTHS], 'all year'],
  [[6, 7, 8, 9, 10, 11], 'June to November'],
  [[1, 2, 3, 10, 11, 12], 'October to March'],
  [[1, 12], 'December and January'],
  [[2, 5, 6, 7, 9], 'February, May to July and September'],
])('formats %j as %j', (months, expected) => {
  expect(formatMonthRanges(months, buildLocalizer())).toBe(expected);
});
