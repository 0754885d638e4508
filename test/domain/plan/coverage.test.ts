import { listDeficitMonths, listDemandMonths } from '@/domain/plan/coverage';

const BALANCE = {
  monthlySupplyM3Day: [9, 5, 4.9, 0, 3, 3, 3, 3, 3, 3, 3, 1],
  monthlyDemandM3Day: [5, 5, 5, 0, 0, 0, 0, 0, 0, 0, 0, 5],
};

describe('listDemandMonths', () => {
  it('lists the months whose demand is above 0', () => {
    expect(listDemandMonths(BALANCE)).toEqual([1, 2, 3, 12]);
  });
});

describe('listDeficitMonths', () => {
  it('lists the months whose supply is strictly below demand', () => {
    expect(listDeficitMonths(BALANCE)).toEqual([3, 12]);
  });
});
