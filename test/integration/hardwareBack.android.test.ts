import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { findBundledRegion } from '@/scripts/sizeExample';
import { buildCropInput } from '@/test/fixtures/builders';

import { getField, getScreenTitle, listOverlays } from './support/queries';
import { renderApp, renderDraft, renderResults, restartApp } from './support/renderApp';
import { SAMPLE_DATA } from './support/routes';
import { createServices } from './support/storedData';
import { flushUpdates, pressControl, pressControls, typeText } from './support/user';

async function pressHardwareBack(): Promise<void> {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushUpdates();
}

describe('Android Back', () => {
  it.each([
    { name: 'Region', controls: ['Region (nearest town)'], expectedTitle: 'Site' },
    { name: 'Demand', controls: ['Next'], expectedTitle: 'Site' },
    { name: 'Hydraulics', controls: ['Next', 'Next'], expectedTitle: 'Water demand' },
    { name: 'Results', controls: ['Next', 'Next', 'Calculate'], expectedTitle: 'Noria' },
  ])('goes from $name to the screen titled $expectedTitle', async ({ controls, expectedTitle }) => {
    await renderDraft('site');
    await pressControls(...controls);

    await pressHardwareBack();

    expect(getScreenTitle()).toBe(expectedTitle);
    expect(listOverlays()).toHaveLength(0);
  });

  it('keeps the text typed on the step that it leaves', async () => {
    await renderDraft('demand');
    await typeText('Daily volume', '12.5');

    await pressHardwareBack();
    await pressControl('Next');

    expect(getField('Daily volume')).toHaveDisplayValue('12.5');
  });

  it('leaves an unchanged Site without a dialog', async () => {
    await renderApp();
    await pressControl('New project');

    await pressHardwareBack();

    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  });

  it('opens the discard dialog on a changed Site', async () => {
    await renderApp();
    await pressControl('New project');
    await typeText('Project name', 'North well');

    await pressHardwareBack();

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it.each([
    { name: 'the discard dialog', url: '/draft/site', control: 'Close' },
    { name: 'the well sheet', url: '/draft/hydraulics', control: 'Work it out from the well' },
    { name: 'the pipe size sheet', url: '/draft/hydraulics', control: /^Standard pipe sizes/ },
    { name: 'the unit sheet', url: '/projects/project-1/equipment', control: 'Tank volume: unit' },
    { name: 'the price sheet', url: '/projects/project-1/quote', control: /^Solar panel/ },
    { name: 'the delete dialog', url: '/projects/project-1', control: 'Delete project' },
  ])('closes $name and stays on the screen', async ({ url, control }) => {
    await renderApp({ services: createServices(SAMPLE_DATA), url });
    const title = getScreenTitle();
    await pressControl(control);

    await pressHardwareBack();

    expect(listOverlays()).toHaveLength(0);
    expect(getScreenTitle()).toBe(title);
  });

  it('closes only the unit sheet when it is above the well sheet', async () => {
    await renderDraft('hydraulics');
    await pressControls('Work it out from the well', 'Well yield: unit');

    await pressHardwareBack();

    expect(getField('How deep is the water?')).toBeOnTheScreen();
  });

  it('goes from a restored Hydraulics to Demand', async () => {
    const services = await renderDraft('hydraulics');
    await typeText('Static head', '42');
    await restartApp(services);
    await pressControl('Continue');

    await pressHardwareBack();

    expect(getScreenTitle()).toBe('Water demand');
  });

  it.each([/^Try other equipment/, /^Wiring/, /^Materials and quote/])(
    'returns to Results from %s',
    async (link) => {
      await renderResults();
      await pressControl(link);

      await pressHardwareBack();

      expect(getScreenTitle()).toBe('Well A');
    },
  );

  it('opens the discard dialog on a changed Equipment', async () => {
    await renderResults();
    await pressControl(/^Try other equipment/);
    await typeText('Number of panels', '3');

    await pressHardwareBack();

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('closes the critical month sheet and stays on Demand', async () => {
    const region = await findBundledRegion('AR', 'Pergamino');
    await renderDraft('demand', { ...buildCropInput({ countryCode: 'AR' }), region });
    await pressControl('Next');
    expect(listOverlays()).toHaveLength(1);

    await pressHardwareBack();

    expect(listOverlays()).toHaveLength(0);
    expect(getScreenTitle()).toBe('Water demand');
  });
});
