import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet, type ViewStyle } from 'react-native';

import { buildCropInput } from '@/test/fixtures/builders';

import { CONTROL_ROLES, getControl, listVisibleElements, type Element } from './support/queries';
import { renderApp, renderDraft, renderResults } from './support/renderApp';
import { ROUTE_URLS, SAMPLE_DATA } from './support/routes';
import { buildDraft, createServices } from './support/storedData';
import { flushUpdates, pressControl, pressControls, typeText } from './support/user';

// This suite opens every route, so it also checks that react-native-svg accepts the icons and drawings.
jest.unmock('react-native-svg');

/** The styles of the native views around `element`, innermost first. */
function listAncestorStyles({ parent }: Element): ViewStyle[] {
  if (!parent) return [];
  const styles =
    typeof parent.type === 'string' ? [parent.props.contentContainerStyle, parent.props.style] : [];
  return [...styles.filter(Boolean).map((style) => StyleSheet.flatten(style)), ...listAncestorStyles(parent)];
}

describe('every control has a role and a label', () => {
  const LABELLED_CONTROL = { role: expect.stringMatching(CONTROL_ROLES), label: expect.stringMatching(/\S/) };

  /** Finds controls by their event handlers, so that one without a role is found too. */
  function listControls(): { role?: string; label?: string }[] {
    return listVisibleElements(({ props }) => Boolean(props.onClick ?? props.onChangeText)).map(
      ({ props }) => ({
        role: props.onChangeText ? 'textbox' : (props.role ?? props.accessibilityRole),
        label: props.accessibilityLabel ?? props['aria-label'],
      }),
    );
  }

  it.each(ROUTE_URLS)('on %s', async (url) => {
    await renderApp({ services: createServices(SAMPLE_DATA), url });

    const controls = listControls();

    expect(controls).not.toEqual([]);
    expect(controls).toEqual(controls.map(() => LABELLED_CONTROL));
  });

  it.each([
    { name: 'the crop fields', route: 'demand', controlName: 'Crop' },
    { name: 'the people fields', route: 'demand', controlName: 'People' },
    { name: 'a second demand', route: 'demand', controlName: 'Add another use' },
    { name: 'the unit sheet', route: 'demand', controlName: 'Daily volume: unit' },
    { name: 'Advanced', route: 'hydraulics', controlName: 'Advanced' },
    { name: 'the well sheet', route: 'hydraulics', controlName: 'Work it out from the well' },
    { name: 'the pipe size sheet', route: 'hydraulics', controlName: /^Standard pipe sizes/ },
  ] as const)('in $name', async ({ route, controlName }) => {
    await renderDraft(route);

    await pressControl(controlName);

    const controls = listControls();
    expect(controls).toEqual(controls.map(() => LABELLED_CONTROL));
  });
});

describe('the screen reader', () => {
  function listAnnouncements(): string[] {
    return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.map(([message]) => message);
  }

  it('announces a field error', async () => {
    await renderDraft('site');

    await typeText('Project name', '');

    expect(listAnnouncements()).toEqual([expect.stringContaining('Enter a name for the project.')]);
  });

  it('announces a failed operation once, although a covered screen also shows it', async () => {
    const { settingsStore } = await renderApp();
    jest.spyOn(settingsStore, 'saveSettings').mockRejectedValue(new Error('Injected failure'));

    await pressControls('Settings', 'US');

    expect(listAnnouncements()).toEqual([expect.stringContaining('Could not save your settings')]);
  });

  it('has a summary of the supply chart', async () => {
    await renderResults();

    expect(screen.getByRole('img', { name: /^Water through the year: .*June/ })).toBeOnTheScreen();
  });

  it('cannot reach the step behind an open sheet', async () => {
    await renderDraft('hydraulics');

    await pressControl('Work it out from the well');

    expect(screen.queryByRole('button', { name: 'Calculate' })).not.toBeOnTheScreen();
  });
});

describe('safe-area insets', () => {
  const INSETS = { top: 59, bottom: 48, left: 0, right: 0 };

  /** The event bubbles from `element` to the safe-area provider. */
  async function applyInsets(element: Element): Promise<void> {
    const frame = { x: 0, y: 0, width: 390, height: 844 };
    fireEvent(element, 'insetsChange', { nativeEvent: { insets: INSETS, frame } });
    await flushUpdates();
  }

  function sumAncestorPadding(element: Element, property: 'paddingTop' | 'paddingBottom'): number {
    return listAncestorStyles(element).reduce((sum, style) => sum + Number(style[property] ?? 0), 0);
  }

  it('keep the header below the status bar', async () => {
    await renderApp();
    const title = screen.getByRole('heading', { name: 'Noria' });

    await applyInsets(title);

    expect(sumAncestorPadding(title, 'paddingTop')).toBeGreaterThanOrEqual(INSETS.top);
  });

  it.each([
    { name: 'the tab bar', url: '/', controls: [], lowestControl: 'Settings' },
    { name: 'a footer', url: '/draft/site', controls: [], lowestControl: 'Next' },
    { name: 'the end of a list', url: '/draft/region', controls: [], lowestControl: /^Vila Teste,/ },
    {
      name: 'a sheet',
      url: '/draft/hydraulics',
      controls: ['Work it out from the well'],
      lowestControl: 'Use these figures',
    },
  ])('keep $name above the system navigation bar', async ({ url, controls, lowestControl }) => {
    await renderApp({ services: createServices(SAMPLE_DATA), url });
    await pressControls(...controls);

    await applyInsets(getControl(lowestControl));

    expect(sumAncestorPadding(getControl(lowestControl), 'paddingBottom')).toBeGreaterThanOrEqual(
      INSETS.bottom,
    );
  });
});

describe('the font scale', () => {
  it.each([
    { fontScale: 1, expectedDirection: 'row' },
    { fontScale: 2, expectedDirection: 'column' },
  ])(
    'of $fontScale lays the demand methods out in a $expectedDirection',
    async ({ fontScale, expectedDirection }) => {
      await renderApp({ services: createServices({ draft: buildDraft() }), url: '/draft/demand', fontScale });

      const containerStyle = listAncestorStyles(getControl('Livestock')).find((style) => style.flexDirection);

      expect(containerStyle?.flexDirection).toBe(expectedDirection);
    },
  );

  it('of 2 reaches Results with no text limited to a number of lines', async () => {
    const services = createServices({ draft: buildDraft(buildCropInput()) });
    await renderApp({ services, url: '/draft/site', fontScale: 2 });

    await pressControls('Next', 'Next', 'Calculate');

    expect(screen.getByText(/3\.58 kWp/)).toBeOnTheScreen();
    const truncatedTexts = listVisibleElements(({ props }) => props.numberOfLines > 0);
    expect(truncatedTexts.map(({ props }) => props.children)).toEqual([]);
  });
});
