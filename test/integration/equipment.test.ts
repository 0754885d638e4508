import { screen } from '@testing-library/react-native';

import { buildEquipment, buildProject } from '@/test/fixtures/builders';

import { getControl, getField, getScreenTitle } from './support/queries';
import { renderResults } from './support/renderApp';
import { getSingleProject } from './support/storedData';
import { pressControl, pressControls, typeText } from './support/user';

const EQUIPMENT_LINK = /^(Try other|Your own) equipment/;
const FLOW = /^Flow at \d+\sm$/;
const POWER = 'Power (optional)';
const CONFIRM = 'Use this equipment';

async function renderEquipment(project = buildProject()) {
  const services = await renderResults(project);
  await pressControl(EQUIPMENT_LINK);
  return services;
}

describe('Equipment', () => {
  it('shows each automatic value as a placeholder', async () => {
    await renderEquipment();

    const placeholders = [FLOW, 'Number of panels', 'Tank volume'].map(
      (label) => getField(label).props.placeholder,
    );
    expect(placeholders).toEqual(['2.50', '2', '30']);
  });

  it('updates the supply status as a field changes', async () => {
    await renderEquipment();

    await typeText(FLOW, '0.5');

    expect(screen.getByText(/The pump is the limit/)).toBeOnTheScreen();
  });

  it('converts a tank of "22500" to litres in one tap', async () => {
    const services = await renderEquipment();

    await typeText('Tank volume', '22500');
    await pressControls('I meant 22,500 litres', CONFIRM);

    expect((await getSingleProject(services)).input.equipment.tankVolumeM3).toBe(22.5);
  });

  it('warns of a pump flow above the well yield', async () => {
    await renderEquipment(buildProject({ wellYieldM3h: 3 }));

    await typeText(FLOW, '4');

    expect(screen.getByRole('alert')).toHaveTextContent(/draws 4\.00 m³\/h and the source gives 3\.00 m³\/h/);
  });

  it('recomputes panelCount for another panelWp', async () => {
    await renderEquipment(buildProject({ panelWp: 400 }));

    await typeText('Power of one panel', '800');
    await pressControl(CONFIRM);

    expect(screen.getByText('1 panel, 800 Wp')).toBeOnTheScreen();
  });

  it('steps the panel count from its automatic value', async () => {
    await renderEquipment();

    await pressControl('Increase: Number of panels');

    expect(getField('Number of panels')).toHaveDisplayValue('3');
  });

  it('lists the overrides on Results', async () => {
    await renderEquipment();

    await typeText(FLOW, '2');
    await pressControl(CONFIRM);

    expect(getControl('Your own equipment, Pump of 2.00 m³/h')).toBeOnTheScreen();
  });

  it('stays open while a field is invalid', async () => {
    await renderEquipment();

    await typeText('Tilt', '95');
    await pressControl(CONFIRM);

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a value from 0 to 90°.');
    expect(getScreenTitle()).toBe('Equipment');
  });

  it('leaves the project unchanged on Discard', async () => {
    const project = buildProject();
    const services = await renderEquipment(project);

    await typeText('Number of panels', '9');
    await pressControls('Back', 'Discard');

    expect(await getSingleProject(services)).toEqual(project);
  });
});

// 2.5 m³/h at 30.2 m is 206 W of hydraulic power.
describe('the pump power', () => {
  async function typePump(powerText: string) {
    const services = await renderEquipment(buildProject({ efficiency: 0.45 }));
    await typeText(FLOW, '2.5');
    await typeText(POWER, powerText);
    return services;
  }

  it('sets the efficiency', async () => {
    const services = await typePump('400');

    await pressControl(CONFIRM);

    expect((await getSingleProject(services)).input.efficiency).toBeCloseTo(206 / 400);
  });

  it('is a field error when it implies an efficiency above 80%', async () => {
    await typePump('220');

    expect(screen.getByRole('alert')).toHaveTextContent(/^No pump gives that flow on this power/);
  });

  it.each([
    { staticHead: '60', expectedFlowM3h: 1.25 },
    { staticHead: '20', expectedFlowM3h: 2.5 },
  ])(
    'stays on "Keep mine" at $staticHead m, with a flow of $expectedFlowM3h',
    async ({ staticHead, expectedFlowM3h }) => {
      const services = await typePump('400');
      await pressControls(CONFIRM, 'Edit', 'Next', 'Next');

      await typeText('Static head', staticHead);
      await pressControls('Calculate', /^Keep mine/, 'Continue');

      const { result } = await getSingleProject(services);
      expect(result).toMatchObject({ pumpKw: expect.closeTo(0.4), flowM3h: expect.closeTo(expectedFlowM3h) });
    },
  );

  it('no longer sets the efficiency after a reset of the pump', async () => {
    const services = await typePump('400');

    await pressControls(CONFIRM, EQUIPMENT_LINK, 'Reset: Pump', CONFIRM);

    expect((await getSingleProject(services)).input.efficiency).toBe(0.45);
  });
});

describe('an edit of a project with equipment overrides', () => {
  const equipment = buildEquipment({ pumpFlowM3h: 2, panelCount: 3, tankVolumeM3: 40 });

  async function renderHydraulics() {
    const services = await renderResults(buildProject({ equipment }));
    await pressControls('Edit', 'Next', 'Next');
    return services;
  }

  it('lists them on Hydraulics', async () => {
    await renderHydraulics();

    expect(screen.getByText(/^You chose: pump of 2\.00 m³\/h, 3 panels/)).toBeOnTheScreen();
  });

  it('resets the pump and the panel count by default after a change of head', async () => {
    const services = await renderHydraulics();

    await typeText('Static head', '45');
    await pressControls('Calculate', 'Continue');

    expect((await getSingleProject(services)).input.equipment).toEqual(buildEquipment({ tankVolumeM3: 40 }));
  });

  it('keeps them on "Keep mine"', async () => {
    const services = await renderHydraulics();

    await typeText('Static head', '45');
    await pressControls('Calculate', /^Keep mine/, 'Continue');

    expect((await getSingleProject(services)).input.equipment).toEqual(equipment);
  });

  it('keeps them without a prompt when the duty is unchanged', async () => {
    const services = await renderHydraulics();

    await pressControl('Calculate');

    expect(getScreenTitle()).toBe('Well A');
    expect((await getSingleProject(services)).input.equipment).toEqual(equipment);
  });
});
