import type { Report, ReportExporter } from '@/services/ReportExporter';

export type FakeReportExporter = ReportExporter & {
  /** Every exported report, oldest first. */
  reports: Report[];
};

export function createFakeReportExporter(): FakeReportExporter {
  const reports: Report[] = [];

  return {
    reports,
    listFileNames: async () => reports.map((report) => report.fileName),
    async exportReport(report) {
      reports.push(report);
    },
  };
}
