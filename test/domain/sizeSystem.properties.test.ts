import * as fc from 'fast-check';
import { sizeSystem } from '@/domain/sizeSystem';
import { listNonFinitePaths } from '@/scripts/sweepRegions';
import { projectInputArbitrary, regionArbitrary, buildFieldArbitrary } from '@/test/fixtures/arbitraries';
import { buildDirectDemand, buildEquipment, buildProjectInput } from '@/test/fixtures/builders';

fc.configureGlobal({ seed: 20_260_314, numRuns: 200 });

const volumeArbitrary = buildFieldArbitrary('directVolumeM3');
const staticHeadArbitrary = buildFieldArbitrary('staticHeadM');
const projectArbitrary = fc.record({ input: projectInputArbitrary, region: regionArbitrary });

describe('sizeSystem over the valid input ranges', () => {
  it('returns no NaN or infinity', () => {
    fc.assert(
      fc.property(projectArbitrary, ({ input, region }) => {
        expect(listNonFinitePaths(sizeSystem(input, region))).toEqual([]);
      }),
    );
  });

  it('never returns a smaller array for a larger directVolumeM3', () => {
    fc.assert(
      fc.property(
        projectArbitrary,
        fc.tuple(volumeArbitrary, volumeArbitrary),
        ({ input, region }, volumesM3) => {
          const computeArrayWp = (directVolumeM3: number) =>
            sizeSystem({ ...input, demands: [buildDirectDemand(directVolumeM3)] }, region).arrayWp;

          expect(computeArrayWp(Math.max(...volumesM3))).toBeGreaterThanOrEqual(
            computeArrayWp(Math.min(...volumesM3)),
          );
        },
      ),
    );
  });

  it('never returns a smaller array for a larger staticHeadM', () => {
    fc.assert(
      fc.property(
        projectArbitrary,
        fc.tuple(staticHeadArbitrary, staticHeadArbitrary),
        ({ input, region }, headsM) => {
          const computeArrayWp = (staticHeadM: number) =>
            sizeSystem({ ...input, staticHeadM }, region).arrayWp;

          expect(computeArrayWp(Math.max(...headsM))).toBeGreaterThanOrEqual(
            computeArrayWp(Math.min(...headsM)),
          );
        },
      ),
    );
  });

  it.each(['panelCount', 'tankVolumeM3'] as const)(
    'never returns more shortage days for a larger %s',
    (field) => {
      const equipmentArbitrary = fc.record({
        pumpFlowM3h: fc.integer({ min: 1, max: 6 }),
        panelCount: fc.integer({ min: 1, max: 20 }),
        tankVolumeM3: fc.integer({ min: 1, max: 60 }),
      });

      fc.assert(
        fc.property(
          regionArbitrary,
          equipmentArbitrary,
          fc.integer({ min: 1, max: 10 }),
          (region, overrides, increase) => {
            const computeShortageDays = (value: number) => {
              const input = buildProjectInput({
                panelWp: 100,
                equipment: buildEquipment({ ...overrides, [field]: value }),
              });
              return sizeSystem(input, region).installationPlan!.shortageDaysPerYear!;
            };

            expect(computeShortageDays(overrides[field] + increase)).toBeLessThanOrEqual(
              computeShortageDays(overrides[field]),
            );
          },
        ),
      );
    },
  );

  it('never installs panels that total less than arrayWp', () => {
    fc.assert(
      fc.property(projectArbitrary, ({ input, region }) => {
        const { arrayWp, installationPlan } = sizeSystem(input, region);
        fc.pre(installationPlan !== null);

        expect(installationPlan.panelCount * input.panelWp).toBeGreaterThanOrEqual(arrayWp);
      }),
    );
  });
});
