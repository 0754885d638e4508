import { LETTER_PAPER_COUNTRIES, type PaperSize } from '@/constants/paperSizes';
import type { Localizer } from '@/i18n/localizer';
import type { CountryCode } from '@/types/region';
import { buildReportCss } from './buildReportCss';
import { buildCalculationPage } from './calculationPage';
import { markup, trustMarkup } from './markup';
import { buildMaterialsPage } from './materialsPage';
import { buildSummaryPage, type ReportSubject } from './summaryPage';

export function selectPaperSize(countryCode: CountryCode): PaperSize {
  return LETTER_PAPER_COUNTRIES.includes(countryCode) ? 'letter' : 'A4';
}

/** A self-contained document: print engines on phones run no script and load no file or font. */
export function buildReportHtml(
  subject: ReportSubject & { paperSize: PaperSize },
  localizer: Localizer,
): string {
  return markup`<!DOCTYPE html>
<html lang="${localizer.language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${subject.project.input.name}</title>
    <style>${trustMarkup(buildReportCss(subject.paperSize))}</style>
  </head>
  <body>${buildSummaryPage(subject, localizer)}${buildMaterialsPage(subject, localizer)}${buildCalculationPage(subject.project, localizer)}</body>
</html>`.source;
}
