import { fireEvent, screen } from '@testing-library/react-native';

import { EMPTY_QUOTE } from '@/domain/quote/quoteUpdates';
import {
  buildCustomLines,
  buildProject,
  buildQuote,
  buildRegion,
  buildWiring,
} from '@/test/fixtures/builders';
import { MATERIAL_IDS } from '@/types/quote';

import {
  getControl,
  getField,
  getLatestReportText,
  getScreenTitle,
  listLabels,
  listScreenTexts,
} from './support/queries';
import { renderResults, restartApp } from './support/renderApp';
import { getSingleProject, type StoredData } from './support/storedData';
import { fillFields, flushUpdates, pressControl, pressControls, typeText } from './support/user';

const QUOTE_LINK = /^Materials and quote/;
const PANEL_LINE = /^Solar panel, 400 W/;
const PUMP_LINE = /with controller/;
const PRICE = 'Unit price';

/** In Brazil, with 2 panels, 50 m of pipe and 10 materials. */
const PROJECT = buildProject();
const PRICED_PROJECT = { ...PROJECT, quote: buildQuote(PROJECT, { panel: 180, pump: 2900 }) };

async function renderQuote(project = PROJECT, storedData?: StoredData) {
  const services = await renderResults(project, storedData);
  await pressControl(QUOTE_LINK);
  return services;
}

describe('a unit price', () => {
  it('gives a partial total that counts the unpriced lines', async () => {
    await renderQuote();

    await pressControl(PANEL_LINE);
    await typeText(PRICE, 'R$ 1.234,56');
    await pressControl('Close');

    expect(listScreenTexts()).toEqual(
      expect.arrayContaining(['Total so far', 'R$ 2,469.12', '9 lines have no price']),
    );
  });

  it('is per foot for a length in US units', async () => {
    await renderQuote(PROJECT, { settings: { unitSystem: 'us' } });

    await pressControl(/^Pipe/);
    await typeText('Price per foot', '2');
    await pressControl('Close');

    expect(getControl(/^Pipe/)).toHaveTextContent(/165 ft × R\$ 2\.00R\$ 330\.00/);
  });

  it('is written without cents in guaraníes', async () => {
    await renderQuote(buildProject({ region: buildRegion({ countryCode: 'PY' }) }));

    await pressControl(PUMP_LINE);
    await typeText(PRICE, '85.000.000');
    await pressControl('Close');

    expect(getControl(PUMP_LINE)).toHaveTextContent(/Gs\. 85,000,000$/);
  });

  it('moves to the next line on the return key', async () => {
    await renderQuote();
    await pressControl(PANEL_LINE);
    await typeText(PRICE, '180');

    fireEvent(getField(PRICE), 'submitEditing');
    await flushUpdates();

    expect(screen.getByRole('heading', { name: 'Mounting, per panel' })).toBeOnTheScreen();
    expect(getField(PRICE)).toHaveDisplayValue('');
  });

  it.each([
    { text: '5k', message: 'Type the whole price in figures, such as 1250.50.' },
    { text: '0.125', message: 'Use two decimals at most.' },
    { text: '99999999999', message: 'Enter a value from 0 to 10,000,000,000.' },
    { text: '2.900', message: 'This could be read two ways. Type 2900 or 2.90.' },
  ])('of "$text" gets a message and disables Next', async ({ text, message }) => {
    await renderQuote();
    await pressControl(PANEL_LINE);

    await typeText(PRICE, text);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(getControl('Next')).toBeDisabled();
  });

  it('returns to its earlier value when the sheet closes on invalid text', async () => {
    const services = await renderQuote(PRICED_PROJECT);
    await pressControl(PANEL_LINE);
    await typeText(PRICE, '5');

    await typeText(PRICE, '5k');
    await pressControl('Close');

    expect((await getSingleProject(services)).quote).toEqual(PRICED_PROJECT.quote);
  });

  it('survives a restart while its sheet is open', async () => {
    const services = await renderQuote();
    await pressControl(PANEL_LINE);
    await typeText(PRICE, '180');

    await restartApp(services, '/projects/project-1/quote');

    expect(getControl(PANEL_LINE)).toHaveTextContent(/2 × R\$ 180\.00/);
  });

  it('stays on the screen after a failed save', async () => {
    const { projectStore } = await renderQuote();
    jest.spyOn(projectStore, 'saveProject').mockRejectedValue(new Error('Injected failure'));

    await pressControl(PANEL_LINE);
    await typeText(PRICE, '180');
    await pressControl('Close');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Could not save/);
    expect(getControl(PANEL_LINE)).toHaveTextContent(/2 × R\$ 180\.00/);
  });
});

describe('a material', () => {
  it('leaves the total when it is left out', async () => {
    await renderQuote(PRICED_PROJECT);

    await pressControls(PUMP_LINE, 'Leave out', 'Done');

    expect(getControl(QUOTE_LINK)).toHaveTextContent(/R\$ 360\.00/);
  });

  it('has its price when it is put back', async () => {
    await renderQuote(PRICED_PROJECT);

    await pressControls(PANEL_LINE, 'Leave out', /^Put back: Solar panel/);

    expect(getControl(PANEL_LINE)).toHaveTextContent(/2 × R\$ 180\.00/);
  });
});

