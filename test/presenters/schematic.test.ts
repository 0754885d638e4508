import { describeSchematic } from '@/presenters/schematic';
import { buildCropInput, buildDirectDemand, buildEquipment, buildProject } from '@/test/fixtures/builders';
import { buildPlan } from '@/test/fixtures/buildPlan';
import { buildLocalizer } from '@/test/i18n/buildLocalizer';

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

describe('outlet', () => {
  it.each([
    { tankVolumeM3: 20, expected: 'raisedTank' },
    { tankVolumeM3: 21, expected: 'groundTank' },
  ])('is $expected for a tank of $tankVolumeM3 m³', ({ tankVolumeM3, expected }) => {
    const project = buildProject({ equipment: buildEquipment({ tankVolumeM3 }) });

    expect(describeSchematic(project, localizer).outlet).toBe(expected);
  });

  it('is field, without a tankLabel, when outletType is emitters', () => {
    const project = buildProject(buildCropInput({ outletType: 'emitters' }));

    expect(describeSchematic(project, localizer)).toMatchObject({ outlet: 'field', tankLabel: null });
  });
});

describe('depths', () => {
  const wellGeometry = { waterDepthM: 35, tankHeightM: 7, tankDistanceM: null };

  it('adds the drawdown to the water depth, and 5 m of submergence for the pump', () => {
    const project = buildProject({ wellGeometry, drawdownM: 12 });

    expect(describeSchematic(project, localizer).depths).toEqual({
      water: 'water at 35\u00A0m',
      pumping: 'pumping: 47\u00A0m',
      pump: 'pump at 52\u00A0m',
    });
  });

  it('has a null pumping label when drawdownM is 0', () => {
    const project = buildProject({ wellGeometry, drawdownM: 0 });

    expect(describeSchematic(project, localizer).depths?.pumping).toBeNull();
  });

  it('rounds the pump depth to whole feet in US units', () => {
    const project = buildProject({ wellGeometry, drawdownM: 12 });

    // 52 m is 170.6 ft.
    expect(describeSchematic(project, buildLocalizer({ unitSystem: 'us' })).depths?.pump).toBe(
      'pump at 171\u00A0ft',
    );
  });

  it('is undefined for a surface source', () => {
    expect(
      describeSchematic(buildProject({ wellGeometry, sourceType: 'surface' }), localizer).depths,
    ).toBeUndefined();
  });

  it('is undefined without wellGeometry', () => {
    expect(describeSchematic(buildProject({ wellGeometry: null }), localizer).depths).toBeUndefined();
  });
});
