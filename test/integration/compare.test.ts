import { screen } from '@testing-library/react-native';

import { findBundledRegion } from '@/scripts/sizeExample';
import { buildCropInput, buildEquipment, buildProject } from '@/test/fixtures/builders';

import { getControl, listLabels } from './support/queries';
import { renderResults } from './support/renderApp';
import { getSingleProject } from './support/storedData';
import { pressControl, pressControls, selectOption } from './support/user';

const COMPARE_LINK = /^Compare/;

function listRowArrays(): string[] {
  return listLabels(/min\. /).map((label) => `${label.split(', ')[0]} ${/min\. (.*? Wp)/.exec(label)?.[1]}`);
}

it('lists each design month once, with the array of the sizing formulas', async () => {
  await renderResults();

  await pressControl(COMPARE_LINK);

  // prettier-ignore
  expect(listRowArrays()).toEqual([
    'January 380 Wp', 'February 400 Wp', 'March 420 Wp', 'April 460 Wp', 'May 520 Wp', 'June (lowest sun) 580 Wp',
    'July 550 Wp', 'August 480 Wp', 'September 430 Wp', 'October 400 Wp', 'November 390 Wp', 'December 380 Wp',
  ]);
});

it('lists each irrigation method with the array of the sizing formulas', async () => {
  await renderResults(buildProject(buildCropInput()));

  await pressControls(COMPARE_LINK, 'Irrigation');

  expect(listRowArrays()).toEqual(['Drip 3,580 Wp', 'Sprinkler 4,500 Wp', 'Furrow 6,080 Wp']);
});

it('shows the deficit of a row instead of its saving', async () => {
  await renderResults(buildProject({ region: await findBundledRegion('PE', 'Lima'), panelWp: 100 }));

  await pressControl(COMPARE_LINK);

  expect(getControl(/^January,/)).toHaveTextContent(/Not enough water/);
  expect(getControl(/^January,/)).not.toHaveTextContent(/%/);
});

it('states that a row replaces the equipment overrides', async () => {
  await renderResults(buildProject({ equipment: buildEquipment({ panelCount: 5 }) }));

  await pressControl(COMPARE_LINK);

  expect(screen.getByText(/replaces the pump and panel count that you chose/)).toBeOnTheScreen();
});

it('saves the same project for a month as Edit does', async () => {
  const editServices = await renderResults();
  await pressControl('Edit');
  await selectOption('Design month', 'March');
  await pressControls('Next', 'Next', 'Calculate');
  const { input, result } = await getSingleProject(editServices);
  screen.unmount();
  const compareServices = await renderResults();

  await pressControls(COMPARE_LINK, /^March,/, 'Use March');

  expect(await getSingleProject(compareServices)).toMatchObject({ input, result });
});

it('saves the same project for an irrigation method as Edit does', async () => {
  const project = buildProject(buildCropInput());
  const editServices = await renderResults(project);
  await pressControls('Edit', 'Next');
  await selectOption('Irrigation', 'Furrow');
  await pressControls('Next', 'Calculate');
  const { input, result } = await getSingleProject(editServices);
  screen.unmount();
  const compareServices = await renderResults(project);

  await pressControls(COMPARE_LINK, 'Irrigation', /^Furrow,/, 'Use furrows');

  expect(await getSingleProject(compareServices)).toMatchObject({ input, result });
});
