import * as fc from 'fast-check';
import { listNonFinitePaths, listSweepFailures, SCENARIOS } from '@/scripts/sweepRegions';
import { regionArbitrary } from '@/test/fixtures/arbitraries';
import { buildRegion } from '@/test/fixtures/builders';
import { KIPNUK, LIMA } from '@/test/fixtures/bundledRegions';

const SAMPLED_REGIONS = [KIPNUK, LIMA, ...fc.sample(regionArbitrary, { seed: 20_260_314, numRuns: 200 })];
const [HERD_SCENARIO] = SCENARIOS;

describe('a seeded sample of the regions', () => {
  it.each(SCENARIOS)('has finite figures and enough panels for the $name scenario', (scenario) => {
    expect(SAMPLED_REGIONS.flatMap((region) => listSweepFailures(scenario, region))).toEqual([]);
  });
});

describe('listSweepFailures', () => {
  it('reports a target month whose PSH is too low to start the pump', () => {
    const region = buildRegion({ psh: [5, 5, 5, 5, 5, 0.3, 5, 5, 5, 5, 5, 5] });

    expect(listSweepFailures(HERD_SCENARIO, region)).toEqual([expect.stringContaining('target month 6')]);
  });

  it('reports a missing plan', () => {
    expect(listSweepFailures({ ...HERD_SCENARIO, pipeDiameterMm: 10 }, LIMA)).toEqual([
      expect.stringContaining('installationPlan is null'),
    ]);
  });
});

describe('listNonFinitePaths', () => {
  it('finds NaN and infinities at any depth', () => {
    expect(listNonFinitePaths({ psh: NaN, et0MmDay: null, plan: { supply: [1, Infinity] } })).toEqual([
      'result.psh',
      'result.plan.supply.1',
    ]);
  });
});
