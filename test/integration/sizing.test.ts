import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { buildRegion } from '@/test/fixtures/builders';

import { getControl, getScreenTitle, listScreenTexts } from './support/queries';
import { renderApp, renderDraft } from './support/renderApp';
import { createServices } from './support/storedData';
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
