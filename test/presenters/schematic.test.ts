import { buildDirectDemand, buildProject } from '@/test/fixtures/builders';
import { buildLocalizer } from '@/test/i18n/buildLocalizer';
import { describeSchematic } from '@/presenters/schematic';
import { buildPlan } from '@/test/fixtures/buildPlan';

const localizer = buildLocalizer();

describe('describeSchematic', () => {
  it.each([
    ['borehole', 'borehole', 5],
    ['surfacePump', 'surface', 5],
    ['submergedInPond', 'surface', 20],
  ] as const)('selects the %s layout for a %s source at %i m', (layout, sourceType, staticHeadM) => {
    expect(describeSchematic(buildProject({ sourceType, staticHeadM }), localizer).layout).toBe(layout);
  });

  it('labels the static head, the flow, the panels and the tank', () => {
    const project = buildProject({ staticHeadM: 42 });
    project.result.installationPlan = buildPlan({ panelCount: 3, azimuthDeg: 180, tankVolumeM3: 9.6 });

    expect(describeSchematic(project, localizer)).toMatchObject({
      measurement: { value: '42\u00A0m' },
      pump: { value: '2.50\u00A0m³/h' },
      panels: { value: '3 panels', caption: expect.stringContaining('south') },
      tankLabel: '9.6\u00A0m³',
    });
  });

  it.each(['panels', 'tankLabel'] as const)('omits %s for an outOfRange result', (label) => {
    const project = buildProject({ demands: [buildDirectDemand(40)], staticHeadM: 250 });

    expect(describeSchematic(project, localizer)[label]).toBeUndefined();
  });
});
