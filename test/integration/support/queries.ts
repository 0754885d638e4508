import { Picker, PickerIOS } from '@react-native-picker/picker';
import { isHiddenFromAccessibility, screen, within } from '@testing-library/react-native';
import { Children, type ReactElement } from 'react';

import type { FakeServices } from '@/test/fakes/createFakeServices';

export type Element = ReturnType<typeof screen.getByText>;
type PickerItem = { label: string; value: string };

export const CONTROL_ROLES = /^(button|checkbox|radio|switch|tab|textbox)$/;

function normalizeSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** The native views that match `predicate`, without those of covered screens. */
export function listVisibleElements(predicate: (element: Element) => boolean): Element[] {
  const cache = new WeakMap<Element, boolean>();
  return screen.root
    .findAll((element) => typeof element.type === 'string' && predicate(element))
    .filter((element) => !isHiddenFromAccessibility(element, { cache }));
}

/** Paper gives this test ID to the content of every open sheet and dialog. */
export function listOverlays(): Element[] {
  return screen.queryAllByTestId('modal-surface');
}

/** Queries over the layer that receives touches: the topmost sheet or dialog, or else the screen. */
function getActiveLayer(): ReturnType<typeof within> {
  return within(listOverlays().at(-1) ?? screen.root);
}

export function getControl(name: string | RegExp): Element {
  return getActiveLayer().getByRole(CONTROL_ROLES, { name });
}

export function getField(label: string | RegExp, rowIndex = 0): Element {
  return getActiveLayer().getAllByLabelText(label)[rowIndex];
}

export function getPicker(label: string): Element {
  const pickers = [...screen.UNSAFE_queryAllByType(Picker), ...screen.UNSAFE_queryAllByType(PickerIOS)];
  const picker = pickers.find(({ props }) => props.accessibilityLabel === label);
  if (!picker) throw new Error(`No Picker has the accessibilityLabel "${label}"`);
  return picker;
}

export function listPickerItems(label: string): PickerItem[] {
  const items = Children.toArray(getPicker(label).props.children) as ReactElement<PickerItem>[];
  return items.map(({ props }) => props);
}

function getText(node: Element | string): string {
  return typeof node === 'string' ? node : node.children.map(getText).join('');
}

export function getScreenTitle(): string {
  return getText(screen.getAllByRole('heading')[0]);
}

/** The accessibility labels that match `pattern`, in screen order. */
export function listLabels(pattern: RegExp): string[] {
  return screen
    .queryAllByLabelText(pattern)
    .map(({ props }) => normalizeSpaces(props.accessibilityLabel ?? props['aria-label']));
}

/** The visible and accessibility text of the current screen: text, drawings, labels, and hints, which hold each field's unit. */
export function listScreenTexts(): string[] {
  const drawings = screen.queryAllByRole('img').map((image) => image.find(({ props }) => 'xml' in props));
  return [
    ...listVisibleElements(({ type }) => String(type) === 'Text').map(getText),
    ...drawings.flatMap(({ props }) => listMarkupTexts(props.xml)),
    ...listLabels(/./),
    ...screen.queryAllByHintText(/./).map(({ props }) => props.accessibilityHint),
  ].map(normalizeSpaces);
}

/** The text nodes of an HTML or SVG document. */
export function listMarkupTexts(markup: string): string[] {
  return markup
    .split(/<style>.*?<\/style>|<[^>]*>/s)
    .map(normalizeSpaces)
    .filter(Boolean);
}

export function getLatestReportHtml({ reportExporter }: FakeServices): string {
  const report = reportExporter.reports.at(-1);
  if (!report) throw new Error('No report was exported');
  return report.html;
}

export function getLatestReportText(services: FakeServices): string {
  return listMarkupTexts(getLatestReportHtml(services)).join(' ');
}
