import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { OperationErrorBanner } from '@/components/ui/OperationErrorBanner';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { useDeleteProject } from '@/hooks/projectQueries';
import { buildProjectIndex, searchProjects } from '@/presenters/projectSearch';
import type { ProjectSummary } from '@/types/project';
import { ProjectRows } from './ProjectRows';

type Props = {
  summaries: ProjectSummary[];
  /** The projects of `summaries` that have not been deleted. */
  storedIds: Set<string>;
  /** Shown above the rows, except during a search. */
  banners: ReactNode;
};

export function ProjectList({ summaries, storedIds, banners }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [query, setQuery] = useState('');
  const projectIndex = useMemo(() => buildProjectIndex(summaries, localizer), [summaries, localizer]);
  const deletion = useDeleteProject();

  return (
    <>
      <FontScaleLimit>
        <View style={styles.toolbar}>
          <SearchField label={t('projects.search')} query={query} onChange={setQuery} isDark />
          {deletion.isError && (
            <OperationErrorBanner
              operation="deleteProject"
              onRetry={() => deletion.mutate(deletion.variables)}
            />
          )}
        </View>
      </FontScaleLimit>
      {/* Each query mounts its own list, because a mounted one must not shrink. */}
      <ProjectRows
        key={query}
        summaries={searchProjects(projectIndex, query)}
        storedIds={storedIds}
        banners={query === '' && banners}
        onDelete={deletion.mutate}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.gap, padding: spacing.gutter, paddingBottom: spacing.gap },
});
