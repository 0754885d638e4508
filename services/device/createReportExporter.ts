import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { PAGE_MARGIN_PT, PAPER_SIZES, type PaperSize } from '@/constants/paperSizes';
import type { ReportExporter } from '@/services/ReportExporter';

function ensureReportDirectory(): Directory {
  // In `Paths.document`, reports would use up the Android backup quota that the database needs.
  const directory = new Directory(Paths.cache, 'reports');
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

/** Returns the PDF's content, because Expo Go on Android denies access to the file that expo-print writes. */
async function printToBase64(html: string, paperSize: PaperSize): Promise<string> {
  const { widthPt, heightPt } = PAPER_SIZES[paperSize];
  const { base64 } = await printToFileAsync({
    html,
    base64: true,
    width: widthPt,
    height: heightPt,
    // Read by iOS only. Android takes its margins from the HTML's @page rule.
    margins: { top: PAGE_MARGIN_PT, right: PAGE_MARGIN_PT, bottom: PAGE_MARGIN_PT, left: PAGE_MARGIN_PT },
    // Read by Android only, which would otherwise scale the text with the system font size.
    textZoom: 100,
  });
  if (!base64) throw new Error('printToFileAsync returned no base64 content');
  return base64;
}

export function createReportExporter(): ReportExporter {
  return {
    async listFileNames() {
      const entries = ensureReportDirectory().list();
      return entries.map((entry) => entry.name);
    },
    async exportReport({ fileName, html, paperSize }) {
      const base64 = await printToBase64(html, paperSize);
      const reportFile = new File(ensureReportDirectory(), fileName);
      reportFile.write(base64, { encoding: 'base64' });
      await shareAsync(reportFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    },
  };
}
