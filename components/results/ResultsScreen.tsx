import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { DeleteProjectDialog } from '@/components/projects/DeleteProjectDialog';
import { BackButton, Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { OperationErrorBanner } from '@/components/ui/OperationErrorBanner';
import { Screen } from '@/components/ui/Screen';
import { useLocalizer } from '@/contexts/LocalizerContext';
import type { Project } from '@/types/project';
import { useDeleteProject } from '@/hooks/projectQueries';
import { ProjectLoader } from './ProjectLoader';
import { ResultsContent } from './ResultsContent';
import { ResultsFooter } from './ResultsFooter';

function ProjectResults({ project }: { project: Project }): ReactElement {
  const { t } = useLocalizer();
  const deletion = useDeleteProject();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function deleteProject(): void {
    setIsConfirmingDeletion(false);
    deletion.mutate(project.id, { onSuccess: () => router.dismissTo('/') });
  }

  const header = (
    <Header
      title={project.input.name}
      leading={<BackButton />}
      trailing={
        <IconButton label={t('results.delete')} icon={Trash} onPress={() => setIsConfirmingDeletion(true)} />
      }
    />
  );
  const footer = (
    <>
      {deletion.isError && <OperationErrorBanner operation="deleteProject" onRetry={deleteProject} />}
      <ResultsFooter project={project} />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <ResultsContent project={project} />
      {isConfirmingDeletion && (
        <DeleteProjectDialog
          name={project.input.name}
          onConfirm={deleteProject}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}

export function ResultsScreen(): ReactElement {
  // The key starts each new result at the top of the screen. A change of the wiring or the quote keeps the position.
  return (
    <ProjectLoader
      renderProject={(project) => <ProjectResults key={JSON.stringify(project.input)} project={project} />}
    />
  );
}
