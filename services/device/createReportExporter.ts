import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { PAGE_MARGIN_PT, PAPER_SIZES, type PaperSize } from '@/constants/paperSizes';
import type { ReportExporter } from '@/services/ReportExporter';

function ensureReportDirectory(): Directory {
  const directory = new Directory(Paths.document, 'reports');
  directory.create({ idempotent: true });
  return directory;
}

async function printToCacheFile(html: string, paperSize: PaperSize): Promise<File> {
  const { widthPt, heightPt } = PAPER_SIZES[paperSize];
  const { uri } = await printToFileAsync({
    html,
    width: widthPt,
    height: heightPt,
    // Read by iOS only. Android takes its margins from the HTML's @page rule.
    margins: { top: PAGE_MARGIN_PT, right: PAGE_MARGIN_PT, bottom: PAGE_MARGIN_PT, left: PAGE_MARGIN_PT },
    // Read by Android only, which would otherwise scale the text with the system font size.
    textZoom: 100,
  });
  return new File(uri);
}

export function createReportExporter(): ReportExporter {
  return {
    async listFileNames() {
      const entries = ensureReportDirectory().list();
      return entries.map((entry) => entry.name);
    },
    async exportReport({ fileName, html, paperSize }) {
      const reportFile = new File(ensureReportDirectory(), fileName);
      const cacheFile = await printToCacheFile(html, paperSize);
      await cacheFile.move(reportFile);
      await shareAsync(reportFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    },
  };
}
