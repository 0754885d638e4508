import { en } from '@/i18n/messages';
import { describePumpNotes, formatDutyPoint } from '@/presenters/pump';
import { buildCropInput, buildDirectDemand, buildEquipment, buildProject } from '@/test/fixtures/builders';
import { buildLocalizer, normalizeSpaces } from '@/test/i18n/buildLocalizer';
import type { ProjectInput } from '@/types/project';

const localizer = buildLocalizer();

describe('formatDutyPoint', () => {
  it('states the design flow at the total dynamic head', () => {
    const result = { ...buildProject().result, flowM3h: 1.407, tdhM: 47.42 };

    expect(normalizeSpaces(formatDutyPoint(result, localizer))).toContain('1.41 m³/h at 47.4 m');
  });
});

describe('describePumpNotes', () => {
  it('has no note for a borehole with direct demand', () => {
    expect(describePumpNotes(buildProject(), localizer)).toEqual([]);
  });

  it.each([
    ['metric', /4\.5\sm/],
    ['us', /14\.8\sft/],
  ] as const)('limits the suction lift of a surface pump in %s units', (unitSystem, expected) => {
    const project = buildProject({ sourceType: 'surface', staticHeadM: 5 });

    expect(describePumpNotes(project, buildLocalizer({ unitSystem }))).toEqual([
      expect.stringMatching(expected),
    ]);
  });

  it('returns submergedNote for another class on a surface source', () => {
    const project = buildProject({ sourceType: 'surface', staticHeadM: 20 });

    expect(describePumpNotes(project, localizer)).toEqual([en.pump.submergedNote]);
  });

  it.each<[keyof typeof en.pump, Partial<ProjectInput>]>([
    ['wellYieldNote', { wellYieldM3h: 2 }],
    ['ownNote', { equipment: buildEquipment({ pumpFlowM3h: 2 }) }],
    ['smallestNote', { demands: [buildDirectDemand(0.2)], staticHeadM: 6 }],
  ])('returns %s', (note, overrides) => {
    expect(describePumpNotes(buildProject(overrides), localizer)).toEqual([en.pump[note]]);
  });

  it('has no note for an outOfRange result', () => {
    const project = buildProject(buildCropInput({ sourceType: 'surface', staticHeadM: 250 }));

    expect(describePumpNotes(project, localizer)).toEqual([]);
  });
});
