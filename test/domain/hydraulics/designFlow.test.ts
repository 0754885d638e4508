import { getFlowSource, selectDesignFlow } from '@/domain/hydraulics/designFlow';
import { buildEquipment, buildProject, buildProjectInput } from '@/test/fixtures/builders';

const DEMAND = { usedMonth: 6, dailyVolumeM3: 10, psh: 4, et0MmDay: null, etcMmDay: null };

describe('selectDesignFlow', () => {
  it.each([
    { wellYieldM3h: null, pumpFlowM3h: null, flowM3h: 2.5, pumpingHours: 4 },
    { wellYieldM3h: 3, pumpFlowM3h: null, flowM3h: 2.5, pumpingHours: 4 },
    { wellYieldM3h: 2, pumpFlowM3h: null, flowM3h: 2, pumpingHours: 5 },
    { wellYieldM3h: 2, pumpFlowM3h: 5, flowM3h: 5, pumpingHours: 2 },
    { wellYieldM3h: 0.5, pumpFlowM3h: null, flowM3h: 0.5, pumpingHours: 12 },
  ])(
    'returns $flowM3h m³/h for $pumpingHours h with yield $wellYieldM3h and pump $pumpFlowM3h',
    ({ wellYieldM3h, pumpFlowM3h, ...expected }) => {
      expect(
        selectDesignFlow(
          buildProjectInput({ wellYieldM3h, equipment: buildEquipment({ pumpFlowM3h }) }),
          DEMAND,
        ),
      ).toEqual(expected);
    },
  );
});

describe('getFlowSource', () => {
  it('returns wellYield for a flow that the yield lowered', () => {
    const { input, result } = buildProject({ wellYieldM3h: 2 });

    expect(getFlowSource(input, result)).toBe('wellYield');
  });

  it('returns sunHours for a stored flow above the yield', () => {
    const { input, result } = buildProject();

    expect(getFlowSource({ ...input, wellYieldM3h: 2 }, result)).toBe('sunHours');
  });
});