describe('a custom line', () => {
  it('is added with its quantity and price', async () => {
    await renderQuote();

    await pressControl('Add a line');
    await fillFields({ Description: 'Labour', Quantity: '2,5', [PRICE]: '80' });
    await pressControl('Done');

    expect(getControl('Labour, 2.5 × R$ 80.00, R$ 200.00')).toBeOnTheScreen();
  });

  it('is dropped when its sheet closes without a description or price', async () => {
    await renderQuote();
    await pressControl('Add a line');
    await typeText('Quantity', '2');

    await pressControl('Done');

    expect(listLabels(/No price/)).toHaveLength(10);
  });

  it('rejects a quantity with three decimals', async () => {
    await renderQuote();
    await pressControl('Add a line');

    await typeText('Quantity', '1.255');

    expect(screen.getByRole('alert')).toHaveTextContent('Use two decimals at most.');
  });

  it('is removed after a confirmation', async () => {
    await renderQuote({ ...PROJECT, quote: { ...EMPTY_QUOTE, customLines: buildCustomLines(2) } });

    await pressControls(/^Line 1,/, 'Remove', 'Remove');

    expect(listLabels(/^Line/)).toEqual([expect.stringMatching(/^Line 2,/)]);
  });

  it('cannot be added beyond 30', async () => {
    await renderQuote({ ...PROJECT, quote: { ...EMPTY_QUOTE, customLines: buildCustomLines(30) } });

    expect(getControl('Limit of 30 added lines reached')).toBeDisabled();
  });
});

describe('after an edit changes the panel count and the pump', () => {
  beforeEach(async () => {
    await renderResults(PRICED_PROJECT);
    await pressControls('Edit', 'Next');
    await typeText('Daily volume', '15');
    await pressControls('Next', 'Calculate', QUOTE_LINK);
  });

  it('the quantities and the total follow', () => {
    // 3.75 m³/h at 30.4 m need 870 Wp.
    expect(getControl(PANEL_LINE)).toHaveTextContent(/3 × R\$ 180\.00/);
    expect(screen.getByText('R$ 3,440.00')).toBeOnTheScreen();
  });

  it('only the price of the pump is marked for checking', () => {
    expect(listLabels(/Check this price/)).toEqual([expect.stringMatching(PUMP_LINE)]);
  });

  it('confirming the price removes the mark', async () => {
    await pressControls(PUMP_LINE, 'The price is still right', 'Close');

    expect(listLabels(/Check this price/)).toEqual([]);
  });
});

it('states the payback once every line has a price', async () => {
  const zeroPrices = Object.fromEntries(MATERIAL_IDS.map((id) => [id, 0]));
  await renderQuote({ ...PROJECT, quote: buildQuote(PROJECT, { ...zeroPrices, pump: 12_450 }) });

  await typeText('Monthly cost of pumping now', '400');

  expect(screen.getByText('Pays for itself in 2.6 years')).toBeOnTheScreen();
});

it('uses a typed currency symbol', async () => {
  await renderQuote(PRICED_PROJECT);

  await typeText('Currency symbol', 'US$');

  expect(screen.getByText('US$ 3,260.00')).toBeOnTheScreen();
});

it('keeps the last valid notes when the text exceeds 500 characters', async () => {
  const services = await renderQuote();
  await typeText('Notes', 'Valid for 30 days.');

  await typeText('Notes', 'x'.repeat(501));

  expect(screen.getByRole('alert')).toHaveTextContent(/Use 500 characters or fewer/);
  expect((await getSingleProject(services)).quote?.notes).toBe('Valid for 30 days.');
});

it('prints a change in the next PDF', async () => {
  const services = await renderQuote(PRICED_PROJECT);

  await typeText('Client (optional)', 'Glen Station');
  await pressControls('Back', 'Export PDF');

  expect(getLatestReportText(services)).toContain('Materials and quote Well A · For Glen Station');
});

it.each([
  { control: 'Done', expectedQuote: { ...EMPTY_QUOTE, currencySymbol: 'R$' } },
  { control: 'Back', expectedQuote: null },
])('stores an untouched quote on Done only: $control', async ({ control, expectedQuote }) => {
  const services = await renderQuote();

  await pressControl(control);

  expect((await getSingleProject(services)).quote).toEqual(expectedQuote);
});

it('deletes the quote after a confirmation', async () => {
  const services = await renderQuote(PRICED_PROJECT);

  await pressControls('Delete the quote', 'Delete');

  expect((await getSingleProject(services)).quote).toBeNull();
});

it('closes without a question when the quote is deleted while a field is invalid', async () => {
  await renderQuote(PRICED_PROJECT);
  await typeText('Notes', 'x'.repeat(501));

  await pressControls('Delete the quote', 'Delete');

  expect(getScreenTitle()).toBe('Well A');
});

it('reopens with a change whose save is still pending', async () => {
  const { projectStore } = await renderQuote();
  // The store runs its calls in order, so a read waits for a pending save.
  jest.spyOn(projectStore, 'saveProject').mockReturnValue(new Promise(() => {}));
  jest.spyOn(projectStore, 'getProject').mockReturnValue(new Promise(() => {}));
  await typeText('Notes', 'Valid for 30 days.');

  await pressControls('Back', QUOTE_LINK);

  expect(getField('Notes')).toHaveDisplayValue('Valid for 30 days.');
});

it('copies the quote and the wiring with Duplicate', async () => {
  const project = { ...PRICED_PROJECT, wiring: buildWiring(PROJECT) };
  const services = await renderResults(project);

  await pressControl('Duplicate');
  await services.projectStore.deleteProject(project.id);

  expect(await getSingleProject(services)).toMatchObject({ quote: project.quote, wiring: project.wiring });
});
