import { screen } from '@testing-library/react-native';

import { buildCropInput, buildProject, buildRegion } from '@/test/fixtures/builders';

import { getControl, getLatestReportText, getScreenTitle, listLabels } from './support/queries';
import { renderApp, renderResults, restartApp } from './support/renderApp';
import { createServices, getSingleProject, loadBundledRegion } from './support/storedData';
import {
  fillFields,
  pressControl,
  pressControls,
  pressControlTwice,
  selectOption,
  typeText,
} from './support/user';

describe('Results', () => {
  it('shows the stored result without recalculating it', async () => {
    const project = buildProject();

    await renderResults({ ...project, result: { ...project.result, arrayWp: 770 } });

    expect(screen.getByText('0.77 kWp')).toBeOnTheScreen();
  });

  it('shows "No data" for a region without ET0', async () => {
    await renderResults(buildProject({ region: buildRegion({ et0: [] }) }));

    expect(screen.getByText('No data')).toBeOnTheScreen();
  });

  it('gives a warning and no installation plan outside the preliminary range', async () => {
    await renderResults(buildProject({ directVolumeM3: 40, staticHeadM: 250 }));

    expect(screen.getAllByRole('alert')[0]).toHaveTextContent(/^Outside preliminary range/);
    expect(screen.queryByText(/^Install/)).not.toBeOnTheScreen();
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
  it('recounts the panels when their power is changed from the panel line', async () => {
    await renderResults(buildProject({ panelWp: 400 }));

    await pressControl(/^Install 2 panels of 400 W/);
    await typeText('Power of one panel', '800');
    await pressControl('Recalculate');

    expect(getControl(/^Install 1 panel of 800 W/)).toBeOnTheScreen();
  });

  it('says why Lima needs more than the 9 panels of 100 W that reach its 850 Wp', async () => {
    await renderResults(buildProject({ region: await loadBundledRegion('PE', 'Lima'), panelWp: 100 }));

    expect(getControl(/^Install 1\d panels of 100 W/)).toHaveTextContent(/\d extra for weak sun/);
    expect(screen.getByText(/^A pump stalls in weak sun/)).toBeOnTheScreen();
  });

  it('supplies Lubbock all year with the 8 panels of 100 W that reach its 780 Wp', async () => {
    await renderResults(buildProject({ region: await loadBundledRegion('US', 'Lubbock'), panelWp: 100 }));

    expect(screen.getByText('Install 8 panels of 100 W')).toBeOnTheScreen();
    expect(screen.getByText('Enough water in all 12 months.')).toBeOnTheScreen();
  });

  it('names the winter months that fall short when Lima is sized for January', async () => {
    const region = await loadBundledRegion('PE', 'Lima');

    await renderResults(buildProject({ region, designMonthMode: 'fixed', designMonth: 1, panelWp: 100 }));

    expect(screen.getByText(/^The water falls short in .*June, July, August/)).toBeOnTheScreen();
    expect(screen.queryByText(/all 12 months/)).not.toBeOnTheScreen();
  });
});

describe('1,500 m of 40 mm PE100 SDR 17 in Ayacucho', () => {
  beforeEach(async () => {
    const project = buildProject({
      region: await loadBundledRegion('PE', 'Ayacucho'),
      directVolumeM3: 20,
      staticHeadM: 95,
      pipeLengthM: 1500,
      pipeMaterial: 'hdpe',
      pipeSizeId: 'pe100Sdr17-40',
      pipeDiameterMm: 35.2,
    });
    await renderResults(project);
  });

  it('needs 4,870 Wp and warns of overpressure and friction', () => {
    expect(screen.getByText('4,870')).toBeOnTheScreen();
    expect(screen.getByText('This pipe could burst')).toBeOnTheScreen();
    expect(screen.getByText('The pipe wastes power')).toBeOnTheScreen();
  });

  it('loses both warnings and over a third of the array in one tap', async () => {
    // No SDR 17 size has the surge margin. In SDR 11, 63 mm loses 11.2 m and 75 mm loses 4.7 m, of 9.5 m allowed.
    await pressControl('Use 75 mm, 16 bar');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    expect(screen.getByText('2,930')).toBeOnTheScreen();
    expect(screen.getByText(/SDR 11, 75 mm, 16 bar.*from 4,870 Wp to 2,930 Wp/)).toBeOnTheScreen();
  });
});

describe('Compare', () => {
  function listRowArrays(): string[] {
    return listLabels(/ Wp,/).map((label) => label.split(', ').slice(0, 2).join(' '));
  }

  it('gives the array of the sizing formulas for each design month', async () => {
    await renderResults();

    await pressControl('Compare');

    // prettier-ignore
    expect(listRowArrays()).toEqual([
      'June (lowest sun) 580 Wp',
      'January 380 Wp', 'February 400 Wp', 'March 420 Wp', 'April 460 Wp', 'May 520 Wp', 'June 580 Wp',
      'July 550 Wp', 'August 480 Wp', 'September 430 Wp', 'October 400 Wp', 'November 390 Wp', 'December 380 Wp',
    ]);
  });

  it('gives the array of the sizing formulas for each irrigation method', async () => {
    await renderResults(buildProject(buildCropInput()));

    await pressControls('Compare', 'Irrigation');

    expect(listRowArrays()).toEqual(['Drip 3,580 Wp', 'Sprinkler 4,500 Wp', 'Furrow 6,080 Wp']);
  });

  it('saves the same project for a month as Edit does', async () => {
    const editServices = await renderResults();
    await pressControl('Edit');
    await selectOption('Design month', 'March');
    await pressControls('Next', 'Next', 'Calculate');
    const { input, result } = await getSingleProject(editServices);
    screen.unmount();
    const compareServices = await renderResults();

    await pressControls('Compare', /^March,/, 'Use March');

    expect(screen.getByText('Design month: March')).toBeOnTheScreen();
    expect(await getSingleProject(compareServices)).toMatchObject({ input, result });
  });

  it('saves the same project for an irrigation method as Edit does', async () => {
    const project = buildProject(buildCropInput({ irrigationMethod: 'drip' }));
    const editServices = await renderResults(project);
    await pressControls('Edit', 'Next');
    await selectOption('Irrigation', 'Furrow');
    await pressControls('Next', 'Calculate');
    const { input, result } = await getSingleProject(editServices);
    screen.unmount();
    const compareServices = await renderResults(project);

    await pressControls('Compare', 'Irrigation', /^Furrow,/, 'Use furrows');

    expect(await getSingleProject(compareServices)).toMatchObject({ input, result });
  });
});

describe('Export PDF', () => {
  it('names the file after the project and the date, with a suffix on collision', async () => {
    const { reportExporter } = await renderResults(buildProject({ name: 'Well A' }));

    await pressControls('Export PDF', 'Export PDF');

    expect(reportExporter.reports.map(({ fileName }) => fileName)).toEqual([
      'SolarPump_Well-A_2026-05-20.pdf',
      'SolarPump_Well-A_2026-05-20-2.pdf',
    ]);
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
