import { listMaterials } from '@/domain/quote/materials';
import { computeQuoteTotal, hasStalePrice, listQuoteLines } from '@/domain/quote/quoteLines';
import { EMPTY_QUOTE } from '@/domain/quote/quoteUpdates';
import { buildEquipment, buildProject, buildQuote, buildStandardPipe } from '@/test/fixtures/builders';
import { MATERIAL_IDS, type Quote } from '@/types/quote';
import type { UnitSystem } from '@/types/settings';

type Row = [quantity: number, unitPriceMinor: number | null];

/** 2 panels and 50 m of pipe. */
const PROJECT = buildProject(buildStandardPipe('pvc', 'pvcMetric-40'));

function sumCustomLines(rows: Row[], monthlyCostMinor: number | null = null) {
  const customLines = rows.map(([quantity, unitPriceMinor]) => ({
    id: '',
    description: '',
    quantity,
    unitPriceMinor,
  }));
  const quote = { ...EMPTY_QUOTE, customLines, monthlyCostMinor };
  return computeQuoteTotal(listQuoteLines([], quote, 'metric'), quote);
}

function listLines(quote: Quote, unitSystem: UnitSystem = 'metric', project = PROJECT) {
  return listQuoteLines(listMaterials(project), quote, unitSystem);
}

describe('totalMinor', () => {
  // prettier-ignore
  it.each<[string, Row[], string]>([
    ['0.10 + 0.20', [[1, 10], [1, 20]], '30'],
    ['3 × 1.15', [[3, 115]], '345'],
    ['2.5 × 0.05, rounded half up', [[2.5, 5]], '13'],
    ['1.15 × 1.00', [[1.15, 100]], '115'],
    ['85,000,000 guaraníes', [[12, 125_000_000], [1, 6_160_000_000], [240, 3_500_000]], '8500000000'],
    ['the largest price and quantity, plus 0.01', [[100_000, 1e12], [1, 1]], '100000000000000001'],
  ])('is exact for %s', (_, rows, expectedDigits) => {
    expect(String(sumCustomLines(rows).totalMinor)).toBe(expectedDigits);
  });

  it('omits an excluded material', () => {
    const quote: Quote = { ...buildQuote(PROJECT, { panel: 180, tank: 5400 }), excludedIds: ['tank'] };

    expect(Number(computeQuoteTotal(listLines(quote), quote).totalMinor)).toBe(36_000);
  });

  it('is the same in both unit systems for a priced length', () => {
    const quote = buildQuote(PROJECT, { pipe: 5.2 });

    expect(Number(computeQuoteTotal(listLines(quote, 'us'), quote).totalMinor)).toBe(26_000);
  });
});

describe('paybackMonths', () => {
  it('is the total divided by monthlyCostMinor', () => {
    expect(sumCustomLines([[1, 1_245_000]], 40_000).paybackMonths).toBe(31.125);
  });

  it('counts a price of 0 as a price', () => {
    // prettier-ignore
    expect(sumCustomLines([[1, 80_000], [1, 0]], 40_000).paybackMonths).toBe(2);
  });

  it('is null while a line has no price', () => {
    // prettier-ignore
    expect(sumCustomLines([[1, 80_000], [1, null]], 40_000).paybackMonths).toBeNull();
  });

  describe('with every material priced for 400 W panels', () => {
    const zeroPrices = Object.fromEntries(MATERIAL_IDS.map((id) => [id, 0]));
    const quote = { ...buildQuote(PROJECT, { ...zeroPrices, pump: 800 }), monthlyCostMinor: 40_000 };
    const editedProject = buildProject({ ...PROJECT.input, panelWp: 550 });

    it('is null while a price is stale', () => {
      expect(computeQuoteTotal(listLines(quote, 'metric', editedProject), quote).paybackMonths).toBeNull();
    });

    it('ignores the stale price of an excluded material', () => {
      const lines = listLines({ ...quote, excludedIds: ['panel', 'mounting'] }, 'metric', editedProject);

      expect(computeQuoteTotal(lines, quote).paybackMonths).toBe(2);
    });
  });

  it('is null for a monthlyCostMinor of 0', () => {
    expect(sumCustomLines([[1, 80_000]], 0).paybackMonths).toBeNull();
  });
});

it('rounds an unpriced length up to whole feet in US units', () => {
  // 50 m is 164.04 ft.
  expect(listLines(EMPTY_QUOTE, 'us').find(({ id }) => id === 'pipe')?.quantity).toBe(165);
});

it.each([
  { name: 'name', change: { name: 'Renamed' }, expectedIds: [] },
  { name: 'panel count', change: { equipment: buildEquipment({ panelCount: 5 }) }, expectedIds: [] },
  { name: 'panel rating', change: { panelWp: 550 }, expectedIds: ['panel', 'mounting'] },
  { name: 'pump flow', change: { equipment: buildEquipment({ pumpFlowM3h: 2 }) }, expectedIds: ['pump'] },
  { name: 'storage', change: { storageDays: 5 }, expectedIds: ['tank'] },
  {
    name: 'pipe size',
    change: buildStandardPipe('pvc', 'pvcMetric-32'),
    expectedIds: ['pump', 'pipe', 'checkValve'],
  },
])('marks the prices of $expectedIds as stale after a change of the $name', ({ change, expectedIds }) => {
  const quote = buildQuote(PROJECT, Object.fromEntries(MATERIAL_IDS.map((id) => [id, 1])));

  const lines = listLines(quote, 'metric', buildProject({ ...PROJECT.input, ...change }));

  expect(lines.filter(hasStalePrice).map(({ id }) => id)).toEqual(expectedIds);
});
