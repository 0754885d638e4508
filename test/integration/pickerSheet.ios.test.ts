import { getControl, getPicker, listOverlays, listPickerItems } from './support/queries';
import { renderApp, renderDraft, renderResults } from './support/renderApp';
import { changePickerValue, pressControl, pressControls, selectOption } from './support/user';

function getSelectedItemLabel(label: string): string | undefined {
  return listPickerItems(label).find(({ value }) => value === getPicker(label).props.selectedValue)?.label;
}

describe('the picker sheet', () => {
  it('opens with the wheel on the selected value', async () => {
    await renderDraft('site', { countryCode: 'BR' });

    await pressControl('Country');

    expect(getSelectedItemLabel('Country')).toBe('Brazil');
  });

  it('opens on a placeholder before the 21 countries when the value is null', async () => {
    await renderApp();

    await pressControls('New project', 'Country');

    expect(getSelectedItemLabel('Country')).toBe('Choose a country');
    expect(listPickerItems('Country')).toHaveLength(22);
  });

  it('applies the selection and closes on Done', async () => {
    await renderDraft('site', { countryCode: 'BR' });

    await pressControl('Country');
    await changePickerValue('Country', 'Chile');
    await pressControl('Done');

    expect(listOverlays()).toHaveLength(0);
    expect(getControl('Country')).toHaveTextContent('Chile');
  });

  it('keeps the previous value when it is closed without Done', async () => {
    await renderDraft('site', { countryCode: 'BR' });

    await pressControl('Country');
    await changePickerValue('Country', 'Chile');
    await pressControl('Close');

    expect(getControl('Country')).toHaveTextContent('Brazil');
  });

  it('keeps the region when Done confirms the same country', async () => {
    await renderDraft('site');

    await pressControls('Country', 'Done');

    expect(getControl('Region (nearest town)')).toHaveTextContent('Vila Teste, Bahia');
  });

  it('sets the pump class on Equipment', async () => {
    await renderResults();
    await pressControl(/^Try other equipment/);

    await selectOption('Kind of pump', 'Submersible centrifugal pump');

    expect(getControl('Kind of pump')).toHaveTextContent('Submersible centrifugal pump');
  });

  it('returns to the sheet that opened it', async () => {
    await renderDraft('hydraulics');
    await pressControl(/^Standard pipe sizes/);

    await selectOption('Pipe series', 'PVC schedule 40');

    expect(getControl(/^1¼ in,/)).toBeOnTheScreen();
  });
});
