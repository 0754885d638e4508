import { SMALL_VIEWPORT, type AppPage } from '@/scripts/browser/AppPage';
import { setUpBrowser } from './support/setUpBrowser';

const openApp = setUpBrowser();

/** A sample's Results at 200% text and 320 dp, in Portuguese. */
function openResults(): Promise<AppPage> {
  return openApp('/projects/crop?scenario=samples&fontScale=2', { language: 'pt', viewport: SMALL_VIEWPORT });
}

async function openHydraulics(): Promise<AppPage> {
  const app = await openResults();
  await app.pressControl(app.t('results.edit'));
  for (const step of ['demand', 'hydraulics'] as const) {
    await app.pressControl(app.t('common.next'));
    await app.getControl(app.t(`${step}.title`), 'heading').waitFor();
  }
  return app;
}

/** The fraction of the viewport's height outside the screen's scroll view. */
async function measureFixedFraction({ page }: AppPage): Promise<number> {
  const [scrollViewHeight] = await page
    .locator('div:visible')
    .evaluateAll((elements) =>
      elements
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .map((element) => element.clientHeight),
    );
  return 1 - scrollViewHeight / SMALL_VIEWPORT.height;
}

it('sets the one-word title of a step on one line', async () => {
  const app = await openHydraulics();

  const lineCount = await app
    .getControl(app.t('hydraulics.title'), 'heading')
    .evaluate((title) => Math.round(title.clientHeight / parseFloat(getComputedStyle(title).lineHeight)));

  expect(lineCount).toBe(1);
});

it('gives the header and footer of Results less than 30% of the height', async () => {
  const app = await openResults();
  await app.getControl(app.t('results.export')).waitFor();

  expect(await measureFixedFraction(app)).toBeLessThan(0.3);
});

it.each(['common.cancel', 'common.delete'] as const)(
  'opens the delete dialog with %s in view',
  async (key) => {
    const app = await openResults();

    await app.pressControl(app.t('results.delete'));

    const { y, height } = await app.measureControl(app.t(key));
    expect(y + height).toBeLessThan(SMALL_VIEWPORT.height);
  },
);
