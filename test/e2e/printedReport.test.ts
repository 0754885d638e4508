import type { Browser, Page } from 'playwright-core';
import type { PaperSize } from '@/constants/paperSizes';
import { createLocalizer } from '@/i18n/localizer';
import { buildReportHtml } from '@/report/buildReportHtml';
import { launchChromium } from '@/scripts/browser/launchChromium';
import { buildCropInput, buildLivestockInput, buildProject } from '@/test/fixtures/builders';
import type { Project } from '@/types/project';
import { LANGUAGES, type Language } from '@/types/settings';
import { selectSeparators } from '@/utils/formatNumber';

const PAPER_SIZES: PaperSize[] = ['A4', 'letter'];
/** A4 without its margins, in CSS pixels: (595 − 72) pt × 4 ÷ 3. */
const PRINTABLE_WIDTH_PX = 697;

/** A 60-character name without spaces, 30 livestock lines, and the five warnings that can occur together. */
const LARGEST_PROJECT = buildProject(
  buildLivestockInput({
    name: 'W'.repeat(60),
    livestockLines: Array.from({ length: 30 }, (_, index) => ({
      id: String(index),
      animalType: 'sheepGoat',
      headCount: 7500,
      litresPerHead: 8,
    })),
    staticHeadM: 100,
    pipeLengthM: 1000,
    pipeDiameterMm: 200,
    wellYieldM3h: 2,
  }),
);

let browser: Browser;
let page: Page;

beforeAll(async () => {
  browser = await launchChromium();
  page = await browser.newPage({ viewport: { width: PRINTABLE_WIDTH_PX, height: 1000 } });
  await page.emulateMedia({ media: 'print' });
});

afterAll(() => browser.close());

function loadReport(project: Project, language: Language, paperSize: PaperSize) {
  const localizer = createLocalizer({ language, unitSystem: 'metric', ...selectSeparators(language, ',') });
  const author = { businessName: 'Example Pumps', phone: '+1 555 0100' };
  return page.setContent(
    buildReportHtml({ project, author, date: new Date(2027, 0, 9), paperSize }, localizer),
  );
}

async function countPrintedPages() {
  const pdf = await page.pdf({ preferCSSPageSize: true });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
}

describe.each(LANGUAGES)('the report in %s', (language) => {
  it.each(PAPER_SIZES)('prints a crop project on two %s pages', async (paperSize) => {
    await loadReport(buildProject(buildCropInput({ pipeDiameterMm: 110 })), language, paperSize);

    expect(await countPrintedPages()).toBe(2);
  });

  it.each(PAPER_SIZES)('prints the largest project on two %s pages', async (paperSize) => {
    await loadReport(LARGEST_PROJECT, language, paperSize);

    expect(await countPrintedPages()).toBe(2);
  });

  it('keeps the largest project within the page width', async () => {
    await loadReport(LARGEST_PROJECT, language, 'A4');

    expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(PRINTABLE_WIDTH_PX);
  });
});

it('prints a name with markup as typed', async () => {
  const name = '<b>Poço "São João" 3/4</b>';

  await loadReport(buildProject({ name }), 'pt', 'A4');

  expect(await page.locator('h1').first().innerText()).toBe(name);
});
