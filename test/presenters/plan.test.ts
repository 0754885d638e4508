import { describeInstallation, type Instruction } from '@/presenters/plan';
import { buildEquipment, buildProject } from '@/test/fixtures/builders';
import { buildPlan } from '@/test/fixtures/buildPlan';
import { buildLocalizer, normalizeSpaces } from '@/test/i18n/buildLocalizer';
import type { Equipment } from '@/types/project';
import type { InstallationPlan } from '@/types/sizingResult';

function describePart(
  part: Instruction['part'],
  plan: Partial<InstallationPlan>,
  equipment: Partial<Equipment> = {},
  localizer = buildLocalizer(),
) {
  const instructions = describeInstallation(
    buildProject({ equipment: buildEquipment(equipment) }),
    buildPlan(plan),
    localizer,
  );
  const instruction = instructions.find((candidate) => candidate.part === part);
  return instruction && normalizeSpaces(`${instruction.title}. ${instruction.description}`);
}

describe('the panels instruction', () => {
  it('groups the thousands of the count', () => {
    expect(describePart('panels', { panelCount: 2797, minimumPanelCount: 1400 })).toMatch(
      /^2,797 panels, 1,118,800 Wp.* added 1,397 panels/,
    );
  });

  it('states the minimum when the override is below it', () => {
    expect(describePart('panels', { panelCount: 1 }, { panelCount: 1 })).toBe(
      '1 panel, 400 Wp. You chose the number of panels. It takes 2 to reach the minimum array.',
    );
  });
});

describe('the orientation instruction', () => {
  it.each([
    [0, 'Face north, tilt 25°'],
    [180, 'Face south, tilt 25°'],
  ] as const)('describes an azimuth of %i', (azimuthDeg, expected) => {
    expect(describePart('orientation', { azimuthDeg })).toContain(expected);
  });
});

describe('the tank instruction', () => {
  const US_LOCALIZER = buildLocalizer({ unitSystem: 'us' });

  it('rounds a computed 7,925 gal up to two significant digits', () => {
    expect(describePart('tank', { tankVolumeM3: 30 }, {}, US_LOCALIZER)).toBe(
      'Tank of 8,000 gal. 3 days of water for cloudy spells.',
    );
  });

  it('prints an override unrounded, with the days that it stores', () => {
    const tankVolumeM3 = 1250 * 0.003785411784;

    expect(describePart('tank', { tankVolumeM3 }, { tankVolumeM3 }, US_LOCALIZER)).toBe(
      'Tank of 1,250 gal. The size that you chose: 0.47 days of water.',
    );
  });

  it('is omitted without a tank', () => {
    expect(describePart('tank', { tankVolumeM3: null })).toBeUndefined();
  });
});
