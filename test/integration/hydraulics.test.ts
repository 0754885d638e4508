import { screen } from '@testing-library/react-native';

import { findBundledRegion } from '@/scripts/sizeExample';
import { buildDirectDemand } from '@/test/fixtures/builders';

import { getControl, getField, getScreenTitle } from './support/queries';
import { renderDraft } from './support/renderApp';
import { getSingleProject } from './support/storedData';
import { pressControl, pressControls, selectOption, selectUnit, typeText } from './support/user';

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
    { label: 'Pump and motor efficiency', text: '0.45', range: '15 to 80%' },
  ])('disables Calculate and states the range when $label is $text', async ({ label, text, range }) => {
    await renderDraft('hydraulics');

    await pressControl('Advanced');
    await typeText(label, text);

    expect(screen.getByRole('alert')).toHaveTextContent(`Enter a value from ${range}.`);
    expect(getControl('Calculate')).toBeDisabled();
  });

  it('points to the standard sizes for a diameter of 1', async () => {
    await renderDraft('hydraulics');

    await typeText('Inner diameter', '1');

    expect(screen.getByRole('alert')).toHaveTextContent(/from 10 to 500 mm.*Standard pipe sizes/);
  });

  it('requires a unit for a metric yield', async () => {
    await renderDraft('hydraulics');

    await pressControl('Advanced');
    await typeText('Well yield', '1000');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose the unit of this figure.');
    expect(getControl('Calculate')).toBeDisabled();
  });

  it('stores a yield of 1000 L/h as 1 m³/h', async () => {
    const services = await renderDraft('hydraulics');
    await pressControl('Advanced');
    await typeText('Well yield', '1000');

    await selectUnit('Well yield', 'L/h');
    await pressControl('Calculate');

    expect((await getSingleProject(services)).input.wellYieldM3h).toBe(1);
  });

  it('opens Advanced from the line that names an invalid field under it', async () => {
    await renderDraft('hydraulics', { derate: 1.2 });
    await pressControl('Advanced');

    await pressControl('Check “Array derate” to continue');

    expect(getField('Array derate')).toHaveDisplayValue('1.2');
    expect(screen.getByRole('alert')).toHaveTextContent(/0\.50 to 1\.00/);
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

  it('shows the bore of the recommended size as the placeholder of an empty diameter', async () => {
    await renderDraft('hydraulics', { pipeDiameterMm: undefined });

    expect(getField('Inner diameter')).toHaveProp('placeholder', '27.8');
  });

  it('calculates with the recommended size when the diameter is empty', async () => {
    const services = await renderDraft('hydraulics', { pipeDiameterMm: undefined });

    await pressControl('Calculate');

    expect((await getSingleProject(services)).input).toMatchObject(SIZE_32_MM);
  });

  it('recommends the pipe again in an edit when the diameter was left empty', async () => {
    const services = await renderDraft('hydraulics', { pipeDiameterMm: undefined });
    await pressControls('Calculate', 'Edit', 'Next');

    await typeText('Daily volume', '20');
    await pressControls('Next', 'Calculate');

    // At 5 m³/h, the 40 mm size loses 3.7 m of the 3 m allowed.
    expect((await getSingleProject(services)).input.pipeSizeId).toBe('pvcMetric-50');
  });

  it('keeps a selected size in an edit', async () => {
    const services = await renderDraft('hydraulics', SIZE_32_MM);
    await pressControls('Calculate', 'Edit', 'Next');

    await typeText('Daily volume', '20');
    await pressControls('Next', 'Calculate');

    expect((await getSingleProject(services)).input).toMatchObject(SIZE_32_MM);
  });

  it('offers a narrower size than the recommended one after the pump flow is lowered', async () => {
    await renderDraft('hydraulics', { pipeDiameterMm: undefined });
    await pressControls('Calculate', /^Try other equipment/);

    await typeText(/^Flow at \d+\sm$/, '1');
    await pressControl('Use this equipment');

    expect(getControl(/^Use PVC NBR 5648, 25 mm/)).toBeOnTheScreen();
  });

  it('empties the diameter of a standard size when the material changes', async () => {
    await renderDraft('hydraulics', SIZE_32_MM);

    await selectOption('Pipe material', 'Poly (HDPE)');

    expect(getField('Inner diameter')).toHaveDisplayValue('');
  });

  it('keeps a typed diameter when the material changes', async () => {
    await renderDraft('hydraulics', { pipeDiameterMm: 50 });

    await selectOption('Pipe material', 'Poly (HDPE)');

    expect(getField('Inner diameter')).toHaveDisplayValue('50');
  });

  it('gives a head of 108.9 m at Petrolina after a change from 32 mm PVC to 32 mm poly', async () => {
    const region = await findBundledRegion('BR', 'Petrolina');
    await renderDraft('hydraulics', {
      ...SIZE_32_MM,
      region,
      staticHeadM: 42,
      drawdownM: 12,
      pipeLengthM: 800,
    });

    await selectOption('Pipe material', 'Poly (HDPE)');
    await pressControl(/Press to change/);
    await selectOption('Pipe series', 'PE100 SDR 11, 16 bar');
    await pressControls(/^32 mm,/, 'Calculate');

    expect(screen.getByText('108.9 m')).toBeOnTheScreen();
  });

  it('updates the status as a diameter is typed', async () => {
    await renderDraft('hydraulics', SIZE_32_MM);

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
});

describe('Calculate', () => {
  it('warns of the velocity of 5 m³/h in a 20 mm pipe', async () => {
    await renderDraft('hydraulics', { demands: [buildDirectDemand(20)] });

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

describe('a pipe length of "1.500" at a static head of 40 m', () => {
  beforeEach(async () => {
    await renderDraft('hydraulics', { staticHeadM: 40 });
    await typeText('Pipe length', '1.500');
  });

  it('is flagged above Calculate', () => {
    expect(getControl('1.5 m of pipe cannot reach that high')).toBeOnTheScreen();
  });

  it('is a warning on Results', async () => {
    await pressControl('Calculate');

    expect(screen.getByRole('alert', { name: /1\.5 m of pipe cannot climb 40 m/ })).toBeOnTheScreen();
  });
});

describe('Advanced', () => {
  it.each([
    { controls: ['Surface'], expectedText: '' },
    { controls: ['Surface', 'Borehole'], expectedText: '0.8' },
  ])(
    'shows a borehole yield of 0.8 as "$expectedText" after $controls',
    async ({ controls, expectedText }) => {
      await renderDraft('hydraulics', { wellYieldM3h: 0.8 });

      await pressControls(...controls, 'Advanced');

      expect(getField(/yield$/)).toHaveDisplayValue(expectedText);
    },
  );

  it('lists a changed value on the collapsed Advanced section', async () => {
    await renderDraft('hydraulics', { drawdownM: 20 });

    expect(getControl('Advanced')).toHaveTextContent(/Drawdown: 20 m$/);
  });
});

describe('an open sheet', () => {
  it('hides the step behind it from screen readers', async () => {
    await renderDraft('hydraulics');

    await pressControl('Work it out from the well');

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
