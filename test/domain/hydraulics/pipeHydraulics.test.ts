import {
  computeFrictionLossM,
  computePipeHydraulics,
  computePressureBar,
} from '@/domain/hydraulics/pipeHydraulics';
import { buildProjectInput } from '@/test/fixtures/builders';
import { FRICTION_TABLE } from '@/test/fixtures/frictionTable';

const M3H_PER_GPM = 0.2271247;
const DUTY = { ...buildProjectInput({ staticHeadM: 30, pipeLengthM: 50 }), flowM3h: 2.5 };

describe('computeFrictionLossM', () => {
  it.each(FRICTION_TABLE)('matches the published table for $nominalSizeIn inch pipe', (column) => {
    column.flowsGpm.forEach((flowGpm, index) => {
      const expectedLossM = column.lossesFtPer100Ft[index];

      const lossM = computeFrictionLossM({
        flowM3h: flowGpm * M3H_PER_GPM,
        lengthM: 100,
        diameterMm: column.diameterMm,
        roughnessCoefficient: 150,
      });

      // The table has two decimals, and its cells scatter by several percent around a power law.
      expect(Math.abs(lossM - expectedLossM)).toBeLessThan(Math.max(0.06 * expectedLossM, 0.025));
    });
  });
});

describe('computePressureBar', () => {
  it('returns 9.81 bar for 100 m', () => {
    expect(computePressureBar(100)).toBeCloseTo(9.81, 9);
  });
});

// The expected values were calculated separately from the formulas, and are compared to their last digit.
describe('computePipeHydraulics', () => {
  it('divides the flow by the cross-section for velocityMs', () => {
    expect(computePipeHydraulics(DUTY, 50).velocityMs).toBeCloseTo(0.3537, 4);
  });

  it.each([
    ['pvc', 0.1527],
    ['hdpe', 0.1735],
    ['steel', 0.2308],
  ] as const)('uses the C factor of %s for frictionM', (pipeMaterial, expectedM) => {
    expect(computePipeHydraulics({ ...DUTY, pipeMaterial }, 50).frictionM).toBeCloseTo(expectedM, 4);
  });

  it('reports minor losses apart from frictionM', () => {
    expect(computePipeHydraulics({ ...DUTY, minorLossPct: 50 }, 50)).toMatchObject({
      frictionM: expect.closeTo(0.1527, 4),
      minorLossM: expect.closeTo(0.0763, 4),
    });
  });

  it('adds static head, drawdown and outlet head for nonFrictionHeadM', () => {
    expect(computePipeHydraulics({ ...DUTY, drawdownM: 5, outletHeadM: 10 }, 50).nonFrictionHeadM).toBe(45);
  });

  it('adds every head and loss for tdhM', () => {
    expect(computePipeHydraulics({ ...DUTY, drawdownM: 5, outletHeadM: 10 }, 50).tdhM).toBeCloseTo(45.168, 3);
  });

  it('converts tdhM to pressureBar', () => {
    expect(computePipeHydraulics(DUTY, 50).pressureBar).toBeCloseTo(2.959, 3);
  });
});
