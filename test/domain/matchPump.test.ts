import { matchPump } from '@/domain/matchPump';
import { listDeficitMonths } from '@/domain/plan/supplyStatus';
import { sizeSystem } from '@/domain/sizeSystem';
import {
  buildCropDemand,
  buildDirectDemand,
  buildEquipment,
  buildProjectInput,
  buildRegion,
} from '@/test/fixtures/builders';
import { LUBBOCK } from '@/test/fixtures/bundledRegions';

describe('matchPump', () => {
  it('returns the result that sizeSystem gives for its changes', () => {
    const input = buildProjectInput({ panelWp: 100 });

    const match = matchPump(input, LUBBOCK)!;

    expect(sizeSystem({ ...input, ...match.changes }, LUBBOCK)).toEqual(match.result);
  });

  it('returns null for an input that is already matched', () => {
    const match = matchPump(buildProjectInput({ panelWp: 100 }), LUBBOCK)!;

    expect(matchPump(match.input, LUBBOCK)).toBeNull();
  });

  it('keeps the tank and tilt overrides', () => {
    const overrides = { tankVolumeM3: 60, tiltDeg: 45 };

    const match = matchPump(
      buildProjectInput({ panelWp: 100, equipment: buildEquipment(overrides) }),
      LUBBOCK,
    );

    expect(match?.result.installationPlan).toMatchObject(overrides);
  });

  it('returns null for a pump under 0.15 kW', () => {
    expect(
      matchPump(buildProjectInput({ demands: [buildDirectDemand(2)], panelWp: 50 }), LUBBOCK),
    ).toBeNull();
  });

  it('returns no pumpFlowM3h below the minimum of the field, 0.01', () => {
    const input = buildProjectInput({
      demands: [buildDirectDemand(0.06)],
      equipment: buildEquipment({ pumpFlowM3h: 1 }),
    });

    expect(matchPump(input, buildRegion())?.input.equipment.pumpFlowM3h).toBeGreaterThanOrEqual(0.01);
  });

  it('returns a larger system when it removes a deficit', () => {
    const match = matchPump(
      buildProjectInput({ equipment: buildEquipment({ pumpFlowM3h: 0.9, panelCount: 1 }) }),
      buildRegion(),
    );

    expect(Math.min(...match!.result.installationPlan!.monthlySupplyM3Day)).toBeGreaterThanOrEqual(11);
  });

  it('returns a helical rotor for 6 m³/h at 220 m, which is outside the range', () => {
    const input = buildProjectInput({
      demands: [buildDirectDemand(24)],
      staticHeadM: 220,
      pipeLengthM: 250,
      pipeMaterial: 'steel',
    });

    expect(matchPump(input, buildRegion())?.result.pumpClass).toBe('helicalRotor');
  });

  it('returns null when no flow up to the well yield meets the demand', () => {
    expect(matchPump(buildProjectInput({ wellYieldM3h: 0.9 }), buildRegion())).toBeNull();
  });

  it('adds no deficit month outside the target month of a crop', () => {
    // The target month is December. The smallest system for it alone falls short in November.
    const input = buildProjectInput({
      demands: [buildCropDemand({ activeMonths: [11, 12] })],
      pipeDiameterMm: 80,
    });

    const match = matchPump(input, LUBBOCK)!;

    expect(listDeficitMonths(match.result.installationPlan!)).toEqual([]);
  });
});
