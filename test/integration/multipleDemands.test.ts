import { screen } from '@testing-library/react-native';

import { findBundledRegion } from '@/scripts/sizeExample';
import { buildDirectDemand, buildPeopleDemand } from '@/test/fixtures/builders';

import { getControl, getField, listLabels } from './support/queries';
import { renderDraft, restartApp } from './support/renderApp';
import { getSingleProject } from './support/storedData';
import { pressControl, pressControls, selectOption, typeText } from './support/user';

const TWO_DEMANDS = { demands: [buildPeopleDemand(20), buildDirectDemand(10)] };

it('totals 31.5 m³/day in June for people, sheep and tomatoes at Canudos', async () => {
  await renderDraft('demand', { region: await findBundledRegion('BR', 'Canudos') });

  await pressControl('People');
  await typeText('People', '140', 1);
  await pressControls('Add another use', 'Livestock', 'Add animal');
  await selectOption('Kind of animal', 'Sheep and goats');
  await typeText('Animals', '300');
  await pressControls('Add another use', 'Crop');
  await selectOption('Crop type', 'Tomatoes');
  await typeText('Area', '0.3');
  await pressControls('January', 'February', 'March', 'April', 'May', 'December');

  expect(screen.getByText('Water needed in June')).toBeOnTheScreen();
  expect(screen.getByText('31.5 m³/day')).toBeOnTheScreen();
});

describe('"Add another use"', () => {
  it('collapses the open demand into a summary row', async () => {
    await renderDraft('demand', { demands: [buildPeopleDemand(20)] });

    await pressControl('Add another use');

    expect(getControl(/^20 people, 2\.0 m³\/day/)).toBeOnTheScreen();
  });

  it('shows the error of an invalid open demand instead of adding one', async () => {
    await renderDraft('demand');
    await pressControl('People');

    await pressControl('Add another use');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 1 to 100000.');
    expect(screen.queryByText('Use 2')).not.toBeOnTheScreen();
  });

  it('is replaced by the limit at six demands', async () => {
    const demands = [1, 2, 3, 4, 5, 6].map((volumeM3) => buildDirectDemand(volumeM3, { id: `${volumeM3}` }));

    await renderDraft('demand', { demands });

    expect(screen.queryByText('Add another use')).not.toBeOnTheScreen();
    expect(screen.getByText('A project can have up to 6 uses.')).toBeOnTheScreen();
  });
});

it('drops an untouched second demand on Next', async () => {
  const services = await renderDraft('demand');

  await pressControls('Add another use', 'Next', 'Calculate');

  expect((await getSingleProject(services)).input.demands).toEqual([buildDirectDemand(10)]);
});

describe('a valid demand on an unselected tab', () => {
  beforeEach(async () => {
    await renderDraft('demand', { demands: [buildPeopleDemand(20)] });
    await pressControl('Direct');
    await typeText('Daily volume', '4');
  });

  it('is marked as excluded from the total', () => {
    expect(screen.getByText(/^Not counted: 20 people/)).toBeOnTheScreen();
  });

  it('is added to the total in one tap', async () => {
    await pressControl('Count it too');

    expect(screen.getByText('6.0 m³/day')).toBeOnTheScreen();
    expect(screen.queryByText(/^Not counted/)).not.toBeOnTheScreen();
  });
});

describe('a collapsed demand', () => {
  it('opens with its values', async () => {
    await renderDraft('demand', TWO_DEMANDS);

    await pressControl(/^20 people/);

    expect(getField('People', 1)).toHaveDisplayValue('20');
  });

  it('stays collapsed while the open demand is invalid', async () => {
    await renderDraft('demand', { demands: [buildPeopleDemand(20)] });
    await pressControl('Add another use');
    await typeText('Daily volume', '0');

    await pressControl(/^20 people/);

    expect(screen.getByRole('alert')).toHaveTextContent(/above 0, up to 2000/);
  });

  it('survives a restart', async () => {
    const services = await renderDraft('demand', { demands: [buildPeopleDemand(20)] });
    await pressControl('Add another use');
    await typeText('Daily volume', '4');

    await restartApp(services);
    await pressControl('Continue');

    expect(screen.getByText('6.0 m³/day')).toBeOnTheScreen();
  });
});

describe('removing a demand', () => {
  it('keeps the others', async () => {
    const services = await renderDraft('demand', TWO_DEMANDS);

    await pressControls('Remove use 2', 'Remove', 'Next', 'Calculate');

    expect((await getSingleProject(services)).input.demands).toEqual([buildPeopleDemand(20)]);
  });

  it('needs no confirmation while it is empty', async () => {
    await renderDraft('demand');

    await pressControls('Add another use', 'Remove use 2');

    expect(listLabels(/^Remove/)).toEqual([]);
    expect(getField('Daily volume')).toHaveDisplayValue('10');
  });
});
