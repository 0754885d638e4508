import type { ReactElement } from 'react';
import { AlertBanner } from '@/components/ui/AlertBanner';
import { OperationErrorBanner } from '@/components/ui/OperationErrorBanner';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { resetPumpAndPanels } from '@/domain/equipment';
import { buildDirectOutlet } from '@/domain/hydraulics/outlet';
import { useProjectRevision } from '@/hooks/useProjectRevision';
import { describeGravityFeed, findGravityFedMethod } from '@/presenters/pump';
import type { Project } from '@/types/project';

type Props = { project: Project };

/** States the tank height that drippers or sprinklers need, and offers to feed them directly. */
export function GravityFeedBanner({ project }: Props): ReactElement | null {
  const localizer = useLocalizer();
  const { t, formatQuantity } = localizer;
  const revision = useProjectRevision(project, ({ input }) =>
    t('outlet.changed', { pressure: formatQuantity(input.outletHeadM, 'pressureHead') }),
  );
  const method = findGravityFedMethod(project);
  if (method === null) return null;

  return (
    <>
      <AlertBanner
        severity="warning"
        title={t('outlet.gravityTitle')}
        message={describeGravityFeed(method, localizer)}
        action={{
          label: t(`outlet.${method}.feedDirectly`),
          isBusy: revision.isPending,
          // A pump that was selected for the tank's head does not apply at the higher one.
          onPress: () =>
            revision.mutate({
              ...resetPumpAndPanels(project.input),
              ...buildDirectOutlet(project.input.demands),
            }),
        }}
      />
      {revision.isError && <OperationErrorBanner operation="reviseProject" />}
    </>
  );
}
