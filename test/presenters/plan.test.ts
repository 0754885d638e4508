import { en } from '@/i18n/messages';
import { buildProject, buildProjectInput } from '@/test/fixtures/builders';
import { buildLocalizer, normalizeSpaces } from '@/test/i18n/buildLocalizer';
import { describeCoverage, describeInstallation, describePanels } from '@/presenters/plan';
import { buildMonthlyValues, buildPlan } from './buildPlan';

const WINTER_DEFICIT = { monthlySupplyM3Day: buildMonthlyValues(12, { 5: 9.99, 6: 7, 7: 8 }) };
const localizer = buildLocalizer();
const project = buildProject();

describe('describeCoverage', () => {
  it('reports all 12 months when supply equals demand', () => {
    const plan = buildPlan({ monthlySupplyM3Day: buildMonthlyValues(10) });

    expect(describeCoverage(project, plan, localizer)).toMatchObject({
      hasDeficit: false,
      sentence: 'Enough water in all 12 months.',
    });
  });

  it('reports only the irrigation months for a seasonal demand', () => {
    const plan = buildPlan({ monthlyDemandM3Day: buildMonthlyValues(0, { 1: 10, 2: 10 }) });

    expect(describeCoverage(project, plan, localizer)).toEqual({ hasDeficit: false, ...en.coverage.season });
  });

  it.each([
    ['en', 'May, June and July'],
    ['es', 'mayo, junio y julio'],
    ['pt', 'maio, junho e julho'],
  ] as const)('names the deficit months in %s', (language, expected) => {
    expect(describeCoverage(project, buildPlan(WINTER_DEFICIT), buildLocalizer({ language }))).toMatchObject({
      hasDeficit: true,
      sentence: expect.stringContaining(expected),
    });
  });

  it('does not report enough water when the flow exceeds the well yield', () => {
    const coverage = describeCoverage(buildProject({ wellYieldM3h: 2 }), buildPlan(), localizer);

    expect(coverage).toEqual({ hasDeficit: true, ...en.coverage.well });
  });

  it('prefers the deficit months to the well yield', () => {
    const coverage = describeCoverage(
      buildProject({ wellYieldM3h: 2 }),
      buildPlan(WINTER_DEFICIT),
      localizer,
    );

    expect(coverage.sentence).toContain('May, June and July');
  });
});

describe('describePanels', () => {
  it.each([
    [1, 'Install 1 panel of 400 W'],
    [3, 'Install 3 panels of 400 W'],
  ])('states a panelCount of %i', (panelCount, expected) => {
    const { title } = describePanels(project, buildPlan({ panelCount, minimumPanelCount: 1 }), localizer);

    expect(normalizeSpaces(title)).toBe(expected);
  });

  it('states the total power and the coverage when no panel was added', () => {
    const { description } = describePanels(project, buildPlan(), localizer);

    expect(normalizeSpaces(description)).toBe(`800 Wp · ${en.coverage.year.phrase}`);
  });

  it('counts the panels that the simulation added', () => {
    const plan = buildPlan({ panelCount: 7, minimumPanelCount: 4 });

    expect(describePanels(project, plan, localizer).description).toContain('3 extra');
  });

  it('reports a deficit that remains after panels were added', () => {
    const plan = buildPlan({ ...WINTER_DEFICIT, panelCount: 4 });

    expect(describePanels(project, plan, localizer).description).toContain('short in 3 months');
  });
});

describe('describeInstallation', () => {
  it('says how many panels the simulation added, and why', () => {
    const plan = buildPlan({ panelCount: 7, minimumPanelCount: 4 });

    expect(describeInstallation(project.input, plan, localizer).panels.description).toMatch(
      /weak sun.*3 panels/,
    );
  });

  it('says so when the simulation added no panel', () => {
    expect(describeInstallation(project.input, buildPlan(), localizer).panels.description).toBe(
      en.plan.noneAdded,
    );
  });

  it.each([
    [0, /north.*25°/],
    [180, /south.*25°/],
  ] as const)('states the direction of azimuthDeg %i with the tilt', (azimuthDeg, expected) => {
    const { orientation } = describeInstallation(project.input, buildPlan({ azimuthDeg }), localizer);

    expect(orientation.title).toMatch(expected);
  });

  it.each([
    [1, '1 dia '],
    [2.5, '2,5 dias '],
  ])('localizes a storageDays of %d', (storageDays, expected) => {
    const input = buildProjectInput({ storageDays });

    const { tank } = describeInstallation(input, buildPlan(), buildLocalizer({ language: 'pt' }));

    expect(tank.description).toContain(expected);
  });

  it.each([
    ['tank', 'metric', '30 m³'],
    ['tank', 'us', '8,000 gal'],
    ['pipe', 'metric', '3 bar'],
    ['pipe', 'us', '43 psi'],
  ] as const)('specifies the %s in %s units', (part, unitSystem, expected) => {
    const installation = describeInstallation(project.input, buildPlan(), buildLocalizer({ unitSystem }));

    expect(normalizeSpaces(installation[part].title)).toContain(expected);
  });
});
