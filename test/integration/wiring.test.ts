import { screen } from '@testing-library/react-native';

import { findBundledRegion } from '@/scripts/sizeExample';
import { buildDirectDemand, buildEquipment, buildProject, buildWiring } from '@/test/fixtures/builders';

import { getControl, getField, getScreenTitle } from './support/queries';
import { renderResults, restartApp } from './support/renderApp';
import { getSingleProject, type StoredData } from './support/storedData';
import { fillFields, openLink, pressControl, pressControls, typeText } from './support/user';

const WIRING_LINK = /^Wiring/;
const STRING_TEXTS = { 'Panel Voc': '45.9', 'Controller min.': '60', 'Controller max.': '150' };

/** A 457 W pump at 30 m and 2 panels, in a climate of 20 °C. */
const PROJECT = buildProject();
const WIRED_PROJECT = { ...PROJECT, wiring: buildWiring(PROJECT) };

async function renderWiring(project = PROJECT, storedData?: StoredData) {
  const services = await renderResults(project, storedData);
  await pressControl(WIRING_LINK);
  return services;
}

function listFieldTexts(labels: string[]): string[] {
  return labels.map((label) => getField(label).props.value);
}

describe('a new wiring', () => {
  it.each([
    { unitSystem: 'metric', expectedTexts: ['460', '50', '-5'] },
    { unitSystem: 'us', expectedTexts: ['460', '165', '23'] },
  ] as const)(
    'prefills the power, length and temperature in $unitSystem units',
    async ({ unitSystem, expectedTexts }) => {
      await renderWiring(PROJECT, { settings: { unitSystem } });

      expect(listFieldTexts(['Power', 'Length', 'Coldest morning'])).toEqual(expectedTexts);
    },
  );

  it('prefills no voltage', async () => {
    await renderWiring();

    expect(listFieldTexts(['Voltage', ...Object.keys(STRING_TEXTS)])).toEqual(['', '', '', '']);
  });

  it('stays null when nothing is entered', async () => {
    const services = await renderWiring();

    await pressControl('Done');

    expect((await getSingleProject(services)).wiring).toBeNull();
  });
});

describe('the cable', () => {
  it('is 10 mm² for 830 W at 96 V DC over 85 m', async () => {
    await renderWiring();

    await fillFields({ Voltage: '96', Power: '830', Length: '85' });

    expect(screen.getByText('10 mm² copper (or 6 AWG)')).toBeOnTheScreen();
    expect(screen.getByText('DC · 8.6 A · loses 2.9% of the voltage')).toBeOnTheScreen();
  });

  it('has no size for 3 kW at 24 V over 300 m, with the reason', async () => {
    await renderWiring();

    await fillFields({ Voltage: '24', Power: '3000', Length: '300' });

    expect(screen.getByRole('alert')).toHaveTextContent(/carries 125 A over 300 m.*higher voltage/);
  });

  it('uses the selected circuit', async () => {
    await renderWiring();
    await fillFields({ Voltage: '230', Power: '2300' });

    await pressControl('Three-phase');

    expect(screen.getByText(/^Three-phase · 7\.2 A/)).toBeOnTheScreen();
  });

  it('warns of a motor power below pumpKw', async () => {
    await renderWiring(WIRED_PROJECT);

    await typeText('Power', '200');

    expect(screen.getByRole('alert')).toHaveTextContent(/^The pump needs about 457 W/);
  });

  it('warns of a length below the pump depth', async () => {
    await renderWiring(
      buildProject({ wellGeometry: { waterDepthM: 28, tankHeightM: 2, tankDistanceM: null } }),
    );

    await fillFields({ Voltage: '96', Length: '20' });

    expect(screen.getByRole('alert')).toHaveTextContent(/^The pump hangs at 33 m/);
  });
});

it('marks a cable that is too short on Results and in the materials', async () => {
  await renderResults({ ...PROJECT, wiring: buildWiring(PROJECT, { cableLengthM: 10 }) });
  expect(getControl(WIRING_LINK)).toHaveTextContent(/Check the cable/);

  await pressControl(/^Materials and quote/);

  expect(getControl(/^Submersible cable/)).toHaveTextContent(/Check the cable/);
});

