import { MONTHS } from '@/constants/months';
import { planInstallation } from '@/domain/plan/installationPlan';
import { simulateSupply } from '@/domain/plan/simulateSupply';
import { sizeSystem } from '@/domain/sizeSystem';
import { listNonFinitePaths } from '@/scripts/sweepRegions';
import { buildCropInput, buildLivestockInput, buildProjectInput } from '@/test/fixtures/builders';
import { KIPNUK, LIMA, LUBBOCK, PERGAMINO } from '@/test/fixtures/bundledRegions';
import type { ProjectInput } from '@/types/project';
import type { Region } from '@/types/region';
import type { InstallationPlan } from '@/types/sizingResult';

type ArrayChoice = { tiltDeg: number; arrayWp?: number };

function buildPlan(input: ProjectInput, region: Region): InstallationPlan {
  return planInstallation(input, region, sizeSystem(input, region));
}

function simulateProject(input: ProjectInput, region: Region, array: ArrayChoice): number[] {
  return simulateSupply({
    ...sizeSystem(input, region),
    latitudeDeg: region.lat,
    monthlyPsh: region.psh,
    derate: input.derate,
    ...array,
  });
}

describe('targetMonths', () => {
  it.each(['lowest', 'critical'] as const)('are all twelve for livestock in %s mode', (designMonthMode) => {
    expect(buildPlan(buildLivestockInput({ designMonthMode }), PERGAMINO).targetMonths).toEqual(MONTHS);
  });

  it('are the design month alone in fixed mode', () => {
    const input = buildLivestockInput({ designMonthMode: 'fixed', designMonth: 3 });

    expect(buildPlan(input, PERGAMINO).targetMonths).toEqual([3]);
  });

  it('are the lowest-sun month alone for a crop in lowest mode', () => {
    expect(buildPlan(buildCropInput({ designMonthMode: 'lowest' }), PERGAMINO).targetMonths).toEqual([6]);
  });

  it('are the irrigation months for a crop in critical mode', () => {
    const input = buildCropInput({ designMonthMode: 'critical', irrigationMonths: [12, 1, 6] });

    expect(buildPlan(input, PERGAMINO).targetMonths).toEqual([1, 6, 12]);
  });

  it('are the irrigation months when lowest mode resolves to critical', () => {
    const input = buildCropInput({ designMonthMode: 'lowest', irrigationMonths: [1, 2] });

    expect(buildPlan(input, PERGAMINO).targetMonths).toEqual([1, 2]);
  });

  it('exclude an irrigation month whose ET0 is 0', () => {
    const input = buildCropInput({ designMonthMode: 'critical', irrigationMonths: [1, 7] });

    expect(buildPlan(input, KIPNUK).targetMonths).toEqual([7]);
  });
});

describe('tiltDeg', () => {
  it.each([LIMA, LUBBOCK, PERGAMINO])('maximises the worst month at arrayWp in $name.en', (region) => {
    const input = buildProjectInput();
    const computeWorstSupply = (tiltDeg: number) => Math.min(...simulateProject(input, region, { tiltDeg }));

    const { tiltDeg } = buildPlan(input, region);

    expect(computeWorstSupply(tiltDeg)).toBe(
      Math.max(...[10, 15, 20, 25, 30, 35, 40, 45, 50].map(computeWorstSupply)),
    );
  });

  it.each([
    [6, 10],
    [12, 50],
  ])('for month %i alone in Lubbock is the bound of %i°', (designMonth, expectedDeg) => {
    const input = buildProjectInput({ designMonthMode: 'fixed', designMonth });

    expect(buildPlan(input, LUBBOCK).tiltDeg).toBe(expectedDeg);
  });

  it('is lower for a crop, whose demand peaks in summer, than for livestock', () => {
    const cropPlan = buildPlan(buildCropInput({ designMonthMode: 'critical' }), PERGAMINO);

    expect(cropPlan.tiltDeg).toBeLessThan(buildPlan(buildLivestockInput(), PERGAMINO).tiltDeg);
  });
});

describe('azimuthDeg', () => {
  it('is north in the southern hemisphere', () => {
    expect(buildPlan(buildProjectInput(), LIMA).azimuthDeg).toBe(0);
  });

  it('is south in the northern hemisphere', () => {
    expect(buildPlan(buildProjectInput(), LUBBOCK).azimuthDeg).toBe(180);
  });
});

