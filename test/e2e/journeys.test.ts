import type { AppPage } from '@/scripts/browser/AppPage';
import { setUpBrowser } from './support/setUpBrowser';

/** Autosave has no completion indicator to wait for. */
const SAVE_DELAY_MS = 1000;

const openApp = setUpBrowser();
let app: AppPage;

beforeEach(async () => {
  app = await openApp('/');
});

/** 6.6 m³/day at 45 m through 120 m of 27.8 mm PVC in Petrolina, which needs 510 Wp. */
async function createProject() {
  await app.openHydraulics('Well A');
  await app.fillFields({ staticHeadM: '45', pipeLengthM: '120', pipeDiameterMm: '27.8' });
  await app.pressControl('Calculate');
  await app.waitForText('Solar panels to install');
}

/** Waits until `readyText` is visible, and returns the page's text with plain spaces. */
async function readPageText(readyText: string) {
  await app.waitForText(readyText);
  return (await app.page.locator('body').innerText()).replace(/\s+/g, ' ');
}

it('sizes a new project', async () => {
  await createProject();

  expect(await readPageText('Helical rotor pump')).toContain('510 Wp');
});

it('lists a saved project after a reload', async () => {
  await createProject();

  await app.page.goto('/');

  expect(await readPageText('Well A')).toMatch(/Well A Petrolina, Pernambuco .* 0\.51 kWp/);
});

it('overwrites the stored result after an edit', async () => {
  await createProject();

  await app.pressControl('Edit');
  await app.pressControl('Next');
  await app.waitForText('Water demand');
  await app.pressControl('Next');
  await app.fillFields({ staticHeadM: '90' });
  await app.pressControl('Calculate');
  await app.waitForText('990 Wp');
  await app.page.goto('/');

  // 2.725 × 1.407 m³/h × 92.4 m ÷ 0.45 ÷ 0.8 = 984 Wp.
  expect((await readPageText('Well A')).match(/[\d.]+ kWp/g)).toEqual(['0.99 kWp']);
});

it('keeps a project deleted by a touch swipe out of the list after a reload', async () => {
  await createProject();
  await app.pressControl('Back');

  await app.swipeLeft('Well A');
  await app.pressControl('Delete');
  await app.waitForText('Delete “Well A”?');
  await app.pressControl('Delete');
  await app.waitForText('No projects yet');
  await app.page.reload();

  expect(await readPageText('No projects yet')).not.toContain('Well A');
});

it('restores a draft after a reload', async () => {
  await app.fillSite('East trough');

  await app.page.goto('/');
  await app.pressControl('Continue');

  expect(await readPageText('Step 1 of 3')).toContain('Petrolina, Pernambuco');
});

it('keeps a price after a reload with its sheet open', async () => {
  await createProject();
  await app.pressControl('Materials and quote');
  await app.pressControl('Solar panel');
  await app.typeText('Unit price', '1,250.50');
  await app.page.waitForTimeout(SAVE_DELAY_MS);

  await app.page.reload();

  expect(await readPageText('Total so far')).toContain('Total so far R$ 2,501.00');
});

it('opens the report under its file name', async () => {
  await createProject();

  const [reportPage] = await Promise.all([app.page.waitForEvent('popup'), app.pressControl('Export PDF')]);
  await reportPage.getByText('June (lowest sun)').waitFor();

  expect(await reportPage.title()).toMatch(/^SolarPump_Well-A_\d{4}-\d{2}-\d{2}$/);
});

it('keeps the selected language after a reload', async () => {
  await app.pressControl('Settings', 'tab');
  await app.pressControl('Português');
  await app.waitForText('Idioma');

  await app.page.goto('/');

  expect(await readPageText('Novo projeto')).toContain('Nenhum projeto ainda');
});
