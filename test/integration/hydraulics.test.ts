import { screen } from '@testing-library/react-native';

import { buildDirectDemand } from '@/test/fixtures/builders';

import { getControl, getField, getScreenTitle } from './support/queries';
import { renderDraft } from './support/renderApp';
import { getSingleProject } from './support/storedData';
import { pressControl, pressControls, selectUnit, typeText } from './support/user';

describe('validation', () => {
  describe('with untouched empty fields', () => {
    beforeEach(async () => {
      await renderDraft('hydraulics', {
        staticHeadM: undefined,
        pipeLengthM: undefined,
        pipeDiameterMm: undefined,
      });
      await typeText('Static head', '30');
    });

    it('shows no error', () => {
      expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    });

    it('names the first one above the disabled Calculate', () => {
      expect(getControl('Enter “Pipe length” to continue')).toBeOnTheScreen();
      expect(getControl('Calculate')).toBeDisabled();
    });
  });

  it('disables Calculate with a range error for a derate of 1.2', async () => {
    await renderDraft('hydraulics');

    await pressControl('Advanced');
    await typeText('Array derate', '1.2');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a value from 0.50 to 1.00.');
    expect(getControl('Calculate')).toBeDisabled();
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

describe('a link to Hydraulics', () => {
  it('returns to Site on Calculate when an earlier step is invalid', async () => {
    await renderDraft('hydraulics', { name: '' });

    await pressControl('Calculate');

    expect(getScreenTitle()).toBe('Site');
  });
});
