import type { Browser, ViewportSize } from 'playwright-core';
import { AppPage, PHONE_VIEWPORT } from '@/scripts/browser/AppPage';
import { launchChromium } from '@/scripts/browser/launchChromium';
import { serveWebBuild, type WebServer } from '@/scripts/browser/serveWebBuild';
import type { Language } from '@/types/settings';

type OpenApp = (url: string, device?: { language?: Language; viewport?: ViewportSize }) => Promise<AppPage>;

/** Registers the hooks that run the web build in Chromium. The returned function opens the app with empty storage. */
export function setUpBrowser(): OpenApp {
  let server: WebServer;
  let browser: Browser;

  beforeAll(async () => {
    [server, browser] = await Promise.all([serveWebBuild(), launchChromium()]);
  });
  afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
  afterAll(async () => {
    await browser.close();
    server.close();
  });

  return async (url, { language = 'en', viewport = PHONE_VIEWPORT } = {}) => {
    const app = await AppPage.create(browser, { origin: server.origin, language, viewport });
    await app.page.goto(url);
    return app;
  };
}
