import { screen } from '@testing-library/react-native';

import { findBundledRegion } from '@/scripts/sizeExample';
import type { FakeServices } from '@/test/fakes/createFakeServices';
import { buildCropDemand } from '@/test/fixtures/builders';

import { getLatestReportText, listScreenTexts } from './support/queries';
import { renderDraft } from './support/renderApp';
import { getSingleProject } from './support/storedData';
import { pressControl, pressControls, selectOption, typeText } from './support/user';

/** 2 bar ÷ 0.0981 bar/m */
const DRIP_HEAD_M = expect.closeTo(20.39);
let services: FakeServices;

// 2 ha of cherries on drip, from a pond at Rancagua.
beforeEach(async () => {
  services = await renderDraft('site', {
    region: await findBundledRegion('CL', 'Rancagua'),
    designMonthMode: 'critical',
    demands: [buildCropDemand({ cropType: 'apple', cropAreaHa: 2 })],
    sourceType: 'surface',
    staticHeadM: 3,
    pipeDiameterMm: undefined,
  });
  await pressControls('Next', 'Next');
});

describe('the emitters outlet', () => {
  beforeEach(() => pressControl('The drippers'));

  it('adds 2 bar to the head', async () => {
    await pressControl('Calculate');

    expect((await getSingleProject(services)).input.outletHeadM).toEqual(DRIP_HEAD_M);
  });

  it('gets a metric pipe in Chile', async () => {
    await pressControl('Calculate');

    expect((await getSingleProject(services)).input.pipeSizeId).toMatch(/^pvcPn10-/);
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
});

describe('the tank outlet', () => {
  beforeEach(() => pressControl('Calculate'));

  it('states the tank height that drippers need', () => {
    expect(screen.getByRole('alert', { name: /must stand 10 m above the field/ })).toBeOnTheScreen();
  });

  it('changes to the emitters outlet in one tap', async () => {
    await pressControl('Feed the drippers directly');

    const { input } = await getSingleProject(services);
    expect(input).toMatchObject({ outletType: 'emitters', outletHeadM: DRIP_HEAD_M });
  });
});
