import type { ReactElement } from 'react';
import { AlertBanner, type Action } from '@/components/ui/AlertBanner';
import { OperationErrorBanner } from '@/components/ui/OperationErrorBanner';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { useNotice } from '@/contexts/NoticeContext';
import type { PipeSize } from '@/types/pipe';
import type { Project } from '@/types/project';
import { useProjectRevision } from '@/hooks/useProjectRevision';
import { formatPipeSpecification, formatRatedPipeSize } from '@/presenters/pipe';
import { describeWarnings } from '@/presenters/warnings';

type Props = { project: Project };

export function Warnings({ project }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, formatQuantity } = localizer;
  const { showNotice } = useNotice();
  const revision = useProjectRevision(project, reportPipeChange);

  function reportPipeChange({ input, result }: Project): void {
    const message =
      result.arrayWp === project.result.arrayWp ? 'pipes.changedWithSameArray' : 'pipes.changed';
    showNotice(
      t(message, {
        pipe: formatPipeSpecification(input, localizer),
        before: formatQuantity(project.result.arrayWp, 'arrayPower'),
        after: formatQuantity(result.arrayWp, 'arrayPower'),
      }),
      // The user may have left this route while the project was being saved.
      `/projects/${project.id}`,
    );
  }

  function buildFixAction(size: PipeSize): Action {
    return {
      label: t('pipes.use', { size: formatRatedPipeSize(size, localizer) }),
      isBusy: revision.isPending,
      onPress: () =>
        revision.mutate({
          pipeMaterial: project.input.pipeMaterial,
          pipeSizeId: size.id,
          pipeDiameterMm: size.innerDiameterMm,
        }),
    };
  }

  return (
    <>
      {revision.isError && <OperationErrorBanner operation="reviseProject" />}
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
