import {
  listShortageErrorsDays,
  listSupplyErrorsPct,
  summarizeErrors,
} from '@/scripts/accuracy/measureErrors';

it('simulates the monthly supply within a mean absolute error of 7% of the hourly reference', () => {
  expect(summarizeErrors(listSupplyErrorsPct()).meanAbsolute).toBeLessThanOrEqual(7);
});

it('simulates shortageDaysPerYear within a mean absolute error of 4 days of the daily reference', () => {
  expect(summarizeErrors(listShortageErrorsDays()).meanAbsolute).toBeLessThanOrEqual(4);
});
