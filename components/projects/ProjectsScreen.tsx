import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BrandHeader } from '@/components/app/BrandHeader';
import { DiscardDraftDialog } from '@/components/draft/DiscardDraftDialog';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { LoadingState } from '@/components/ui/LoadingState';
import { SchematicCard } from '@/components/ui/SchematicCard';
import { Screen } from '@/components/ui/Screen';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { colors, radii, spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { useProjectList } from '@/hooks/projectQueries';
import { useCountries } from '@/hooks/regionQueries';
import { useListedProjects } from '@/hooks/useListedProjects';
import { useStartDraft } from '@/draft/useStartDraft';
import { ProjectList } from './ProjectList';
import { ProjectsBanners } from './ProjectsBanners';

export function ProjectsScreen(): ReactElement {
  const { t } = useLocalizer();
  const listQuery = useProjectList();
  const countriesQuery = useCountries();
  const { startNewDraft, replacement } = useStartDraft();
  const summaries = listQuery.isSuccess ? listQuery.data.summaries : [];
  const hasProjects = summaries.length > 0;
  const storedIds = new Set(summaries.map(({ id }) => id));
  const { listedSummaries, listVersion } = useListedProjects(summaries);

  const newProjectButton = (
    <Button
      label={t('projects.new')}
      icon={Plus}
      isDisabled={countriesQuery.isError}
      onPress={() => startNewDraft(summaries[0])}
      style={hasProjects && styles.floatingButton}
    />
  );
  const banners = (
    <ProjectsBanners countriesQuery={countriesQuery} unreadableCount={listQuery.data?.unreadableCount ?? 0} />
  );

  return (
    <Screen header={<BrandHeader />} hasList={hasProjects} hasTabBar>
      {/* A newly saved project changes the key, which clears the search and scrolls to the top. */}
      {hasProjects ? (
        <ProjectList key={listVersion} summaries={listedSummaries} storedIds={storedIds} banners={banners} />
      ) : (
        banners
      )}
      {hasProjects && <FontScaleLimit>{newProjectButton}</FontScaleLimit>}
      {listQuery.isPending && <LoadingState />}
      {listQuery.isError && (
        <ErrorState
          title={t('errors.listProjects.title')}
          message={t('errors.listProjects.message')}
          onRetry={listQuery.refetch}
        />
      )}
      {listQuery.isSuccess && !hasProjects && (
        <StatusMessage
          illustration={<SchematicCard schematic={{ layout: 'borehole', outlet: 'raisedTank' }} />}
          title={t('projects.empty.title')}
          message={t('projects.empty.message')}
        >
          {newProjectButton}
        </StatusMessage>
      )}
      {replacement && <DiscardDraftDialog {...replacement} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  floatingButton: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.gutter,
    maxWidth: '90%',
    minHeight: 56,
    paddingHorizontal: spacing.small,
    borderRadius: radii.round,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
});
