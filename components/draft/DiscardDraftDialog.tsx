import type { ReactElement } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useLocalizer } from '@/contexts/LocalizerContext';

type Props = { onConfirm: () => void; onCancel: () => void; onContinue?: () => void };

export function DiscardDraftDialog({ onConfirm, onCancel, onContinue }: Props): ReactElement {
  const { t } = useLocalizer();
  return (
    <ConfirmDialog
      title={t('draft.discardUnfinished.title')}
      message={t('draft.discardUnfinished.message')}
      alternative={onContinue && { label: t('draft.discardUnfinished.continue'), onPress: onContinue }}
      confirm={{ label: t('draft.discard'), onPress: onConfirm }}
      cancel={{ label: t('common.cancel'), onPress: onCancel }}
    />
  );
}