it('warns when the strings cannot give a 380 V motor its 513 V bus', async () => {
  await renderWiring({
    ...PROJECT,
    wiring: buildWiring(PROJECT, { circuit: 'threePhase', motorVoltageV: 380 }),
  });

  expect(screen.getByRole('alert')).toHaveTextContent(/needs about 513 V from the panels/);
});

describe('the strings at Dubbo', () => {
  async function enterStrings(panelCount: number) {
    const region = await findBundledRegion('AU', 'Dubbo');
    const services = await renderWiring(buildProject({ region, equipment: buildEquipment({ panelCount }) }));
    await fillFields(STRING_TEXTS);
    return services;
  }

  it('are two of two for four panels', async () => {
    await enterStrings(4);

    expect(screen.getByText('2 strings of 2 panels')).toBeOnTheScreen();
  });

  it('have no layout for five panels', async () => {
    await enterStrings(5);

    expect(screen.getByRole('alert')).toHaveTextContent(/^No safe way to connect 5 panels/);
    expect(screen.queryByRole('img')).not.toBeOnTheScreen();
  });

  it('save the offered six panels together with the wiring', async () => {
    const services = await enterStrings(5);

    await pressControls('Use 6 panels', 'Done');

    expect(await getSingleProject(services)).toMatchObject({
      result: { installationPlan: { panelCount: 6 } },
      wiring: { panelVocV: 45.9 },
    });
  });

  it('need a fuse each from three strings', async () => {
    await enterStrings(6);

    expect(screen.getByText(/^Fit a fuse on each string/)).toBeOnTheScreen();
  });
});

describe('the coldest morning', () => {
  it('steps below zero', async () => {
    const services = await renderWiring();
    await typeText('Coldest morning', '0');

    await pressControl('Decrease: Coldest morning');

    expect((await getSingleProject(services)).wiring?.minDesignTemperatureC).toBe(-1);
  });

  it.each(['-4', '−4', '- 4'])('stores "%s" °F as −20 °C', async (text) => {
    const services = await renderWiring(PROJECT, { settings: { unitSystem: 'us' } });

    await typeText('Coldest morning', text);

    expect((await getSingleProject(services)).wiring?.minDesignTemperatureC).toBe(-20);
  });
});

describe('an invalid field', () => {
  it('hides the layout', async () => {
    await renderWiring(WIRED_PROJECT);

    await typeText('Panel Voc', '459');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a value from 10 to 300 V.');
    expect(screen.queryByText(/string of/)).not.toBeOnTheScreen();
  });

  it('is reported for a highest voltage below the lowest', async () => {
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

  it('asks again on a second Done', async () => {
    await renderWiring(WIRED_PROJECT);
    await typeText('Voltage', '960');

    await pressControls('Done', 'Cancel', 'Done');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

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

  it('follows an edit of the head', async () => {
    await renderResults(WIRED_PROJECT);
    await pressControls('Edit', 'Next', 'Next');
    await typeText('Static head', '60');

    await pressControl('Calculate');

    // 920 W is 9.58 A, which over 80 m drops 3.05% in 10 mm².
    expect(getControl(WIRING_LINK)).toHaveTextContent(/16 mm² copper/);
  });

  it('is marked for checking after a change of the panel rating, until it is confirmed', async () => {
    await renderResults({ ...buildProject({ panelWp: 450 }), wiring: WIRED_PROJECT.wiring });
    expect(getControl(WIRING_LINK)).toHaveTextContent(/Check the wiring figures/);

    await pressControls(WIRING_LINK, 'I have checked them', 'Done');

    expect(getControl(WIRING_LINK)).not.toHaveTextContent(/Check/);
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

  it('asks before Back discards the change', async () => {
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

it.each(['wiring', 'quote'])(
  'shows a message instead of the %s outside the preliminary range',
  async (route) => {
    await renderResults(buildProject({ demands: [buildDirectDemand(40)], staticHeadM: 250 }));

    await openLink(`/projects/project-1/${route}`);

    expect(screen.getByText('No system to install')).toBeOnTheScreen();
  },
);
