import type { ReportExporter } from '@/services/ReportExporter';

/** Opens the report in a new tab with the print dialog, where "Save as PDF" proposes the report's file name. */
export function createBrowserReportExporter(): ReportExporter {
  const fileNames: string[] = [];

  return {
    listFileNames: async () => fileNames,
    async exportReport({ fileName, html }) {
      const reportWindow = window.open();
      if (!reportWindow)
        throw new Error('window.open returned null: the browser blocks pop-ups for this origin');

      reportWindow.document.write(html);
      reportWindow.document.close();
      reportWindow.document.title = fileName.replace(/\.pdf$/, '');
      reportWindow.print();
      fileNames.push(fileName);
    },
  };
}
