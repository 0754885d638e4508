import path from 'node:path';
import type { Browser, Page, ViewportSize } from 'playwright-core';
import type { Language } from '@/types/settings';
import { AppPage, PHONE_VIEWPORT, SMALL_VIEWPORT } from '../browser/AppPage';
import { launchChromium } from '../browser/launchChromium';
import { serveWebBuild } from '../browser/serveWebBuild';
import { DRAFT_STATES } from './draftStates';
import { PROJECT_STATES } from './projectStates';
import { QUOTE_STATES } from './quoteStates';
import { REGION_STATES } from './regionStates';
import type { ScreenState } from './ScreenState';
import { WIRING_STATES } from './wiringStates';

const OUTPUT_DIRECTORY = 'build/screenshots';
const ANIMATION_DELAY_MS = 700;

type Device = { name: string; language: Language; viewport: ViewportSize; fontScale?: number };

const DEVICES: Device[] = [
  { name: 'phone-en', language: 'en', viewport: PHONE_VIEWPORT },
  { name: 'small-es', language: 'es', viewport: SMALL_VIEWPORT },
  { name: 'small-pt', language: 'pt', viewport: SMALL_VIEWPORT },
  { name: 'large-text-pt', language: 'pt', viewport: SMALL_VIEWPORT, fontScale: 2 },
  { name: 'tablet-en', language: 'en', viewport: { width: 820, height: 1180 } },
];

function buildStateUrl(origin: string, state: ScreenState, { fontScale }: Device): string {
  const url = new URL(state.url ?? '/', origin);
  if (fontScale) url.searchParams.set('fontScale', String(fontScale));
  return url.href;
}

/** The height of the content that the page's scroll views hide. */
function measureOverflowHeight(page: Page): Promise<number> {
  return page.locator('div:visible').evaluateAll((elements) => {
    const scrollViews = elements.filter((element) => getComputedStyle(element).overflowY === 'auto');
    return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
  });
}

async function captureState(app: AppPage, state: ScreenState, pathWithoutExtension: string): Promise<void> {
  const { page } = app;
  await page.getByRole('heading').first().waitFor();
  await state.prepare?.(app);
  await page.waitForTimeout(ANIMATION_DELAY_MS);
  await page.screenshot({ path: `${pathWithoutExtension}.png` });

  const viewport = page.viewportSize();
  if (!state.hasFullCapture || !viewport) return;
  await page.setViewportSize({ ...viewport, height: viewport.height + (await measureOverflowHeight(page)) });
  await page.waitForTimeout(ANIMATION_DELAY_MS);
  await page.screenshot({ path: `${pathWithoutExtension}-full.png` });
}

async function captureDevice(
  browser: Browser,
  origin: string,
  device: Device,
  filter: RegExp,
): Promise<void> {
  for (const [stateName, state] of Object.entries({
    ...PROJECT_STATES,
    ...DRAFT_STATES,
    ...REGION_STATES,
    ...WIRING_STATES,
    ...QUOTE_STATES,
  })) {
    const name = `${device.name}/${stateName}`;
    if (!filter.test(name)) continue;

    console.log(name);
    const app = await AppPage.create(browser, { origin, ...device });
    await app.page.goto(buildStateUrl(origin, state, device));
    await captureState(app, state, path.join(OUTPUT_DIRECTORY, name));
    await app.page.context().close();
  }
}

/** Usage: `npm run screenshots -- [pattern]`, where `pattern` is a regular expression over `<device>/<state>`. */
async function main(): Promise<void> {
  const filter = new RegExp(process.argv[2] ?? '');
  const server = await serveWebBuild();
  const browser = await launchChromium();
  try {
    await Promise.all(DEVICES.map((device) => captureDevice(browser, server.origin, device, filter)));
  } finally {
    await browser.close();
    server.close();
  }
}

void main();
