import { fireEvent } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';

import { buildLivestockInput } from '@/test/fixtures/builders';

import { getField } from './support/queries';
import { renderApp, renderDraft, renderResults } from './support/renderApp';
import { pressControl } from './support/user';

/** Presses the keyboard's return key in a field, and returns the label of the field that takes focus. */
function submitField(label: string): string | undefined {
  const { mock } = jest.mocked(TextInput.prototype.focus).mockClear();
  fireEvent(getField(label), 'submitEditing');
  return mock.contexts.at(-1)?.props.accessibilityLabel;
}

describe('the return key', () => {
  it('moves through Hydraulics in screen order', async () => {
    await renderDraft('hydraulics');

    const focusedLabels = ['Static head', 'Pipe length', 'Inner diameter'].map(submitField);

    expect(focusedLabels).toEqual(['Pipe length', 'Inner diameter', 'Fittings (minor losses)']);
  });

  it('is Done on the last field', async () => {
    await renderDraft('hydraulics');

    expect(getField('Fittings (minor losses)')).toHaveProp('returnKeyType', 'done');
  });

  it('moves into fields that mount later', async () => {
    await renderDraft('hydraulics');

    await pressControl('Advanced');

    expect(submitField('Fittings (minor losses)')).toBe('Pump and motor efficiency');
  });

  it('moves from one livestock row to the next', async () => {
    await renderDraft('demand', buildLivestockInput());

    expect(submitField('Each drinks')).toBe('Animals');
  });

  it('stays inside an open sheet', async () => {
    await renderDraft('hydraulics');

    await pressControl('Work it out from the well');

    expect(submitField('How far away is the tank?')).toBe('Level while pumping');
    expect(getField('Well yield')).toHaveProp('returnKeyType', 'done');
  });

  it('moves between the cards of Equipment', async () => {
    await renderResults();

    await pressControl(/^Try other equipment/);

    expect(submitField('Tilt')).toBe('Tank volume');
  });
});

// The iOS number pads have no minus sign, and its phone pad has no separator.
describe('keyboardType', () => {
  it('has a minus sign for a temperature', async () => {
    await renderResults();

    await pressControl(/^Wiring/);

    const expectedType = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
    expect(getField('Coldest morning')).toHaveProp('keyboardType', expectedType);
  });

  it('has separators for a phone number', async () => {
    await renderApp({ url: '/report-author' });

    const expectedType = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad';
    expect(getField('Phone')).toHaveProp('keyboardType', expectedType);
  });
});
