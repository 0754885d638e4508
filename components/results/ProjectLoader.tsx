import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { ErrorState } from '@/components/ui/ErrorState';
import { BackButton, Header } from '@/components/ui/Header';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useLocalizer } from '@/contexts/LocalizerContext';
import type { Project } from '@/types/project';
import { useProject } from '@/hooks/projectQueries';

type Props = { renderProject: (project: Project) => ReactElement };

/** Loads the project that the route names, and shows its loading, failed and not-found states. */
export function ProjectLoader({ renderProject }: Props): ReactElement {
  const { t } = useLocalizer();
  const { id } = useLocalSearchParams<{ id: string }>();
  const projectQuery = useProject(id);

  if (projectQuery.data) return renderProject(projectQuery.data);
  if (projectQuery.isSuccess) return <NotFoundScreen resource="project" />;
  return (
    <Screen header={<Header title={t('results.title')} leading={<BackButton />} />}>
      {projectQuery.isError ? (
        <ErrorState
          title={t('errors.loadProject.title')}
          message={t('errors.loadProject.message')}
          onRetry={projectQuery.refetch}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
