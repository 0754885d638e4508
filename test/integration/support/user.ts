import { act, fireEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import { getControl, getField, getPicker, listPickerItems } from './queries';

/** React renders only when an `act` ends, so each step of a chain (query, render, next query) takes one pass. */
const FLUSH_PASS_COUNT = 5;
const FLUSH_PASS_MS = 100;

/** Runs the service calls, renders and short animations that the last event started. */
export async function flushUpdates(): Promise<void> {
  for (let passIndex = 0; passIndex < FLUSH_PASS_COUNT; passIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(FLUSH_PASS_MS));
  }
}

export async function pressControl(name: string | RegExp): Promise<void> {
  fireEvent.press(getControl(name));
  await flushUpdates();
}

export async function pressControls(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await pressControl(name);
}

/** Both presses arrive before the control re-renders. */
export async function pressControlTwice(name: string): Promise<void> {
  const control = getControl(name);
  act(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
  await flushUpdates();
}

/** Replaces the field's text. `rowIndex` selects among fields with the same label. */
export async function typeText(label: string | RegExp, text: string, rowIndex = 0): Promise<void> {
  fireEvent.changeText(getField(label, rowIndex), text);
  await flushUpdates();
}

export async function fillFields(textsByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) await typeText(label, text);
}

/** Fires `valueChange` on the open iOS wheel or the Android dialog. */
export async function changePickerValue(label: string, optionLabel: string): Promise<void> {
  const item = listPickerItems(label).find((option) => option.label.replace(/\s/g, ' ') === optionLabel);
  if (!item) throw new Error(`The Picker "${label}" has no item "${optionLabel}"`);
  fireEvent(getPicker(label), 'valueChange', item.value);
  await flushUpdates();
}

export async function selectOption(label: string, optionLabel: string): Promise<void> {
  if (Platform.OS === 'ios') await pressControl(label);
  await changePickerValue(label, optionLabel);
  if (Platform.OS === 'ios') await pressControl('Done');
}

export async function selectUnit(fieldLabel: string, unitSymbol: string): Promise<void> {
  await pressControls(`${fieldLabel}: unit`, new RegExp(`^${unitSymbol},`));
}

type Site = { name: string; country: string; town: string; division: string };

/** Goes from Projects through Site to Demand. */
export async function startProject({ name, country, town, division }: Site): Promise<void> {
  await pressControl('New project');
  await typeText('Project name', name);
  await selectOption('Country', country);
  await pressControl('Region (nearest town)');
  await typeText('Search for a town', town);
  await pressControls(`${town}, ${division}`, 'Next');
}

export async function openLink(url: string): Promise<void> {
  act(() => router.navigate(url));
  await flushUpdates();
}

/** The pan is recognised by native code, so this starts from the callback that it triggers. */
export async function swipeRow(name: RegExp): Promise<void> {
  fireEvent(getControl(name), 'swipeableOpenStartDrag', 'left');
  await flushUpdates();
}
