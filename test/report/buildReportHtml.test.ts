import * as fc from 'fast-check';
import { en } from '@/i18n/messages';
import { selectPaperSize } from '@/report/buildReportHtml';
import { projectInputArbitrary, regionArbitrary } from '@/test/fixtures/arbitraries';
import {
  buildCropInput,
  buildLivestockInput,
  buildProject,
  buildProjectInput,
} from '@/test/fixtures/builders';
import { FORT_WORTH } from '@/test/fixtures/bundledRegions';
import { INVALID_VALUE_PATTERN } from '@/test/graphics/svgElements';
import { ALL_LOCALE_SETTINGS, buildLocalizer, normalizeSpaces } from '@/test/i18n/buildLocalizer';
import { LANGUAGES } from '@/types/settings';
import { buildSnapshot, extractText, MARKUP_NAME, nameArbitrary, renderReport } from './fixtures';

fc.configureGlobal({ seed: 20_260_314, numRuns: 100 });

/** One input per demand method. Together they raise warnings and pump notes that quote quantities. */
const INPUTS = [
  buildProjectInput({ staticHeadM: 120, pipeDiameterMm: 15, wellYieldM3h: 1, drawdownM: 14 }),
  buildLivestockInput({ sourceType: 'surface', staticHeadM: 5 }),
  buildCropInput({ outletHeadM: 10, pipeSizeId: 'pvcSchedule40-2', pipeDiameterMm: 52.5 }),
];

function listTags(html: string): string[] {
  return html.match(/<[^>]*>/g) ?? [];
}

describe('buildReportHtml', () => {
  it.each(LANGUAGES)('declares the language %s', (language) => {
    expect(renderReport({}, buildLocalizer({ language }))).toContain(`<html lang="${language}"`);
  });

  it('declares UTF-8', () => {
    expect(renderReport()).toMatch(/<meta charset="utf-8"/i);
  });

  it.each(['A4', 'letter'] as const)('sets the page size to %s', (paperSize) => {
    expect(renderReport({ paperSize })).toMatch(new RegExp(`@page\\s*{[^}]*size:\\s*${paperSize}`));
  });

  describe.each(INPUTS)('for a $demands.0.demandMethod project', (input) => {
    const project = buildProject({ ...input, name: 'A1', region: buildSnapshot(FORT_WORTH, 'Texas') });

    it('has no script', () => {
      expect(renderReport({ project })).not.toMatch(/<script|\son\w+=|javascript:/i);
    });

    it('references no external resource', () => {
      const html = renderReport({ project }).replaceAll('xmlns="http://www.w3.org/2000/svg"', '');

      expect(html).not.toMatch(/<(link|img|image|iframe|object|embed)\b|(src|href)=|url\(|@import|:\/\//i);
    });

    it.each(['es', 'pt'] as const)('has no English word in %s', (language) => {
      const text = extractText(renderReport({ project }, buildLocalizer({ language })));

      expect(text).not.toMatch(/\b(the|and|of|with|day|month|water|pump|pipe|head|array|panels|December)\b/i);
    });

    it('shows no metric unit outside the formulas in US units', () => {
      const text = extractText(renderReport({ project }, buildLocalizer({ unitSystem: 'us' })));

      const [textBeforeFormulas] = text.split(en.report.formulas);
      expect(textBeforeFormulas).not.toMatch(/[ (](m|mm|L|ha|bar)\b/);
    });
  });

  it('prints the stored result without recomputing it', () => {
    const project = buildProject();
    project.result.arrayWp = 1230;

    expect(extractText(renderReport({ project }))).toContain('1,230 Wp');
  });

  it('has no invalid value or missing translation for any valid project', () => {
    const settingsArbitrary = fc.constantFrom(...ALL_LOCALE_SETTINGS);

    fc.assert(
      fc.property(projectInputArbitrary, regionArbitrary, settingsArbitrary, (input, region, settings) => {
        const project = buildProject({ ...input, region: buildSnapshot(region, 'Division') });
        fc.pre(project.result.dailyVolumeM3 > 0 && project.result.dailyVolumeM3 <= 2000);

        const html = renderReport({ project }, buildLocalizer(settings));

        expect(html).not.toMatch(INVALID_VALUE_PATTERN);
        expect(html).not.toMatch(/\[missing|%\{/);
      }),
    );
  });
});

describe('user text in the report', () => {
  const { input, ...project } = buildProject();

  function renderWithText(field: 'name' | 'businessName' | 'phone', text: string): string {
    const { name, ...author } = { name: 'Well A', businessName: 'Acme', phone: '555 0100', [field]: text };
    return renderReport({ project: { ...project, input: { ...input, name } }, author });
  }

  describe.each(['name', 'businessName', 'phone'] as const)('%s', (field) => {
    it('is escaped', () => {
      expect(renderWithText(field, MARKUP_NAME)).toContain(
        '&lt;b&gt;Poço &quot;São João&quot; 3/4&lt;/b&gt;',
      );
    });

    it('prints any text as typed', () => {
      fc.assert(
        fc.property(nameArbitrary, (text) => {
          expect(extractText(renderWithText(field, text))).toContain(normalizeSpaces(text));
        }),
      );
    });

    it('never changes the tags of the document', () => {
      const expectedTags = listTags(renderWithText(field, 'Plain text'));

      fc.assert(
        fc.property(nameArbitrary, (text) => {
          fc.pre(text.trim() !== '');

          expect(listTags(renderWithText(field, text))).toEqual(expectedTags);
        }),
      );
    });
  });
});

describe('selectPaperSize', () => {
  it.each([
    ['US', 'letter'],
    ['MX', 'letter'],
    ['BR', 'A4'],
    ['AU', 'A4'],
  ] as const)('gives %s the size %s', (countryCode, expected) => {
    expect(selectPaperSize(countryCode)).toBe(expected);
  });
});
