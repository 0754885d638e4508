import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SearchField } from '@/components/ui/SearchField';
import { MAX_REGION_QUERY_LENGTH } from '@/constants/regions';
import { spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import type { RegionIndexEntry } from '@/utils/regions/regionIndex';
import { resolveRegionQuery, type CountryRegions } from '@/utils/regionSearch';
import { DivisionField } from './DivisionField';
import { RegionNoticeMessage } from './RegionNoticeMessage';
import { RegionRow } from './RegionRow';

/** A keystroke renders only the rows that fill a phone's screen. Scrolling appends more. */
const INITIAL_ROW_COUNT = 12;
const APPENDED_ROW_COUNT = 100;

type Props = CountryRegions & {
  selectedRegionId: string | undefined;
  onSelect: (entry: RegionIndexEntry) => void;
};

export function RegionSearch({ divisions, regionIndex, selectedRegionId, onSelect }: Props): ReactElement {
  const { t } = useLocalizer();
  const bottomInset = Math.max(useSafeAreaInsets().bottom, useKeyboardHeight());
  const [query, setQuery] = useState('');
  const [divisionId, setDivisionId] = useState<string | null>(null);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const { matches, notice } = resolveRegionQuery(regionIndex, { query, divisionId });

  function changeQuery(text: string): void {
    // One character over the limit still reports queryTooLong, and the field never lays out a huge paste.
    setQuery(text.slice(0, MAX_REGION_QUERY_LENGTH + 1));
    setRowCount(INITIAL_ROW_COUNT);
  }

  function appendPage(): void {
    if (rowCount < matches.length) setRowCount(rowCount + APPENDED_ROW_COUNT);
  }

  const searchCountryButton = notice === 'noMatch' && divisionId !== null && (
    <Button label={t('region.searchCountry')} variant="accented" onPress={() => setDivisionId(null)} />
  );
  // Hidden for a name query, because the keyboard covers most of the viewport.
  const isHelpVisible = notice === null && (query === '' || matches[0].division === null);

  const header = (
    <View style={styles.header}>
      <DivisionField divisions={divisions} divisionId={divisionId} onChange={setDivisionId} />
      <SearchField label={t('region.search')} query={query} onChange={changeQuery} autoFocus />
      {isHelpVisible && (
        <AppText variant="help" tone="secondary">
          {t('region.help')}
        </AppText>
      )}
      {notice && (
        <RegionNoticeMessage
          notice={notice}
          regionIndex={regionIndex}
          hasMatches={matches.length > 0}
          action={searchCountryButton}
        />
      )}
    </View>
  );

  // Not a FlashList, which can throw from a late onLayout after its data shrinks.
  return (
    <FlatList
      data={matches.slice(0, rowCount)}
      // Rows have no state, so index keys let a keystroke update them instead of remounting them.
      keyExtractor={(_entry, index) => String(index)}
      renderItem={({ item, index }) => (
        <RegionRow
          entry={item}
          isSelected={item.region.id === selectedRegionId}
          isFirst={index === 0}
          isLast={index === matches.length - 1}
          onSelect={onSelect}
        />
      )}
      ListHeaderComponent={header}
      initialNumToRender={INITIAL_ROW_COUNT}
      onEndReached={appendPage}
      onEndReachedThreshold={0.1}
      // On Android, clipping would detach the search field in the header and drop its focus.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ padding: spacing.gutter, paddingBottom: spacing.gutter + bottomInset }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap, paddingBottom: spacing.gap },
});