describe('panelCount', () => {
  const smallPanelInput = buildProjectInput({ directVolumeM3: 10, panelWp: 100 });

  it("exceeds the 9 panels of 850 Wp under Lima's winter overcast", () => {
    const plan = buildPlan(smallPanelInput, LIMA);

    expect(plan.minimumPanelCount).toBe(9);
    expect(plan.panelCount).toBeGreaterThan(9);
  });

  it('equals the 8 panels of 780 Wp in Lubbock', () => {
    expect(buildPlan(smallPanelInput, LUBBOCK)).toMatchObject({ minimumPanelCount: 8, panelCount: 8 });
  });

  it.each([10, 2000])('is the lowest count that supplies 110%% of %i m³/day', (directVolumeM3) => {
    const input = buildProjectInput({ directVolumeM3, pipeDiameterMm: 500, panelWp: 50 });

    const { panelCount, tiltDeg } = buildPlan(input, LIMA);

    const computeWorstSupply = (count: number) =>
      Math.min(...simulateProject(input, LIMA, { tiltDeg, arrayWp: count * 50 }));
    expect(computeWorstSupply(panelCount)).toBeGreaterThanOrEqual(1.1 * directVolumeM3);
    expect(computeWorstSupply(panelCount - 1)).toBeLessThan(1.1 * directVolumeM3);
  });

  it('stops at twice minimumPanelCount when the pump cannot meet the demand', () => {
    const sizing = { usedMonth: 7, flowM3h: 0.1, tdhM: 30, pumpKw: 0.4, arrayWp: 500 };

    expect(planInstallation(smallPanelInput, LIMA, sizing)).toMatchObject({
      minimumPanelCount: 5,
      panelCount: 10,
    });
  });
});

describe('monthlySupplyM3Day', () => {
  it('is the simulation of the installed panels in all twelve months', () => {
    const input = buildProjectInput({ designMonthMode: 'fixed', designMonth: 1, panelWp: 400 });

    const { monthlySupplyM3Day, tiltDeg, panelCount } = buildPlan(input, LIMA);

    expect(monthlySupplyM3Day).toEqual(simulateProject(input, LIMA, { tiltDeg, arrayWp: panelCount * 400 }));
  });
});

describe('tankVolumeM3', () => {
  it.each([
    [3, 3.2, 9.6],
    [3, 6.6, 20],
    [0.5, 20.2, 11],
  ])('for %p days of %p m³ is %p', (storageDays, directVolumeM3, expectedM3) => {
    expect(buildPlan(buildProjectInput({ storageDays, directVolumeM3 }), LIMA).tankVolumeM3).toBe(expectedM3);
  });

  it('holds the highest demand of the target months, not that of the design month', () => {
    const input = buildCropInput({ designMonthMode: 'critical', storageDays: 1 });

    // July is critical with 36.9 m³, but February needs 5.11 mm × 10 ÷ 0.9 = 56.8 m³.
    expect(buildPlan(input, LIMA).tankVolumeM3).toBe(57);
  });

  it('ignores a higher demand outside the target months', () => {
    const input = buildCropInput({ designMonthMode: 'fixed', designMonth: 7, storageDays: 1 });

    expect(buildPlan(input, LIMA).tankVolumeM3).toBe(37);
  });
});

describe('pipePressureBar', () => {
  it('is 0.0981 bar per metre of TDH', () => {
    const sizing = { usedMonth: 7, flowM3h: 3, tdhM: 50, pumpKw: 1, arrayWp: 1250 };

    expect(planInstallation(buildProjectInput(), LIMA, sizing).pipePressureBar).toBeCloseTo(4.905, 9);
  });
});

describe('a negligible demand', () => {
  it('gets one panel and no tank when no month is a target', () => {
    const plan = buildPlan(buildCropInput({ designMonthMode: 'fixed', designMonth: 1 }), KIPNUK);

    expect(plan).toMatchObject({
      targetMonths: [],
      panelCount: 1,
      tiltDeg: 10,
      tankVolumeM3: 0,
      monthlySupplyM3Day: Array(12).fill(0),
    });
  });

  it.each([0, Number.MIN_VALUE, 1e-320])('of %p m³/day gets a finite plan', (directVolumeM3) => {
    expect(listNonFinitePaths(buildPlan(buildProjectInput({ directVolumeM3 }), LIMA))).toEqual([]);
  });
});
