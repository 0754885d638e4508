import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { OperationErrorBanner } from '@/components/ui/OperationErrorBanner';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { useNotice } from '@/contexts/NoticeContext';
import type { Project } from '@/types/project';
import { useProjectWriter } from '@/hooks/projectQueries';
import { duplicateProject } from '@/utils/projects';

type Props = { project: Project };

export function DuplicateButton({ project }: Props): ReactElement {
  const { t } = useLocalizer();
  const { showNotice } = useNotice();
  const saveMutation = useMutation({
    mutationKey: ['duplicateProject'],
    mutationFn: useProjectWriter(),
    onSuccess: openCopy,
  });
  // Assigned once, so that a double tap saves one copy.
  const [copyId] = useState(() => randomUUID());

  function openCopy(): void {
    const pathname = `/projects/${copyId}`;
    showNotice(t('results.duplicated'), pathname);
    router.replace(pathname);
  }

  function saveCopy(): void {
    saveMutation.mutate(duplicateProject(project, { copyId, nameSuffix: t('results.copySuffix') }));
  }

  return (
    <>
      {saveMutation.isError && <OperationErrorBanner operation="reviseProject" />}
      <Button
        label={t('results.duplicate')}
        variant="secondary"
        icon={Copy}
        isBusy={saveMutation.isPending}
        onPress={saveCopy}
      />
    </>
  );
}
