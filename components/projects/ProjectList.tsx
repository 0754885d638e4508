import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { SearchField } from '@/components/ui/SearchField';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { MOTION_DURATION_MS, spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import type { ProjectSummary } from '@/types/project';
import { useDeleteProject } from '@/hooks/projectQueries';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { buildProjectIndex, searchProjects } from '@/presenters/projectSearch';
import { OperationErrorBanner } from '@/components/ui/OperationErrorBanner';
import { ProjectRow } from './ProjectRow';

/** Lets the last row scroll clear of the floating button. */
const FLOATING_BUTTON_CLEARANCE = 96;

type Props = { summaries: ProjectSummary[]; banners: ReactNode };

export function ProjectList({ summaries, banners }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [query, setQuery] = useState('');
  const projectIndex = useMemo(() => buildProjectIndex(summaries, localizer), [summaries, localizer]);
  const paddingBottom = Math.max(FLOATING_BUTTON_CLEARANCE, useKeyboardHeight());
  // The row collapses while the deletion is pending.
  const deletion = useDeleteProject({ refreshDelayMs: MOTION_DURATION_MS });
  const removingId = deletion.isPending ? deletion.variables : null;

  return (
    <>
      {deletion.isError && (
        <View style={styles.error}>
          <OperationErrorBanner
            operation="deleteProject"
            onRetry={() => deletion.mutate(deletion.variables)}
          />
        </View>
      )}
      <FlashList
        data={searchProjects(projectIndex, query)}
        keyExtractor={(summary) => summary.id}
        renderItem={({ item }) => (
          // The key stops a recycled cell from staying swiped open on another project.
          <ProjectRow
            key={item.id}
            summary={item}
            isRemoving={item.id === removingId}
            onDelete={deletion.mutate}
          />
        )}
        ListHeaderComponent={
          <View style={[layoutStyles.stack, styles.header]}>
            {banners}
            <SearchField label={t('projects.search')} query={query} onChange={setQuery} isDark />
          </View>
        }
        ListEmptyComponent={
          <View style={styles.noMatch}>
            <StatusMessage
              icon={SearchX}
              title={t('projects.noMatch.title')}
              message={t('projects.noMatch.message')}
            />
          </View>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ padding: spacing.gutter, paddingBottom }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.gap },
  error: { padding: spacing.gutter, paddingBottom: 0 },
  noMatch: { paddingTop: spacing.large },
});
