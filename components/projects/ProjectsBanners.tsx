import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { SettingsErrorBanner } from '@/components/settings/SettingsErrorBanner';
import { AlertBanner } from '@/components/ui/AlertBanner';
import { OperationErrorBanner } from '@/components/ui/OperationErrorBanner';
import { useDraftState } from '@/contexts/DraftContext';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { UnfinishedDraftCard } from './UnfinishedDraftCard';

type Props = { countriesQuery: UseQueryResult; unreadableCount: number };

/** Storage failures and the unfinished draft, shown above the projects. */
export function ProjectsBanners({ countriesQuery, unreadableCount }: Props): ReactElement {
  const { t } = useLocalizer();
  const hasUnfinishedDraft = useDraftState((state) => state.hasChanges);
  const failedDraftOperation = useDraftState((state) => state.failedOperation);
  const discardDraft = useDraftState((state) => state.discardDraft);

  return (
    <>
      {countriesQuery.isError && (
        <OperationErrorBanner operation="loadRegions" onRetry={countriesQuery.refetch} />
      )}
      <SettingsErrorBanner />
      {unreadableCount > 0 && (
        <AlertBanner
          severity="warning"
          message={t('errors.unreadableProjects', { count: unreadableCount })}
        />
      )}
      {(failedDraftOperation === 'load' || failedDraftOperation === 'delete') && (
        <AlertBanner
          severity="warning"
          message={t(`errors.draft.${failedDraftOperation}`)}
          action={{ label: t('draft.discard'), onPress: discardDraft }}
        />
      )}
      {failedDraftOperation === 'save' && <AlertBanner severity="warning" message={t('errors.draft.save')} />}
      {hasUnfinishedDraft && <UnfinishedDraftCard />}
    </>
  );
}
