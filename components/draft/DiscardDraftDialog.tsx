import type { ReactElement } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useDraftState } from '@/contexts/DraftContext';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { describeDraft } from '@/presenters/draft';

type Props = { onConfirm: () => void; onCancel: () => void; onContinue?: () => void };

export function DiscardDraftDialog({ onConfirm, onCancel, onContinue }: Props): ReactElement | null {
  const localizer = useLocalizer();
  const { t } = localizer;
  const draft = useDraftState((state) => state.draft);
  if (!draft) return null;

  const { discardTitle, discardMessage } = describeDraft(draft, localizer);
  return (
    <ConfirmDialog
      title={discardTitle}
      message={discardMessage}
      alternative={onContinue && { label: t('draft.finishFirst'), onPress: onContinue }}
      confirm={{ label: t('draft.discard'), onPress: onConfirm }}
      cancel={{ label: t('common.cancel'), onPress: onCancel }}
    />
  );
}
