import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { useNotice } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSettings } from '@/contexts/SettingsContext';
import { buildReportFileName } from '@/report/buildReportFileName';
import { buildReportHtml, selectPaperSize } from '@/report/buildReportHtml';
import type { Project } from '@/types/project';

const ANY_EXPORT_KEY = ['exportReport'];

type ReportExport = { exportReport: () => void; isExporting: boolean; hasFailed: boolean };

export function useExportReport(project: Project): ReportExport {
  const { reportExporter } = useServices();
  const { settings } = useSettings();
  const localizer = useLocalizer();
  const queryClient = useQueryClient();
  const { showNotice } = useNotice();
  const mutationKey = [...ANY_EXPORT_KEY, project.id];
  // Unlike the mutation's `isPending`, this holds when the project is closed and opened again.
  const isExporting = useIsMutating({ mutationKey }) > 0;

  const { mutate, isError } = useMutation({
    mutationKey,
    mutationFn: async () => {
      const date = new Date();
      const paperSize = selectPaperSize(project.input.countryCode);
      const fileName = buildReportFileName(project.input.name, date, await reportExporter.listFileNames());
      const html = buildReportHtml({ project, author: settings.reportAuthor, date, paperSize }, localizer);
      await reportExporter.exportReport({ fileName, html, paperSize });
    },
  });

  function exportReport(): void {
    // A second press can arrive before the button re-renders as busy.
    if (queryClient.isMutating({ mutationKey }) > 0) return;

    // A second share throws on Android.
    if (queryClient.isMutating({ mutationKey: ANY_EXPORT_KEY }) > 0)
      showNotice(localizer.t('errors.exportInProgress'));
    else mutate();
  }

  return { exportReport, isExporting, hasFailed: isError };
}
