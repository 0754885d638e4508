import type { ReactElement } from 'react';
import { AlertBanner, type Action } from '@/components/ui/AlertBanner';
import { OperationErrorBanner } from '@/components/ui/OperationErrorBanner';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { useNotice } from '@/contexts/NoticeContext';
import type { PipeSize } from '@/types/pipe';
import type { Project } from '@/types/project';
import { useSaveProject } from '@/utils/hooks/projectQueries';
import { formatChosenPipe, formatRatedPipeSize } from '@/utils/presenters/pipe';
import { describeWarnings } from '@/utils/presenters/warnings';
import { reviseProject } from '@/utils/projects';

type Props = { project: Project };

export function Warnings({ project }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, formatQuantity } = localizer;
  const { showNotice } = useNotice();
  const saveMutation = useSaveProject(reportPipeChange);

  function reportPipeChange({ input, result }: Project): void {
    const message =
      result.arrayWp === project.result.arrayWp ? 'pipes.changedWithSameArray' : 'pipes.changed';
    showNotice(
      t(message, {
        size: formatChosenPipe(input, localizer),
        before: formatQuantity(project.result.arrayWp, 'arrayPower'),
        after: formatQuantity(result.arrayWp, 'arrayPower'),
      }),
    );
  }

  function buildFixAction(size: PipeSize): Action {
    return {
      label: t('pipes.use', { size: formatRatedPipeSize(size, localizer) }),
      isBusy: saveMutation.isPending,
      onPress: () =>
        saveMutation.mutate(
          reviseProject(project, { pipeSizeId: size.id, pipeDiameterMm: size.innerDiameterMm }),
        ),
    };
  }

  return (
    <>
      {saveMutation.isError && <OperationErrorBanner operation="reviseProject" />}
      {describeWarnings(project, localizer).map(({ code, recommendedSize, ...warning }) => (
        <AlertBanner
          key={code}
          {...warning}
          action={recommendedSize ? buildFixAction(recommendedSize) : undefined}
        />
      ))}
    </>
  );
}
