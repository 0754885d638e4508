import type { ReactElement } from 'react';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { useDraftState } from '@/contexts/DraftContext';
import { useLocalizer } from '@/contexts/LocalizerContext';

/** Guards the exit from the steps. It offers to keep the draft only while the draft is stored. */
export function ExitGuard(): ReactElement {
  const { t } = useLocalizer();
  const hasChanges = useDraftState((state) => state.hasChanges);
  const isStored = useDraftState((state) => state.failedOperation !== 'save');
  const discardDraft = useDraftState((state) => state.discardDraft);

  return (
    <LeaveGuard
      isActive={hasChanges}
      message={t(isStored ? 'draft.exit.message' : 'draft.exit.unsavedMessage')}
      keepLabel={isStored ? t('draft.exit.finishLater') : undefined}
      onDiscard={discardDraft}
    />
  );
}
