import { findLimitingPart, findSufficientTankVolumeM3 } from '@/domain/plan/supplyDiagnosis';
import { buildEquipment, buildProject, buildRegion } from '@/test/fixtures/builders';
import { FORT_WORTH } from '@/test/fixtures/bundledRegions';

describe('findLimitingPart', () => {
  // 0.7 m³/h cannot pump 10 m³ in the hours of daylight.
  it.each([
    ['well', { wellYieldM3h: 0.7 }],
    ['well', { wellYieldM3h: 0.7, equipment: buildEquipment({ pumpFlowM3h: 3 }) }],
    ['pump', { equipment: buildEquipment({ pumpFlowM3h: 0.7 }) }],
    ['panels', { equipment: buildEquipment({ panelCount: 1 }) }],
  ])('returns %s for %j', (expected, overrides) => {
    const project = buildProject(overrides);

    expect(findLimitingPart(project, project.result.installationPlan!)).toBe(expected);
  });
});

describe('findSufficientTankVolumeM3', () => {
  function buildProjectWithTank(tankVolumeM3: number) {
    return buildProject({
      region: buildRegion(FORT_WORTH),
      panelWp: 100,
      equipment: buildEquipment({ panelCount: 10, tankVolumeM3 }),
    });
  }

  it('returns the smallest volume with at most 7 shortage days', () => {
    const project = buildProjectWithTank(10);

    const volumeM3 = findSufficientTankVolumeM3(project, project.result.installationPlan!)!;

    const meetsLimit = [volumeM3 - 1, volumeM3].map(
      (candidateM3) => buildProjectWithTank(candidateM3).result.installationPlan!.shortageDaysPerYear! <= 7,
    );
    expect(meetsLimit).toEqual([false, true]);
  });

  it('returns null when ten days of storage are not enough', () => {
    const project = buildProject({ wellYieldM3h: 0.7 });

    expect(findSufficientTankVolumeM3(project, project.result.installationPlan!)).toBeNull();
  });
});
