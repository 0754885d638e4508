import { fireEvent, screen } from '@testing-library/react-native';

import { EMPTY_QUOTE } from '@/domain/quote/quoteUpdates';
import { buildCustomLines, buildProject, buildRegion } from '@/test/fixtures/builders';

import { getControl, getField, listLabels, listScreenTexts } from './support/queries';
import { PRICED_PROJECT, PROJECT, QUOTE_LINK, renderQuote } from './support/quote';
import { renderResults, restartApp } from './support/renderApp';
import { getSingleProject } from './support/storedData';
import { fillFields, flushUpdates, pressControl, pressControls, typeText } from './support/user';

const PANEL_LINE = /^Solar panel, 400 W/;
const PUMP_LINE = /with controller/;
const PRICE = 'Unit price';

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

  it('is formatted without decimals in guaraníes', async () => {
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

  it('disables Next with an error for invalid text', async () => {
    await renderQuote();
    await pressControl(PANEL_LINE);

    await typeText(PRICE, '5k');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Type the whole price in figures/);
    expect(getControl('Next')).toBeDisabled();
  });

  it('reverts to its previous value when the sheet closes on invalid text', async () => {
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
  it('is omitted from the total when it is excluded', async () => {
    await renderQuote(PRICED_PROJECT);

    await pressControls(PUMP_LINE, 'Leave out', 'Done');

    expect(getControl(QUOTE_LINK)).toHaveTextContent(/R\$ 360\.00/);
  });

  it('keeps its price when it is included again', async () => {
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

  it('the quantities and the total are recomputed', () => {
    // 3.75 m³/h at 30.4 m need 870 Wp.
    expect(getControl(PANEL_LINE)).toHaveTextContent(/3 × R\$ 180\.00/);
    expect(screen.getByText('R$ 3,440.00')).toBeOnTheScreen();
  });

  it('only the price of the pump is marked as stale', () => {
    expect(listLabels(/Check this price/)).toEqual([expect.stringMatching(PUMP_LINE)]);
  });

  it('confirming the price removes the mark', async () => {
    await pressControls(PUMP_LINE, 'The price is still right', 'Close');

    expect(listLabels(/Check this price/)).toEqual([]);
  });
});
