import { screen } from '@testing-library/react-native';

import { buildProject } from '@/test/fixtures/builders';

import { getControl, getField, getScreenTitle } from './support/queries';
import { renderResults, restartApp } from './support/renderApp';
import { getSingleProject } from './support/storedData';
import { fillFields, pressControl, pressControls, typeText } from './support/user';
import { renderWiring, STRING_TEXTS, WIRED_PROJECT, WIRING_LINK } from './support/wiring';

describe('the saved wiring', () => {
  it('survives a restart while the screen is open', async () => {
    const services = await renderWiring();
    await typeText('Voltage', '96');

    await restartApp(services, '/projects/project-1/wiring');

    expect(getField('Voltage')).toHaveDisplayValue('96');
  });

  it('is summarized on Results after Back', async () => {
    await renderWiring();
    await fillFields({ Voltage: '96', ...STRING_TEXTS });

    await pressControl('Back');

    // 4.79 A over 50 m drops 4.0% in 2.5 mm² and 2.5% in 4 mm².
    expect(getControl('Wiring, 4 mm² copper · 1 string of 2 panels')).toBeOnTheScreen();
  });

  it('is recomputed after an edit of staticHeadM', async () => {
    await renderResults(WIRED_PROJECT);
    await pressControls('Edit', 'Next', 'Next');
    await typeText('Static head', '60');

    await pressControl('Calculate');

    // 920 W is 9.58 A, which over 80 m drops 3.05% in 10 mm².
    expect(getControl(WIRING_LINK)).toHaveTextContent(/16 mm² copper/);
  });

  it('is marked as stale after a change of panelWp, until it is confirmed', async () => {
    await renderResults({ ...buildProject({ panelWp: 450 }), wiring: WIRED_PROJECT.wiring });
    expect(getControl(WIRING_LINK)).toHaveTextContent(/Check the wiring figures/);

    await pressControls(WIRING_LINK, 'I have checked them', 'Done');

    expect(getControl(WIRING_LINK)).not.toHaveTextContent(/Check/);
  });
});

describe('an invalid field', () => {
  it('hides the layout', async () => {
    await renderWiring(WIRED_PROJECT);

    await typeText('Panel Voc', '459');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a value from 10 to 300 V.');
    expect(screen.queryByText(/string of/)).not.toBeOnTheScreen();
  });

  it('is reported when maxVoltageV is below minVoltageV', async () => {
    await renderWiring(WIRED_PROJECT);

    await typeText('Controller max.', '50');

    expect(screen.getByRole('alert')).toHaveTextContent('This must be above the lowest voltage.');
  });

  it.each(['Voltage', 'Controller min.'])('keeps the saved value of %s after Discard', async (label) => {
    const services = await renderWiring(WIRED_PROJECT);

    await typeText(label, '960');
    await pressControls('Done', 'Discard');

    expect((await getSingleProject(services)).wiring).toEqual(WIRED_PROJECT.wiring);
  });

  it('can be corrected after Cancel', async () => {
    await renderWiring(WIRED_PROJECT);
    await typeText('Voltage', '960');
    await pressControls('Done', 'Cancel');

    await typeText('Voltage', '48');
    await pressControl('Done');

    expect(getScreenTitle()).toBe('Well A');
  });

  it('reopens the discard dialog on a second Done', async () => {
    await renderWiring(WIRED_PROJECT);
    await typeText('Voltage', '960');

    await pressControls('Done', 'Cancel', 'Done');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('a failed save', () => {
  async function typeWithFailingSave() {
    const services = await renderWiring();
    jest.spyOn(services.projectStore, 'saveProject').mockRejectedValueOnce(new Error('Injected failure'));
    await typeText('Voltage', '96');
    return services;
  }

  it('shows a message and keeps the typed text', async () => {
    await typeWithFailingSave();

    expect(screen.getByRole('alert')).toHaveTextContent(/^Could not save/);
    expect(getField('Voltage')).toHaveDisplayValue('96');
  });

  it('opens the discard dialog on Back', async () => {
    await typeWithFailingSave();

    await pressControl('Back');

    expect(screen.getByText(/they will be lost if you leave/)).toBeOnTheScreen();
  });

  it('is retried by Done', async () => {
    const services = await typeWithFailingSave();

    await pressControl('Done');

    expect(getScreenTitle()).toBe('Well A');
    expect((await getSingleProject(services)).wiring?.motorVoltageV).toBe(96);
  });
});
