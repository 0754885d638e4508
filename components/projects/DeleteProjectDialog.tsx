import type { ReactElement } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { playLightHaptic } from '@/utils/haptics';

type Props = { name: string; onConfirm: () => void; onCancel: () => void };

export function DeleteProjectDialog({ name, onConfirm, onCancel }: Props): ReactElement {
  const { t } = useLocalizer();

  function confirmDeletion(): void {
    playLightHaptic();
    onConfirm();
  }

  return (
    <ConfirmDialog
      title={t('projects.delete.title', { name })}
      message={t('projects.delete.message')}
      confirm={{ label: t('common.delete'), onPress: confirmDeletion }}
      cancel={{ label: t('common.cancel'), onPress: onCancel }}
    />
  );
}
