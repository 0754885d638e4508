import type { PaperSize } from '@/constants/paperSizes';

export type Report = { fileName: string; html: string; paperSize: PaperSize };

export interface ReportExporter {
  /** The names of the reports still in the cache, from which the next name takes its collision suffix. */
  listFileNames(): Promise<string[]>;
  /** Prints `html`, saves it as `fileName` and opens the share sheet. It also resolves when the user cancels sharing. */
  exportReport(report: Report): Promise<void>;
}
