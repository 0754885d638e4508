import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { useState, type ReactElement } from 'react';
import { randomUUID } from 'expo-crypto';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { OperationErrorBanner } from '@/components/ui/OperationErrorBanner';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { useNotice } from '@/contexts/NoticeContext';
import type { Project } from '@/types/project';
import { useSaveProject } from '@/hooks/projectQueries';
import { duplicateProject } from '@/utils/projects';

type Props = { project: Project };

export function SecondaryActions({ project }: Props): ReactElement {
  const { t } = useLocalizer();
  const { showNotice } = useNotice();
  const saveMutation = useSaveProject(openCopy);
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
      <Columns minColumnWidth={136}>
        <Button
          label={t('compare.title')}
          variant="secondary"
          icon={GitCompareArrows}
          onPress={() => router.navigate(`/projects/${project.id}/compare`)}
        />
        <Button
          label={t('results.duplicate')}
          variant="secondary"
          icon={Copy}
          isBusy={saveMutation.isPending}
          onPress={saveCopy}
        />
      </Columns>
    </>
  );
}
