import * as fc from 'fast-check';
import { buildReportHtml } from '@/report/buildReportHtml';
import { buildLivestockDemand, buildProject, buildRegion } from '@/test/fixtures/builders';
import { PETROLINA } from '@/test/fixtures/bundledRegions';
import { buildLocalizer, normalizeSpaces } from '@/test/i18n/buildLocalizer';
import type { Project } from '@/types/project';
import type { Region, RegionSnapshot } from '@/types/region';

type ReportOptions = Parameters<typeof buildReportHtml>[0];

const CHARACTERS_BY_ENTITY: Record<string, string> = {
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&#39;': "'",
  '&amp;': '&',
};

export const MARKUP_NAME = '<b>Poço "São João" 3/4</b>';

/** Any Unicode text, mixed with fragments that are special in HTML, paths or templates. */
export const nameArbitrary = fc.string({
  minLength: 1,
  maxLength: 30,
  size: 'max',
  unit: fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    fc.string({ unit: 'binary-ascii', minLength: 1, maxLength: 1 }),
    fc.constantFrom(
      '<script>',
      '</title>',
      '<!--',
      '&amp;',
      '"',
      "'",
      '../',
      '\\',
      '$&',
      '%{name}',
      'ç',
      '💧',
    ),
  ),
});

export function buildSnapshot(region: Region, division: string): RegionSnapshot {
  return buildRegion({ ...region, divisionName: { en: division, es: division, pt: division } });
}

/** June, 6.6 m³/day, 1.41 m³/h, TDH 47.4 m, 0.40 kW, 510 Wp, helical rotor. */
export const PETROLINA_PROJECT = buildProject({
  demands: [buildLivestockDemand({ dairy: 50, sheepGoat: 200 }, { hasHeatAllowance: false })],
  staticHeadM: 42,
  drawdownM: 3,
  pipeLengthM: 120,
  pipeDiameterMm: 27.8,
  region: buildSnapshot(PETROLINA, 'Pernambuco'),
});

export function renderReport(overrides: Partial<ReportOptions> = {}, localizer = buildLocalizer()): string {
  const defaults = {
    author: { businessName: '', phone: '' },
    date: new Date(2026, 2, 14),
    paperSize: 'A4',
  } as const;
  return buildReportHtml(
    { ...defaults, ...overrides, project: overrides.project ?? buildProject() },
    localizer,
  );
}

/** The visible text of the body, with one space in place of each tag. */
export function extractText(html: string): string {
  const text = html
    .slice(html.indexOf('<body'))
    .replace(/<[^>]*>/g, ' ')
    .replace(/&(?:lt|gt|quot|#39|amp);/g, (entity) => CHARACTERS_BY_ENTITY[entity]);
  return normalizeSpaces(text);
}

/** The visible text of each page, split at the heading of the second. */
export function renderPages(
  project: Project,
  localizer = buildLocalizer(),
): { summary: string; calculation: string } {
  const [summary, calculation] = extractText(renderReport({ project }, localizer)).split(
    localizer.t('report.calculation'),
  );
  return { summary, calculation };
}
