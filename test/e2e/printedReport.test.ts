import { execFileSync } from 'node:child_process';
import type { Browser, Page } from 'playwright-core';
import { PAGE_MARGIN_PT, PAPER_SIZES, type PaperSize } from '@/constants/paperSizes';
import { buildSampleProjects } from '@/dev/sampleProjects';
import { createLocalizer } from '@/i18n/localizer';
import { buildReportHtml } from '@/report/buildReportHtml';
import { launchChromium } from '@/scripts/browser/launchChromium';
import { sizeExample } from '@/scripts/sizeExample';
import {
  buildCropDemand,
  buildCustomLines,
  buildEquipment,
  buildLivestockDemand,
  buildProject,
  buildQuote,
  buildWiring,
} from '@/test/fixtures/builders';
import type { Project } from '@/types/project';
import { LANGUAGES, type Language } from '@/types/settings';
import { selectSeparators } from '@/utils/formatNumber';

/** Chromium lays out 4/3 CSS px to the point and WebKit 1.25, so a page in WebKit holds less. */
const PRINT_SCALES = { Chromium: 1, WebKit: 4 / 3 / 1.25 };
/** A4 in WebKit is the narrowest page. */
const MIN_PAGE_WIDTH_PX = Math.floor((PAPER_SIZES.A4.widthPt - 2 * PAGE_MARGIN_PT) * 1.25);
const AUTHOR = {
  businessName: 'Example Solar Pumps and Irrigation Supplies',
  phone: '+1 555 0100 / +1 555 0101',
};

type Format = { language: Language; paperSize: PaperSize; engine: keyof typeof PRINT_SCALES };

const GEOMETRIES = (['A4', 'letter'] as const).flatMap((paperSize) =>
  (['Chromium', 'WebKit'] as const).map((engine) => ({ paperSize, engine })),
);
const FORMATS = LANGUAGES.flatMap((language) => GEOMETRIES.map((geometry) => ({ language, ...geometry })));

const livestockLines = Array.from({ length: 30 }, (_, index) => ({
  id: String(index),
  animalType: 'sheepGoat' as const,
  headCount: 2500,
  litresPerHead: 8,
}));

/** A 60-character name without spaces, 30 livestock lines, a deficit and five warnings. */
const LARGEST_PROJECT = buildProject({
  id: 'largest',
  name: 'W'.repeat(60),
  demands: [buildLivestockDemand({}, { livestockLines })],
  staticHeadM: 100,
  pipeLengthM: 99,
  pipeDiameterMm: 70,
  wellYieldM3h: 2,
  equipment: buildEquipment({ pumpFlowM3h: 60 }),
});

let browser: Browser;
let page: Page;
let projects: Project[];

beforeAll(async () => {
  browser = await launchChromium();
  page = await browser.newPage({ viewport: { width: MIN_PAGE_WIDTH_PX, height: 1000 } });
  await page.emulateMedia({ media: 'print' });
  const maize = { demands: [buildCropDemand({ cropType: 'maize' })], wellYieldM3h: 8 };
  const hermosillo = await sizeExample(
    { ...maize, countryCode: 'MX', regionQuery: 'Hermosillo' },
    'hermosillo',
  );
  projects = [...(await buildSampleProjects()), hermosillo, LARGEST_PROJECT];
});

afterAll(() => browser.close());

function loadReport(project: Project, { language, paperSize }: Omit<Format, 'engine'>) {
  const localizer = createLocalizer({ language, unitSystem: 'metric', ...selectSeparators(language, ',') });
  return page.setContent(
    buildReportHtml({ project, author: AUTHOR, date: new Date(2027, 0, 9), paperSize }, localizer),
  );
}

/** The text of each printed page. */
async function printPages(project: Project, format: Format): Promise<string[]> {
  await loadReport(project, format);
  const pdf = await page.pdf({ preferCSSPageSize: true, scale: PRINT_SCALES[format.engine] });
  return execFileSync('pdftotext', ['-layout', '-', '-'], { input: pdf }).toString().split('\f').slice(0, -1);
}

it.each(FORMATS)(
  'prints two $paperSize pages in $language at the geometry of $engine, or three with a quote',
  async (format) => {
    const pageCounts: Record<string, number> = {};
    for (const project of projects) pageCounts[project.id] = (await printPages(project, format)).length;

    expect(pageCounts).toEqual(Object.fromEntries(projects.map(({ id, quote }) => [id, quote ? 3 : 2])));
  },
);

describe.each(GEOMETRIES)('a long quote on $paperSize at the geometry of $engine', (geometry) => {
  /** The project has 10 materials. */
  function printQuote(customLineCount: number) {
    const project = buildProject();
    const quote = { ...buildQuote(project, { panel: 180 }), customLines: buildCustomLines(customLineCount) };
    return printPages({ ...project, quote, wiring: buildWiring(project) }, { language: 'en', ...geometry });
  }

  it('prints each of its 30 custom lines once, with its amount', async () => {
    const text = (await printQuote(30)).join('');

    expect(text.match(/Line \d+ +1 +R\$\s10\.00 +R\$\s10\.00/g)).toHaveLength(30);
  });

  it.each([20, 22, 24, 26, 28, 30])(
    'keeps the total on the page of custom line %d, the last',
    async (lineCount) => {
      const pages = await printQuote(lineCount);

      expect(pages.find((text) => text.includes('Total so far'))).toContain(`Line ${lineCount}`);
    },
  );
});

it.each(LANGUAGES)('keeps the largest project within the page width in %s', async (language) => {
  await loadReport(LARGEST_PROJECT, { language, paperSize: 'A4' });

  expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(MIN_PAGE_WIDTH_PX);
});

it('prints a name with markup as typed', async () => {
  const name = '<b>Poço "São João" 3/4</b>';

  await loadReport(buildProject({ name }), { language: 'pt', paperSize: 'A4' });

  expect(await page.locator('h1').first().innerText()).toBe(name);
});
