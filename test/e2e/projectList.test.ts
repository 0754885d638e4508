import { setUpBrowser } from './support/setUpBrowser';

/** Also matches the rows of a covered screen. */
const ROW_SELECTOR = '[role="button"][aria-label$="kWp"]';

const openApp = setUpBrowser();

it('keeps the focus in the search field between keystrokes', async () => {
  const app = await openApp('/?scenario=samples');

  await app.getInput('Search projects').tap();
  await app.page.keyboard.type('ridge');

  expect(await app.getInput('Search projects').inputValue()).toBe('ridge');
});

it('mounts fewer than 50 of 1,000 rows behind an open project', async () => {
  const app = await openApp('/?scenario=longList');

  await app.page.locator(ROW_SELECTOR).first().tap();
  await app.pressControl(app.t('results.delete'));

  expect(await app.page.locator(ROW_SELECTOR).count()).toBeLessThan(50);
});

it('moves the next row to the position of a deleted row', async () => {
  const app = await openApp('/?scenario=samples');
  const { y } = await app.measureControl('North maize field');

  await app.swipeLeft('North maize field');
  await app.pressControl('Delete');
  await app.waitForText(app.t('projects.delete.message'));
  await app.pressControl('Delete');
  await app.page.getByText('North maize field', { exact: true }).waitFor({ state: 'detached' });
  // A trial tap waits until the row has stopped moving.
  await app.getControl('Village tank').tap({ trial: true });

  expect((await app.measureControl('Village tank')).y).toBeCloseTo(y, -1);
});
