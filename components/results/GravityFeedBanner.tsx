import { useState, type ReactElement } from 'react';
import { AlertBanner } from '@/components/ui/AlertBanner';
import { OperationErrorBanner } from '@/components/ui/OperationErrorBanner';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { resetPumpAndPanels } from '@/domain/equipment';
import { buildDirectOutlet, findEmitterMethod } from '@/domain/hydraulics/outlet';
import { changeOutletHeight } from '@/domain/hydraulics/wellGeometry';
import { useProjectRevision } from '@/hooks/useProjectRevision';
import { describeGravityFeed, findGravityFedMethod } from '@/presenters/pump';
import type { Project, ProjectInput } from '@/types/project';
import { FieldHeightSheet } from './FieldHeightSheet';

type Props = { project: Project };

/** States the tank height that drippers or sprinklers need, and offers to feed them directly where that is possible. */
export function GravityFeedBanner({ project }: Props): ReactElement | null {
  const localizer = useLocalizer();
  const { t, formatQuantity } = localizer;
  const revision = useProjectRevision(project, describeRevision);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { demands, wellGeometry } = project.input;
  const method = findGravityFedMethod(project);
  if (method === null) return null;

  function describeRevision({ input }: Project): string {
    const message = t('outlet.changed', { pressure: formatQuantity(input.outletHeadM, 'pressureHead') });
    return input.wellGeometry ? message : `${message} ${t('outlet.checkStaticHead')}`;
  }

  function feedDirectly(heightChanges: Partial<ProjectInput> = {}): void {
    setIsSheetOpen(false);
    // A pump that was selected for the tank's head does not apply at another head.
    revision.mutate({
      ...resetPumpAndPanels(project.input),
      ...buildDirectOutlet(demands),
      ...heightChanges,
    });
  }

  const action = {
    label: t(`outlet.${method}.feedDirectly`),
    isBusy: revision.isPending,
    onPress: () => (wellGeometry ? setIsSheetOpen(true) : feedDirectly()),
  };

  return (
    <>
      <AlertBanner
        severity="warning"
        title={t('outlet.gravityTitle')}
        message={describeGravityFeed(method, localizer)}
        action={findEmitterMethod(demands) ? action : undefined}
      />
      {revision.isError && <OperationErrorBanner operation="reviseProject" />}
      {isSheetOpen && wellGeometry && (
        <FieldHeightSheet
          waterDepthM={wellGeometry.waterDepthM}
          onConfirm={(heightM) =>
            feedDirectly(changeOutletHeight({ ...project.input, wellGeometry }, heightM))
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
