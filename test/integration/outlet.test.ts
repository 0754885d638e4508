import { screen } from '@testing-library/react-native';

import { findBundledRegion } from '@/scripts/sizeExample';
import type { FakeServices } from '@/test/fakes/createFakeServices';
import { buildCropDemand } from '@/test/fixtures/builders';

import { getField, getLatestReportText, listScreenTexts } from './support/queries';
import { renderDraft } from './support/renderApp';
import { getSingleProject } from './support/storedData';
import { fillFields, pressControl, pressControls, selectOption, typeText } from './support/user';

/** 2 bar ÷ 0.0981 bar/m */
const DRIP_HEAD_M = expect.closeTo(20.39);
let services: FakeServices;

/** 2 ha of cherries on drip, from a pond at Rancagua. */
async function renderOrchardDraft(route: 'demand' | 'hydraulics'): Promise<FakeServices> {
  return renderDraft(route, {
    region: await findBundledRegion('CL', 'Rancagua'),
    designMonthMode: 'critical',
    demands: [buildCropDemand({ cropType: 'apple', cropAreaHa: 2 })],
    sourceType: 'surface',
    staticHeadM: 3,
    pipeDiameterMm: undefined,
  });
}

describe('the emitters outlet', () => {
  beforeEach(async () => {
    services = await renderOrchardDraft('hydraulics');
    await pressControl('The drippers');
  });

  it('adds 2 bar to the head', async () => {
    await pressControl('Calculate');

    expect((await getSingleProject(services)).input.outletHeadM).toEqual(DRIP_HEAD_M);
  });

  it.each([
    { name: 'Results', controls: ['Calculate'] },
    { name: 'Equipment', controls: ['Calculate', /^Try other equipment/] },
    { name: 'the well sheet', controls: ['Work it out from the site'] },
  ])('shows no tank on $name', async ({ controls }) => {
    await pressControls(...controls);

    expect(listScreenTexts().filter((text) => /tank/i.test(text))).toEqual([]);
  });

  it('prints no tank in the PDF', async () => {
    await pressControls('Calculate', 'Export PDF');

    expect(getLatestReportText(services)).not.toMatch(/tank/i);
  });
});

describe('the emitters outlet after a change on Demand', () => {
  beforeEach(async () => {
    services = await renderOrchardDraft('demand');
    await pressControls('Next', 'The drippers');
  });

  it('changes to 3.5 bar with the irrigation method', async () => {
    await pressControl('Back');
    await selectOption('Irrigation', 'Sprinkler');
    await pressControl('Next');

    expect(screen.getByText(/^The head includes 3\.5 bar/)).toBeOnTheScreen();
  });

  it('is reset with its pressure when another demand is added', async () => {
    await pressControls('Back', 'Add another use');
    await typeText('Daily volume', '2');
    await pressControls('Next', 'Calculate');

    expect((await getSingleProject(services)).input).toMatchObject({ outletType: 'tank', outletHeadM: 0 });
  });

  it('shows a notice when another demand resets it', async () => {
    await pressControls('Back', 'Add another use');
    await typeText('Daily volume', '2');
    await pressControl('Next');

    expect(screen.getByText(/the water now goes to a tank/)).toBeOnTheScreen();
  });
});

it('states the tank height for drippers beside another demand, without the offer to feed them directly', async () => {
  await renderOrchardDraft('demand');

  await pressControl('Add another use');
  await typeText('Daily volume', '2');
  await pressControls('Next', 'Calculate');

  expect(screen.getByRole('alert', { name: /must stand 10 m above the field/ })).toBeOnTheScreen();
  expect(screen.queryByText('Feed the drippers directly')).not.toBeOnTheScreen();
});

describe('with water 2 m below the bank and a tank 12 m above it', () => {
  beforeEach(async () => {
    services = await renderOrchardDraft('hydraulics');
    await pressControl('Work it out from the site');
    await fillFields({
      'How far below the bank is the water?': '2',
      'How high is the tank inlet?': '12',
      'How far away is the tank?': '150',
    });
    await pressControl('Use these figures');
  });

  it('the emitters outlet prompts for the height of the field', async () => {
    await pressControl('The drippers');
    await typeText('How high is the field?', '1');
    await pressControl('Use these figures');

    expect(getField('Static head')).toHaveDisplayValue('3');
  });

  it('the emitters outlet has no static head until that height is given', async () => {
    await pressControls('The drippers', 'Close');

    expect(getField('Static head')).toHaveDisplayValue('');
  });

  it('returning to the tank outlet restores its static head', async () => {
    await pressControls('The drippers', 'Close', 'A tank');

    expect(getField('Static head')).toHaveDisplayValue('14');
  });

  it('"Feed the drippers directly" prompts for the height of the field', async () => {
    await pressControls('Calculate', 'Feed the drippers directly');
    await typeText('How high is the field?', '1');
    await pressControl('Continue');

    expect((await getSingleProject(services)).input).toMatchObject({ staticHeadM: 3, pipeLengthM: 153 });
  });
});

it('changes from the tank outlet to the emitters outlet in one tap on Results', async () => {
  services = await renderOrchardDraft('hydraulics');

  await pressControls('Calculate', 'Feed the drippers directly');

  const { input } = await getSingleProject(services);
  expect(input).toMatchObject({ outletType: 'emitters', outletHeadM: DRIP_HEAD_M });
});
