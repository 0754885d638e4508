import { screen } from '@testing-library/react-native';

import { findBundledRegion } from '@/scripts/sizeExample';
import { buildDirectDemand, buildEquipment, buildProject, buildWiring } from '@/test/fixtures/builders';

import { getControl, getField } from './support/queries';
import { renderResults } from './support/renderApp';
import { getSingleProject } from './support/storedData';
import { fillFields, openLink, pressControl, pressControls, typeText } from './support/user';
import { PROJECT, renderWiring, STRING_TEXTS, WIRED_PROJECT, WIRING_LINK } from './support/wiring';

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

describe('a cable that is too short', () => {
  beforeEach(() => renderResults({ ...PROJECT, wiring: buildWiring(PROJECT, { cableLengthM: 10 }) }));

  it('is marked on Results', () => {
    expect(getControl(WIRING_LINK)).toHaveTextContent(/Check the cable/);
  });

  it('is marked in the quote', async () => {
    await pressControl(/^Materials and quote/);

    expect(getControl(/^Submersible cable/)).toHaveTextContent(/Check the cable/);
  });
});

it('warns when the string voltage is below the 513 V bus of a 380 V motor', async () => {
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

describe('minDesignTemperatureC', () => {
  it('steps below zero', async () => {
    const services = await renderWiring();
    await typeText('Coldest morning', '0');

    await pressControl('Decrease: Coldest morning');

    expect((await getSingleProject(services)).wiring?.minDesignTemperatureC).toBe(-1);
  });

  it('stores −4 °F as −20 °C', async () => {
    const services = await renderWiring(PROJECT, { settings: { unitSystem: 'us' } });

    await typeText('Coldest morning', '-4');

    expect((await getSingleProject(services)).wiring?.minDesignTemperatureC).toBe(-20);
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
