import type { Browser, ViewportSize } from 'playwright-core';
import { AppPage, PHONE_VIEWPORT } from '@/scripts/browser/AppPage';
import { launchChromium } from '@/scripts/browser/launchChromium';
import { serveWebBuild, type WebServer } from '@/scripts/browser/serveWebBuild';
import type { Language } from '@/types/settings';

type OpenApp = (url: string, device?: { language?: Language; viewport?: ViewportSize }) => Promise<AppPage>;

/**
 * Registers the hooks that run the web build in Chromium. The returned function opens the app with empty storage.
 * A test fails on an uncaught error, a console error or a request to another origin.
 */
export function setUpBrowser(): OpenApp {
  let server: WebServer;
  let browser: Browser;
  const violations: string[] = [];

  beforeAll(async () => {
    [server, browser] = await Promise.all([serveWebBuild(), launchChromium()]);
  });
  afterEach(async () => {
    await Promise.all(browser.contexts().map((context) => context.close()));
    if (violations.length > 0) throw new Error(violations.splice(0).join('\n'));
  });
  afterAll(async () => {
    await browser.close();
    server.close();
  });

  return async (url, { language = 'en', viewport = PHONE_VIEWPORT } = {}) => {
    const app = await AppPage.create(browser, { origin: server.origin, language, viewport });
    const context = app.page.context();
    context.on('weberror', (webError) => violations.push(`Uncaught error: ${webError.error()}`));
    context.on('console', (message) => {
      if (message.type() === 'error') violations.push(`Console error: ${message.text()}`);
    });
    context.on('request', (request) => {
      if (new URL(request.url()).origin !== server.origin) violations.push(`Request to ${request.url()}`);
    });
    await app.page.goto(url);
    return app;
  };
}
