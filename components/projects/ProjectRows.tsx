import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { usePagedItems } from '@/hooks/usePagedItems';
import type { ProjectSummary } from '@/types/project';
import { CollapsibleRow } from './CollapsibleRow';
import { ProjectRow } from './ProjectRow';

/** Bottom padding, so that the floating button does not cover the last row. */
const FLOATING_BUTTON_CLEARANCE = 96;

type Props = {
  /** Must not shrink while mounted: FlashList throws on a late layout event from a row that it no longer has. */
  summaries: ProjectSummary[];
  /** The row of any other project is collapsed. */
  storedIds: Set<string>;
  banners: ReactNode;
  onDelete: (id: string) => void;
};

export function ProjectRows({ summaries, storedIds, banners, onDelete }: Props): ReactElement {
  const { t } = useLocalizer();
  const { pagedItems, appendPage } = usePagedItems(summaries);
  const paddingBottom = Math.max(FLOATING_BUTTON_CLEARANCE, useKeyboardHeight());
  const hasRows = summaries.some(({ id }) => storedIds.has(id));

  // The empty view adds a gap under the last banner, and none when there is no banner.
  const header = (
    <View style={layoutStyles.stack}>
      {banners}
      <View />
    </View>
  );
  const noMatch = (
    <View style={styles.noMatch}>
      <StatusMessage
        icon={SearchX}
        title={t('projects.noMatch.title')}
        message={t('projects.noMatch.message')}
      />
    </View>
  );

  return (
    <FlashList
      data={pagedItems}
      keyExtractor={(summary) => summary.id}
      renderItem={({ item }) => (
        // The key stops a recycled cell from staying collapsed or swiped open on another project.
        <CollapsibleRow key={item.id} isCollapsed={!storedIds.has(item.id)}>
          <ProjectRow summary={item} onDelete={onDelete} />
        </CollapsibleRow>
      )}
      onEndReached={appendPage}
      onEndReachedThreshold={1}
      ListHeaderComponent={header}
      ListFooterComponent={hasRows ? null : noMatch}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  noMatch: { paddingTop: spacing.large },
});
