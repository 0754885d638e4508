import * as fc from 'fast-check';
import { getPumpCurve } from '@/domain/plan/pumpCurve';
import { simulateDailySuppliesM3 } from '@/domain/plan/simulateSupply';
import { buildFieldArbitrary } from '@/test/fixtures/arbitraries';
import { STANDARD_PUMP_CLASSES } from '@/types/sizingResult';

fc.configureGlobal({ seed: 20_260_314, numRuns: 500 });

describe('simulateDailySuppliesM3', () => {
  it('counts the design flow in saturated steps and 0 in stalled steps', () => {
    const system = {
      installedWp: 2000,
      derate: 0.8,
      pumpKw: 1,
      flowM3h: 3,
      curve: getPumpCurve('helicalRotor'),
      wellYieldM3h: null,
    };

    expect(
      simulateDailySuppliesM3(
        {
          days: [
            [1, 0.7, 0.1],
            [0.1, 0, 0],
          ],
          stepDurationH: 2,
        },
        system,
      ),
    ).toEqual([12, 0]);
  });

  it('never exceeds the design flow or the well yield', () => {
    const systemArbitrary = fc.record({
      installedWp: fc.integer({ min: 50, max: 100_000 }),
      derate: buildFieldArbitrary('derate'),
      pumpKw: buildFieldArbitrary('pumpPowerKw'),
      flowM3h: buildFieldArbitrary('pumpFlowM3h'),
      curve: fc.constantFrom(...STANDARD_PUMP_CLASSES).map(getPumpCurve),
      wellYieldM3h: fc.option(buildFieldArbitrary('wellYieldM3h')),
    });

    fc.assert(
      fc.property(systemArbitrary, fc.integer({ min: 0, max: 1400 }), (system, irradianceWM2) => {
        const [hourlyVolumeM3] = simulateDailySuppliesM3(
          { days: [[irradianceWM2 / 1000]], stepDurationH: 1 },
          system,
        );

        expect(hourlyVolumeM3).toBeLessThanOrEqual(Math.min(system.flowM3h, system.wellYieldM3h ?? Infinity));
      }),
    );
  });
});
