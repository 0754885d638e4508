import { screen } from '@testing-library/react-native';

import { getControl, getField, getScreenTitle } from './support/queries';
import { renderDraft } from './support/renderApp';
import { getSingleProject } from './support/storedData';
import { fillFields, pressControl, pressControls, selectOption, typeText } from './support/user';

describe('validation', () => {
  it('shows no error at untouched empty fields, and names the first above the disabled Calculate', async () => {
    await renderDraft('hydraulics', {
      staticHeadM: undefined,
      pipeLengthM: undefined,
      pipeDiameterMm: undefined,
    });

    await typeText('Static head', '30');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    expect(getControl('Enter “Pipe length” to continue')).toBeOnTheScreen();
    expect(getControl('Calculate')).toBeDisabled();
  });

  it.each([
    { label: 'Array derate', text: '1.2', range: '0.50 to 1.00' },
    { label: 'Static head', text: '301', range: '0 to 300 m' },
    { label: 'Inner diameter', text: '9', range: '10 to 500 mm' },
    { label: 'Pump and motor efficiency', text: '0.45', range: '15 to 80%' },
  ])('disables Calculate and states the range when $label is $text', async ({ label, text, range }) => {
    await renderDraft('hydraulics');

    await pressControl('Advanced');
    await typeText(label, text);

    expect(screen.getByRole('alert')).toHaveTextContent(`Enter a value from ${range}.`);
    expect(getControl('Calculate')).toBeDisabled();
  });

  it('opens Advanced from the line that names an invalid field under it', async () => {
    await renderDraft('hydraulics', { derate: 1.2 });

    await pressControl('Check “Array derate” to continue');

    expect(getField('Array derate')).toHaveDisplayValue('1.2');
    expect(screen.getByRole('alert')).toHaveTextContent(/0\.50 to 1\.00/);
  });

  it('ignores an invalid well yield for a surface source', async () => {
    await renderDraft('hydraulics', { wellYieldM3h: 5000 });

    await pressControls('Surface', 'Calculate');

    expect(getScreenTitle()).toBe('Well A');
  });
});

describe('"Work it out"', () => {
  beforeEach(async () => {
    await renderDraft('hydraulics', { staticHeadM: undefined });
    await pressControl('Work it out');
    await fillFields({ 'Depth to water': '38', 'Height of the tank inlet': '4' });
  });

  it('fills the static head and the drawdown from the measured depths', async () => {
    await typeText('Depth while pumping (optional)', '41');
    await pressControls('Use these figures', 'Advanced');

    expect(getField('Static head')).toHaveDisplayValue('42');
    expect(getField('Drawdown')).toHaveDisplayValue('3');
  });

  it('rejects a depth while pumping that is less than the depth to water', async () => {
    await typeText('Depth while pumping (optional)', '30');

    expect(screen.getByRole('alert')).toHaveTextContent(/0 to 100 m more than the depth to water/);
    expect(getControl('Use these figures')).toBeDisabled();
  });
});

// The duty is 2.5 m³/h over 50 m at 30 m. The 25 mm size runs at 1.90 m/s; 32 mm runs at 1.14 m/s and loses 2.9 m.
describe('standard pipe sizes', () => {
  const SIZE_32_MM = { pipeSizeId: 'pvcMetric-32', pipeDiameterMm: 27.8 };

  it('lists each size with its bore, velocity and status for the duty', async () => {
    await renderDraft('hydraulics');

    await pressControl(/^Standard pipe sizes/);

    expect(getControl('25 mm, 21.6 mm inside · 1.90 m/s, Too narrow')).toBeOnTheScreen();
    expect(getControl('32 mm, 27.8 mm inside · 1.14 m/s, Recommended')).toBeOnTheScreen();
  });

  it('fills the diameter with the bore of the selected size, and stores the size', async () => {
    const services = await renderDraft('hydraulics');

    await pressControls(/^Standard pipe sizes/, /^40 mm,/);
    expect(getField('Inner diameter')).toHaveDisplayValue('35.2');
    await pressControl('Calculate');

    const { input } = await getSingleProject(services);
    expect(input).toMatchObject({ pipeSizeId: 'pvcMetric-40', pipeDiameterMm: 35.2 });
  });

  it('offers the recommended size in one tap while the diameter is empty', async () => {
    await renderDraft('hydraulics', { pipeDiameterMm: undefined });

    await pressControl(/^Use recommended: 32 mm/);

    expect(getField('Inner diameter')).toHaveDisplayValue('27.8');
  });

  it('updates the status as a diameter is typed', async () => {
    await renderDraft('hydraulics', SIZE_32_MM);
    expect(screen.getByText('Good fit')).toBeOnTheScreen();

    await typeText('Inner diameter', '20');

    expect(screen.getByText('Too narrow')).toBeOnTheScreen();
  });

  it('clears the size when a diameter is typed', async () => {
    const services = await renderDraft('hydraulics', SIZE_32_MM);

    await typeText('Inner diameter', '30');
    await pressControl('Calculate');

    const { input } = await getSingleProject(services);
    expect(input).toMatchObject({ pipeSizeId: null, pipeDiameterMm: 30 });
  });

  it('clears the size when the material changes', async () => {
    const services = await renderDraft('hydraulics', SIZE_32_MM);

    await selectOption('Pipe material', 'Steel');
    await pressControl('Calculate');

    const { input } = await getSingleProject(services);
    expect(input).toMatchObject({ pipeSizeId: null, pipeMaterial: 'steel' });
  });
});

describe('Calculate', () => {
  it('warns of the velocity of 5 m³/h in a 20 mm pipe', async () => {
    await renderDraft('hydraulics', { directVolumeM3: 20 });

    await typeText('Inner diameter', '20');
    await pressControl('Calculate');

    expect(screen.getByRole('alert', { name: /velocity is 4\.42 m\/s.*larger pipe/ })).toBeOnTheScreen();
  });

  it('adds 10.2 m to the head and its breakdown for an outlet pressure of 1 bar', async () => {
    await renderDraft('hydraulics');

    await pressControl('Advanced');
    await typeText('Outlet pressure', '1');
    await pressControl('Calculate');

    expect(screen.getByText('10.2 m')).toBeOnTheScreen();
    expect(screen.getByText('40.4 m')).toBeOnTheScreen();
  });
});

describe('input checks', () => {
  it('lists a changed value on the collapsed Advanced section', async () => {
    await renderDraft('hydraulics', { drawdownM: 20 });

    expect(getControl('Advanced')).toHaveTextContent(/Drawdown: 20 m$/);
  });

  it('warns when the pipe is shorter than the static head', async () => {
    await renderDraft('hydraulics', { staticHeadM: 90, pipeLengthM: 5 });

    expect(screen.getByRole('alert')).toHaveTextContent(/pipe is shorter than the height/);
  });
});

describe('an open sheet', () => {
  it('hides the step behind it from screen readers', async () => {
    await renderDraft('hydraulics');

    await pressControl('Work it out');

    expect(screen.queryByRole('button', { name: 'Calculate' })).not.toBeOnTheScreen();
  });
});

describe('a link to Hydraulics', () => {
  it('returns to Site on Calculate when an earlier step is invalid', async () => {
    await renderDraft('hydraulics', { name: '' });

    await pressControl('Calculate');

    expect(getScreenTitle()).toBe('Site');
  });
});
