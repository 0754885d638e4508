import { setUpBrowser } from './support/setUpBrowser';

const MEGABYTE_TEXT = 'pump '.repeat(200_000);

const openApp = setUpBrowser();

it.each([
  { url: '/?scenario=samples', label: 'Search projects' },
  { url: '/report-author', label: 'Business name' },
])('truncates a megabyte pasted into $label, and shows an error', async ({ url, label }) => {
  const app = await openApp(url);

  await app.typeText(label, MEGABYTE_TEXT);

  expect((await app.getInput(label).inputValue()).length).toBe(2000);
  expect(await app.page.getByRole('alert').innerText()).toContain('too long');
});
