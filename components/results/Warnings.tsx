import type { ReactElement } from 'react';
import { AlertBanner, type Action } from '@/components/ui/AlertBanner';
import { OperationErrorBanner } from '@/components/ui/OperationErrorBanner';
import { useLocalizer } from '@/contexts/LocalizerContext';
import type { PipeSize } from '@/types/pipe';
import type { Project } from '@/types/project';
import type { WarningCode } from '@/types/sizingResult';
import { useProjectRevision } from '@/hooks/useProjectRevision';
import { formatPipeSpecification, formatStandardPipe } from '@/presenters/pipe';
import { describeWarnings } from '@/presenters/warnings';

type Props = { project: Project; codes: WarningCode[] };

/** The project's warnings that are among `codes`. */
export function Warnings({ project, codes }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, formatQuantity } = localizer;
  const revision = useProjectRevision(project, describePipeChange);

  function describePipeChange({ input, result }: Project): string {
    return t(result.arrayWp === project.result.arrayWp ? 'pipes.changedWithSameArray' : 'pipes.changed', {
      pipe: formatPipeSpecification(input, localizer),
      before: formatQuantity(project.result.arrayWp, 'arrayPower'),
      after: formatQuantity(result.arrayWp, 'arrayPower'),
    });
  }

  function buildFixAction(size: PipeSize): Action {
    return {
      label: t('pipes.use', { size: formatStandardPipe(size, localizer) }),
      isBusy: revision.isPending,
      onPress: () =>
        revision.mutate({
          pipeSizeId: size.id,
          pipeDiameterMm: size.innerDiameterMm,
        }),
    };
  }

  return (
    <>
      {revision.isError && <OperationErrorBanner operation="reviseProject" />}
      {describeWarnings(project, localizer)
        .filter(({ code }) => codes.includes(code))
        .map(({ code, recommendedSize, ...warning }) => (
          <AlertBanner
            key={code}
            {...warning}
            action={recommendedSize ? buildFixAction(recommendedSize) : undefined}
          />
        ))}
    </>
  );
}
