import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { buildDirectDemand, buildProject, buildRegion } from '@/test/fixtures/builders';

import { getControl, getField, getScreenTitle, listLabels, listScreenTexts } from './support/queries';
import { renderApp, renderDraft, renderResults } from './support/renderApp';
import { createServices, getSingleProject } from './support/storedData';
import {
  fillFields,
  pressControl,
  pressControls,
  pressControlTwice,
  selectOption,
  startProject,
  typeText,
} from './support/user';

async function sizeDirectProject(): Promise<void> {
  await startProject({ name: 'Well A', country: 'Brazil', town: 'Vila Teste', division: 'Bahia' });
  await typeText('Daily volume', '10');
  await pressControl('Next');
  await fillFields({ 'Static head': '30', 'Pipe length': '50', 'Inner diameter': '50' });
  await pressControl('Calculate');
}

describe('a new project', () => {
  it('needs 580 Wp for 10 m³/day at 30 m with a lowest PSH of 4', async () => {
    await renderApp({ services: createServices({ regions: [buildRegion({ lowestPsh: 4 })] }) });

    await sizeDirectProject();

    expect(listScreenTexts()).toEqual(
      expect.arrayContaining([
        'Minimum array 580 Wp · 0.58 kWp',
        '2.50 m³/h',
        '30.2 m',
        '0.35 m/s',
        '0.46 kW',
        '0.61 HP',
        '1.83 kWh/day',
      ]),
    );
  });

  it('needs 510 Wp and a helical rotor for a herd in Petrolina, on the bundled regions', async () => {
    await renderApp({ services: createServices({ regions: 'bundled' }) });

    await startProject({ name: 'Herd', country: 'Brazil', town: 'Petrolina', division: 'Pernambuco' });
    await pressControls('Livestock', 'Add animal');
    await selectOption('Kind of animal', 'Sheep and goats');
    await typeText('Animals', '200');
    await pressControl('Add animal');
    await typeText('Animals', '50', 1);
    await pressControls('Next', 'Advanced');
    await fillFields({ 'Static head': '42', Drawdown: '3', 'Pipe length': '120', 'Inner diameter': '27.8' });
    await pressControl('Calculate');

    expect(listScreenTexts()).toEqual(
      expect.arrayContaining([
        'Petrolina, Pernambuco · 6.6 m³/day · June',
        '1.41 m³/h',
        '47.4 m',
        '0.40 kW',
        '510 Wp',
        'Helical rotor pump',
      ]),
    );
  });

  it('is saved once by a double tap on Calculate', async () => {
    const services = await renderDraft('hydraulics');

    await pressControlTwice('Calculate');

    expect(getScreenTitle()).toBe('Well A');
    expect((await services.projectStore.listProjects()).summaries).toHaveLength(1);
  });

  it('is listed on Projects after Back from its Results', async () => {
    await renderDraft('hydraulics');

    await pressControls('Calculate', 'Back');

    expect(getControl('Well A, Vila Teste, Bahia, 20 May 2026, 0.58 kWp')).toBeOnTheScreen();
  });
});

describe('in airplane mode', () => {
  const { fetch, XMLHttpRequest } = globalThis;
  const failRequest = jest.fn(() => {
    throw new TypeError('Network request failed');
  });

  beforeAll(() => {
    Object.assign(globalThis, { fetch: failRequest, XMLHttpRequest: failRequest });
    onlineManager.setOnline(false);
  });

  afterAll(() => {
    Object.assign(globalThis, { fetch, XMLHttpRequest });
    onlineManager.setOnline(true);
  });

  it('sizes a project without a network request', async () => {
    await renderApp();

    await sizeDirectProject();

    expect(screen.getByText('580 Wp')).toBeOnTheScreen();
    expect(failRequest).not.toHaveBeenCalled();
  });
});

describe('Edit', () => {
  it('prefills each step with the stored values', async () => {
    await renderResults(
      buildProject({ name: 'North well', demands: [buildDirectDemand(12.5)], pipeLengthM: 1500 }),
    );

    await pressControl('Edit');
    expect(getField('Project name')).toHaveDisplayValue('North well');
    await pressControl('Next');
    expect(getField('Daily volume')).toHaveDisplayValue('12.5');
    await pressControl('Next');
    expect(getField('Pipe length')).toHaveDisplayValue('1500');
  });

  it('overwrites the stored project and its result', async () => {
    const project = buildProject({ staticHeadM: 30 });
    const services = await renderResults(project);

    await pressControls('Edit', 'Next', 'Next');
    await typeText('Static head', '60');
    await pressControl('Calculate');

    expect(await getSingleProject(services)).toMatchObject({
      id: project.id,
      createdAt: project.createdAt,
      input: { staticHeadM: 60 },
      result: { arrayWp: 1140 },
    });
  });

  it('returns to the same Results, so that one Back leads to Projects', async () => {
    await renderApp({ services: createServices({ projects: [buildProject()] }) });

    await pressControls(/^Well A,/, 'Edit', 'Next', 'Next', 'Calculate', 'Back');

    expect(listLabels(/^Well A,/)).toHaveLength(1);
  });

  it('lowers the array from 580 to 380 Wp for a design month with a PSH of 6', async () => {
    await renderResults();

    await pressControl('Edit');
    await selectOption('Design month', 'January');
    await pressControls('Next', 'Next', 'Calculate');

    expect(screen.getByText('380 Wp')).toBeOnTheScreen();
    expect(screen.getByText('Design month: January')).toBeOnTheScreen();
  });

  it('leaves the project unchanged when the changes are discarded', async () => {
    const project = buildProject({ name: 'Well A' });
    const services = await renderResults(project);

    await pressControl('Edit');
    await typeText('Project name', 'Well B');
    await pressControls('Close', 'Discard');

    expect(getScreenTitle()).toBe('Well A');
    expect(await getSingleProject(services)).toEqual(project);
  });
});
