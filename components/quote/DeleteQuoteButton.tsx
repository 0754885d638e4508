import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { useNotice } from '@/contexts/NoticeContext';
import { useProjectWriter } from '@/hooks/projectQueries';
import type { Project } from '@/types/project';

type Props = { project: Project };

export function DeleteQuoteButton({ project }: Props): ReactElement {
  const { t } = useLocalizer();
  const { showNotice } = useNotice();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate } = useMutation({
    mutationKey: ['deleteQuote'],
    mutationFn: useProjectWriter(),
    onSuccess: () => router.dismissTo(`/projects/${project.id}`),
    onError: () => showNotice(`${t('errors.reviseProject.title')}. ${t('errors.reviseProject.message')}`),
  });

  function deleteQuote(): void {
    setIsConfirming(false);
    mutate({ ...project, quote: null, updatedAt: new Date().toISOString() });
  }

  return (
    <>
      <IconButton label={t('quote.delete.label')} icon={Trash} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={t('quote.delete.title')}
          message={t('quote.delete.message')}
          confirm={{ label: t('common.delete'), onPress: deleteQuote }}
          cancel={{ label: t('common.cancel'), onPress: () => setIsConfirming(false) }}
        />
      )}
    </>
  );
}
