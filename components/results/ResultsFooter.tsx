import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { DiscardDraftDialog } from '@/components/draft/DiscardDraftDialog';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { OperationErrorBanner } from '@/components/ui/OperationErrorBanner';
import { useLocalizer } from '@/contexts/LocalizerContext';
import type { Project } from '@/types/project';
import { useExportReport } from '@/hooks/useExportReport';
import { useStartDraft } from '@/draft/useStartDraft';

type Props = { project: Project };

export function ResultsFooter({ project }: Props): ReactElement {
  const { t } = useLocalizer();
  const { startEditDraft, replacement } = useStartDraft();
  const { exportReport, isExporting, hasFailed } = useExportReport(project);

  return (
    <>
      {hasFailed && <OperationErrorBanner operation="exportReport" onRetry={exportReport} />}
      <Columns>
        <Button
          label={t('results.edit')}
          variant="secondary"
          icon={Pencil}
          onPress={() => startEditDraft(project)}
        />
        <Button
          label={t(isExporting ? 'results.exporting' : 'results.export')}
          icon={Share}
          isBusy={isExporting}
          onPress={exportReport}
        />
      </Columns>
      {replacement && <DiscardDraftDialog {...replacement} />}
    </>
  );
}
