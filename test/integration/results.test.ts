import { screen } from '@testing-library/react-native';

import { findBundledRegion } from '@/scripts/sizeExample';
import { buildDirectDemand, buildProject, buildRegion } from '@/test/fixtures/builders';

import {
  getControl,
  getLatestReportText,
  getScreenTitle,
  listLabels,
  listScreenTexts,
} from './support/queries';
import { renderApp, renderResults, restartApp } from './support/renderApp';
import { createServices } from './support/storedData';
import { fillFields, pressControl, pressControls, pressControlTwice } from './support/user';

describe('Results', () => {
  it('shows the stored result without recalculating it', async () => {
    const project = buildProject();

    await renderResults({ ...project, result: { ...project.result, arrayWp: 770 } });

    expect(screen.getByText('770 Wp')).toBeOnTheScreen();
  });

  it('gives a warning and no installation plan outside the preliminary range', async () => {
    await renderResults(buildProject({ demands: [buildDirectDemand(40)], staticHeadM: 250 }));

    expect(screen.getAllByRole('alert')[0]).toHaveTextContent(/^Outside preliminary range/);
    expect(screen.queryByText('Solar panels to install')).not.toBeOnTheScreen();
  });

  it('saves one copy and opens it after a double tap on Duplicate', async () => {
    await renderResults(buildProject({ name: 'Well A' }));

    await pressControlTwice('Duplicate');
    expect(getScreenTitle()).toBe('Well A (copy)');
    await pressControl('Back');

    expect(listLabels(/^Well A/)).toHaveLength(2);
  });

  it('returns to Projects after a confirmed Delete', async () => {
    await renderResults();

    await pressControls('Delete project', 'Delete');

    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  });
});

describe('the installation plan', () => {
  it('explains the panels that Lima needs above minimumPanelCount', async () => {
    await renderResults(buildProject({ region: await findBundledRegion('PE', 'Lima'), panelWp: 100 }));

    expect(screen.getByText(/^A pump stalls in weak sun/)).toBeOnTheScreen();
  });

  it('supplies Lubbock all year with the 8 panels of 100 W that reach its 780 Wp', async () => {
    await renderResults(buildProject({ region: await findBundledRegion('US', 'Lubbock'), panelWp: 100 }));

    expect(screen.getByText('8 panels, 800 Wp in all')).toBeOnTheScreen();
    expect(listScreenTexts()).toContain('Enough water in all 12 months');
  });

  it('lists the winter deficit months when Lima is sized for January', async () => {
    const region = await findBundledRegion('PE', 'Lima');

    await renderResults(buildProject({ region, designMonthMode: 'fixed', designMonth: 1, panelWp: 100 }));

    expect(listScreenTexts()).toContainEqual(expect.stringMatching(/^Not enough water: (May|June) to /));
    expect(screen.queryByText(/all 12 months/)).not.toBeOnTheScreen();
  });
});

describe('1,500 m of 40 mm PE100 SDR 17 in Ayacucho', () => {
  beforeEach(async () => {
    const project = buildProject({
      region: await findBundledRegion('PE', 'Ayacucho'),
      demands: [buildDirectDemand(20)],
      staticHeadM: 95,
      pipeLengthM: 1500,
      pipeMaterial: 'hdpe',
      pipeSizeId: 'pe100Sdr17-40',
      pipeDiameterMm: 35.2,
    });
    await renderResults(project);
  });

  it('needs 4,870 Wp and warns of overpressure and friction', () => {
    expect(screen.getByText('4,870 Wp')).toBeOnTheScreen();
    expect(screen.getByText('This pipe could burst')).toBeOnTheScreen();
    expect(screen.getByText('The pipe wastes power')).toBeOnTheScreen();
  });

  it('needs 2,930 Wp without a warning after the recommended pipe is applied', async () => {
    // No SDR 17 size has the surge margin. In SDR 11, 63 mm loses 11.2 m and 75 mm loses 4.7 m, of 9.5 m allowed.
    await pressControl(/^Use PE100/);

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    expect(screen.getByText('2,930 Wp')).toBeOnTheScreen();
    expect(screen.getByText(/SDR 11, 75 mm, 16 bar.*from 4,870 Wp to 2,930 Wp/)).toBeOnTheScreen();
  });
});

describe('Export PDF', () => {
  it('names the file after the project and the date', async () => {
    const { reportExporter } = await renderResults(buildProject({ name: 'Well A' }));

    await pressControl('Export PDF');

    expect(await reportExporter.listFileNames()).toEqual(['SolarPump_Well-A_2026-05-20.pdf']);
  });

  it('states the design month and its ET0', async () => {
    const services = await renderResults(buildProject({ region: buildRegion({ et0MmDay: 3.7 }) }));

    await pressControl('Export PDF');

    expect(getLatestReportText(services)).toContain('Design month June');
    expect(getLatestReportText(services)).toContain('Evapotranspiration (ET0) 3.70 mm/day');
  });

  it('shows progress while the export is pending', async () => {
    const { reportExporter } = await renderResults();
    jest.spyOn(reportExporter, 'exportReport').mockReturnValue(new Promise(() => {}));

    await pressControl('Export PDF');

    expect(getControl('Exporting…')).toBeBusy();
    expect(getControl('Exporting…')).toBeDisabled();
  });

  it('exports once for a double tap', async () => {
    const { reportExporter } = await renderResults();

    await pressControlTwice('Export PDF');

    expect(reportExporter.reports).toHaveLength(1);
  });

  it('prints the details stored from Settings as "Prepared by"', async () => {
    const project = buildProject();
    const services = await renderApp({ services: createServices({ projects: [project] }), url: '/settings' });
    await pressControl(/^Your details/);
    await fillFields({ 'Business name': 'Sol Bombas', Phone: '+55 87 5550 0100' });

    await restartApp(services, `/projects/${project.id}`);
    await pressControl('Export PDF');

    expect(getLatestReportText(services)).toContain('Prepared by Sol Bombas +55 87 5550 0100');
  });
});
