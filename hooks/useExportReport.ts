import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSettings } from '@/contexts/SettingsContext';
import { buildReportFileName } from '@/report/buildReportFileName';
import { buildReportHtml, selectPaperSize } from '@/report/buildReportHtml';
import type { Project } from '@/types/project';

const MUTATION_KEY = ['exportReport'];

type ReportExport = { exportReport: () => void; isExporting: boolean; hasFailed: boolean };

export function useExportReport(project: Project): ReportExport {
  const { reportExporter } = useServices();
  const { settings } = useSettings();
  const localizer = useLocalizer();
  const queryClient = useQueryClient();

  const { mutate, isPending, isError } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: async () => {
      const date = new Date();
      const paperSize = selectPaperSize(project.input.countryCode);
      const fileName = buildReportFileName(project.input.name, date, await reportExporter.listFileNames());
      const html = buildReportHtml({ project, author: settings.reportAuthor, date, paperSize }, localizer);
      await reportExporter.exportReport({ fileName, html, paperSize });
    },
  });

  function exportReport(): void {
    // A second share throws on Android, and a second press can arrive before the button re-renders as busy.
    if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 0) mutate();
  }

  return { exportReport, isExporting: isPending, hasFailed: isError };
}
