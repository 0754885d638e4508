import { screen } from '@testing-library/react-native';

import { findBundledRegion } from '@/scripts/sizeExample';
import { buildDirectDemand, buildStandardPipe } from '@/test/fixtures/builders';

import { getField, listOverlays } from './support/queries';
import { renderDraft, restartApp } from './support/renderApp';
import { getSingleProject, type DraftInput } from './support/storedData';
import { fillFields, pressControl, pressControls, typeText } from './support/user';

const OPEN_SHEET = 'Work it out from the well';
const CONFIRM = 'Use these figures';
const DEPTH = 'How deep is the water?';
const HEIGHT = 'How high is the tank inlet?';
const DISTANCE = 'How far away is the tank?';
const PUMPING_LEVEL = 'Level while pumping';

async function submitWell(texts: Record<string, string>, input: DraftInput = {}) {
  const services = await renderDraft('hydraulics', input);
  await pressControl(OPEN_SHEET);
  await fillFields(texts);
  await pressControl(CONFIRM);
  return services;
}

it('sizes from a depth, a height and a distance, with the recommended pipe', async () => {
  const emptyStep = { staticHeadM: undefined, pipeLengthM: undefined, pipeDiameterMm: undefined };
  const services = await submitWell({ [DEPTH]: '25', [HEIGHT]: '3', [DISTANCE]: '100' }, emptyStep);

  await pressControl('Calculate');

  // At 2.5 m³/h, 133 m of the 32 mm size lose 7.8 m, and of the 40 mm size 2.5 m.
  expect((await getSingleProject(services)).input).toMatchObject({
    staticHeadM: 28,
    pipeLengthM: 133,
    pipeSizeId: 'pvcMetric-40',
  });
});

it('stays open with an error when the pumping level is above the water', async () => {
  await submitWell({ [DEPTH]: '38', [HEIGHT]: '4', [PUMPING_LEVEL]: '30' });

  expect(screen.getByRole('alert')).toHaveTextContent(/0 to 100 m deeper than the water at rest/);
  expect(listOverlays()).toHaveLength(1);
});

it('keeps a typed pipe length when it is confirmed again with the same geometry', async () => {
  await submitWell({ [DEPTH]: '25', [HEIGHT]: '3', [DISTANCE]: '100' });
  await typeText('Pipe length', '250');

  await pressControls(OPEN_SHEET, CONFIRM);

  expect(getField('Pipe length')).toHaveDisplayValue('250');
});

describe('Close', () => {
  it('keeps a typed static head', async () => {
    await renderDraft('hydraulics', { staticHeadM: 30 });
    await pressControl(OPEN_SHEET);
    await fillFields({ [DEPTH]: '70', [HEIGHT]: '3' });

    await pressControl('Close');

    expect(getField('Static head')).toHaveDisplayValue('30');
  });

  it('updates a static head that came from the sheet', async () => {
    await submitWell({ [DEPTH]: '25', [HEIGHT]: '3' });
    await pressControl(OPEN_SHEET);
    await typeText(DEPTH, '70');

    await pressControl('Close');

    expect(getField('Static head')).toHaveDisplayValue('73');
  });
});

it('warns only of the pipe inside the well for rural poly and water at 75 m', async () => {
  const input = {
    region: await findBundledRegion('AU', 'Hughenden'),
    demands: [buildDirectDemand(4)],
    ...buildStandardPipe('hdpe', 'ruralPoly-2'),
  };
  await submitWell({ [DEPTH]: '75', [HEIGHT]: '12', [DISTANCE]: '408' }, input);

  await pressControl('Calculate');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Use stronger pipe inside the well/);
});

describe('with a depth of 35 m, a height of 7 m and a pumping level of 47 m', () => {
  const TEXTS = { [DEPTH]: '35', [HEIGHT]: '7', [PUMPING_LEVEL]: '47' };

  it('fills the static head and the drawdown', async () => {
    await submitWell(TEXTS);

    await pressControl('Advanced');

    expect(getField('Static head')).toHaveDisplayValue('42');
    expect(getField('Drawdown')).toHaveDisplayValue('12');
  });

  it('reopens with its entries after a restart', async () => {
    const services = await submitWell(TEXTS);

    await restartApp(services);
    await pressControls('Continue', OPEN_SHEET);

    expect(Object.keys(TEXTS).map((label) => getField(label).props.value)).toEqual(['35', '7', '47']);
  });

  it('reopens with its entries in an edit of the saved project', async () => {
    await submitWell(TEXTS);

    await pressControls('Calculate', 'Edit', 'Next', 'Next', OPEN_SHEET);

    expect(Object.keys(TEXTS).map((label) => getField(label).props.value)).toEqual(['35', '7', '47']);
  });

  it('resets the drawdown when the pumping level is cleared', async () => {
    const services = await submitWell(TEXTS);

    await pressControl(OPEN_SHEET);
    await typeText(PUMPING_LEVEL, '');
    await pressControls(CONFIRM, 'Calculate');

    expect((await getSingleProject(services)).input.drawdownM).toBe(0);
  });

  it('clears wellGeometry when a static head is typed', async () => {
    const services = await submitWell(TEXTS);

    await typeText('Static head', '20');
    await pressControl('Calculate');

    expect((await getSingleProject(services)).input.wellGeometry).toBeNull();
  });
});
