import { en } from '@/i18n/messages';
import { buildCropInput, buildProject } from '@/test/fixtures/builders';
import { buildLocalizer, normalizeSpaces } from '@/test/i18n/buildLocalizer';
import { describePumpNotes, formatDutyPoint } from '@/presenters/pump';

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

  it('says that another class on a surface source is submerged', () => {
    const project = buildProject({ sourceType: 'surface', staticHeadM: 20 });

    expect(describePumpNotes(project, localizer)).toEqual([en.pump.submergedNote]);
  });

  it('says that a crop without outlet pressure fills a tank', () => {
    expect(describePumpNotes(buildProject(buildCropInput()), localizer)).toEqual([en.pump.openTankNote]);
  });

  it('has no note for a crop with outlet pressure', () => {
    expect(describePumpNotes(buildProject(buildCropInput({ outletHeadM: 10 })), localizer)).toEqual([]);
  });

  it('has no note for an outOfRange result', () => {
    const project = buildProject(buildCropInput({ sourceType: 'surface', staticHeadM: 250 }));

    expect(describePumpNotes(project, localizer)).toEqual([]);
  });
});
