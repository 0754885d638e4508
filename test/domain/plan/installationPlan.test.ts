import { MONTHS } from '@/constants/months';
import { sizeSystem } from '@/domain/sizeSystem';
import {
  buildCropDemand,
  buildDirectDemand,
  buildEquipment,
  buildLivestockDemand,
  buildPeopleDemand,
  buildProjectInput,
  buildRegion,
} from '@/test/fixtures/builders';
import { buildMonthlyValues } from '@/test/fixtures/buildPlan';
import { FORT_WORTH, LIMA } from '@/test/fixtures/bundledRegions';
import type { ProjectInput } from '@/types/project';
import type { Region } from '@/types/region';

function computePlan(overrides: Partial<ProjectInput> = {}, region: Region = buildRegion()) {
  return sizeSystem(buildProjectInput(overrides), region).installationPlan!;
}

describe('targetMonths', () => {
  it.each<[string, Partial<ProjectInput>, readonly number[]]>([
    ['a constant demand', {}, MONTHS],
    ['a fixed month', { designMonthMode: 'fixed', designMonth: 3 }, [3]],
    ['a seasonal demand', { demands: [buildDirectDemand(5, { activeMonths: [5, 6] })] }, [5, 6]],
    ['a crop in lowest mode', { demands: [buildCropDemand()] }, [6]],
    ['a crop and people in lowest mode', { demands: [buildCropDemand(), buildPeopleDemand(5)] }, MONTHS],
    [
      'a crop in critical mode',
      { designMonthMode: 'critical', demands: [buildCropDemand({ activeMonths: [1, 6] })] },
      [1, 6],
    ],
  ])('for %s', (_name, overrides, expected) => {
    expect(computePlan(overrides).targetMonths).toEqual(expected);
  });
});

describe('orientation', () => {
  it.each([
    [LIMA, 0],
    [FORT_WORTH, 180],
  ])('faces the equator %#', (region, expected) => {
    expect(computePlan({}, region).azimuthDeg).toBe(expected);
  });

  // The optimum is near latitude − declination: 33° + 23° in December and 33° − 23° in June.
  it.each([
    [12, 50],
    [6, 10],
  ])('selects for month %i at 33° N a tilt of %i°', (designMonth, expected) => {
    expect(computePlan({ designMonthMode: 'fixed', designMonth }, FORT_WORTH).tiltDeg).toBe(expected);
  });
});

describe('panelCount', () => {
  it('is the lowest count that supplies 110% of the demand in every month', () => {
    const { panelCount } = computePlan({ panelWp: 50, storageDays: 10 }, LIMA);

    const meetsRatio = [panelCount - 1, panelCount].map((count) => {
      const plan = computePlan({ panelWp: 50, equipment: buildEquipment({ panelCount: count }) }, LIMA);
      return Math.min(...plan.monthlySupplyM3Day) >= 11;
    });
    expect(meetsRatio).toEqual([false, true]);
  });

  it('is the lowest count with shortages on at most 5% of the days, for a one-day tank', () => {
    const input = { panelWp: 50, storageDays: 1 };
    const { panelCount } = computePlan(input, FORT_WORTH);

    const meetsLimit = [panelCount - 1, panelCount].map(
      (count) =>
        computePlan({ ...input, equipment: buildEquipment({ panelCount: count }) }, FORT_WORTH)
          .shortageDaysPerYear! <= 18.25,
    );
    expect(meetsLimit).toEqual([false, true]);
  });

  it('exceeds twice minimumPanelCount only as far as a deficit requires', () => {
    const input = { wellYieldM3h: 1.1, panelWp: 50 };
    const { panelCount, minimumPanelCount } = computePlan(input);

    const meetsDemand = [2 * minimumPanelCount, panelCount - 1, panelCount].map(
      (count) =>
        Math.min(
          ...computePlan({ ...input, equipment: buildEquipment({ panelCount: count }) }).monthlySupplyM3Day,
        ) >= 10,
    );
    expect(meetsDemand).toEqual([false, false, true]);
  });

  it('is 1 when one panel saturates a pump that cannot meet the demand', () => {
    // 0.2 m³/h at 30 m needs 46 Wp.
    expect(computePlan({ wellYieldM3h: 0.2, panelWp: 400 }).panelCount).toBe(1);
  });

  it('is no higher for the fixed lowest-sun month than for the whole year', () => {
    const input = { panelWp: 50, storageDays: 2 };

    const fixedPlan = computePlan({ ...input, designMonthMode: 'fixed', designMonth: 12 }, FORT_WORTH);

    expect(fixedPlan.panelCount).toBeLessThanOrEqual(computePlan(input, FORT_WORTH).panelCount);
  });

  it('is twice minimumPanelCount when no count meets the demand', () => {
    // 0.5 m³/h at 30 m needs 114 Wp.
    expect(computePlan({ wellYieldM3h: 0.5, panelWp: 50 })).toMatchObject({
      minimumPanelCount: 3,
      panelCount: 6,
    });
  });
});

describe('tankVolumeM3', () => {
  it('holds storageDays of the hottest month, rounded up to two significant digits', () => {
    const region = buildRegion({ monthlyTemperatureC: buildMonthlyValues(15, { 1: 27 }) });

    // 3 × 10 m³ × 1.35 = 40.5 m³.
    expect(computePlan({ demands: [buildLivestockDemand({ beef: 200 })] }, region).tankVolumeM3).toBe(41);
  });

  it('is null when outletType is emitters, even with a tank override', () => {
    const plan = computePlan({
      demands: [buildCropDemand()],
      outletType: 'emitters',
      equipment: buildEquipment({ tankVolumeM3: 5 }),
    });

    expect(plan.tankVolumeM3).toBeNull();
  });
});

it('returns a null shortageDaysPerYear when every demand is a crop', () => {
  expect(computePlan({ demands: [buildCropDemand(), buildCropDemand()] }).shortageDaysPerYear).toBeNull();
});

it('uses each override of equipment', () => {
  const overrides = { panelCount: 1, tiltDeg: 5, tankVolumeM3: 12.5 };

  expect(computePlan({ equipment: buildEquipment(overrides) })).toMatchObject(overrides);
});

it('returns no plan for a pump above 100 kW', () => {
  expect(
    computePlan({ demands: [buildDirectDemand(900)], staticHeadM: 120, pipeDiameterMm: 400 }),
  ).toBeNull();
});
