import { format } from 'node:util';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({ useLocales: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));

// Host components replace the SVG elements, which are slow to render. The accessibility suite renders the real ones.
jest.mock('react-native-svg', () => {
  const names = ['Circle', 'Ellipse', 'Line', 'Path', 'Polygon', 'Polyline', 'Rect', 'Svg', 'SvgXml'];
  return { __esModule: true, default: 'Svg', ...Object.fromEntries(names.map((name) => [name, name])) };
});

// Jest has no layout engine. FlashList's own jestSetup.js also replaces FlashList with an export that 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 600 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// React's development build captures a stack for each element, and Jest raises the default of 10 frames to 100.
Error.stackTraceLimit = 10;
// React Native's preset makes this a jest.fn, which would record each of React's calls, several per component render.
performance.now = Date.now;

// Recorded and checked afterwards, because React and React Query would catch an error thrown by the console call.
const consoleMessages: string[] = [];

function assertNoConsoleMessages(): void {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
}

beforeEach(() => {
  for (const method of ['error', 'warn'] as const) {
    jest.spyOn(console, method).mockImplementation((...values) => consoleMessages.push(format(...values)));
  }
});
afterEach(assertNoConsoleMessages);
afterAll(assertNoConsoleMessages);
