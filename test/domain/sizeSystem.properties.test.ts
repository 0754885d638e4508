import * as fc from 'fast-check';
import { sizeSystem } from '@/domain/sizeSystem';
import { listNonFinitePaths } from '@/scripts/sweepRegions';
import {
  projectInputArbitrary,
  regionArbitrary,
  staticHeadArbitrary,
  volumeArbitrary,
} from '@/test/fixtures/arbitraries';

fc.configureGlobal({ seed: 20_260_314, numRuns: 200 });

const projectArbitrary = fc.record({ input: projectInputArbitrary, region: regionArbitrary });

describe('sizeSystem over the valid input ranges', () => {
  it('returns no NaN or infinity', () => {
    fc.assert(
      fc.property(projectArbitrary, ({ input, region }) => {
        expect(listNonFinitePaths(sizeSystem(input, region))).toEqual([]);
      }),
    );
  });

  it('never returns a smaller array for more water', () => {
    fc.assert(
      fc.property(
        projectArbitrary,
        fc.tuple(volumeArbitrary, volumeArbitrary),
        ({ input, region }, volumesM3) => {
          const computeArrayWp = (directVolumeM3: number) =>
            sizeSystem({ ...input, demandMethod: 'direct', directVolumeM3 }, region).arrayWp;

          expect(computeArrayWp(Math.max(...volumesM3))).toBeGreaterThanOrEqual(
            computeArrayWp(Math.min(...volumesM3)),
          );
        },
      ),
    );
  });

  it('never returns a smaller array for more head', () => {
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
