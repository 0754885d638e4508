import { FlashList } from '@shopify/flash-list';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AlertBanner } from '@/components/ui/AlertBanner';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SearchField } from '@/components/ui/SearchField';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { colors, spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import type { CountryCode } from '@/types/region';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { searchRegions, type CountryRegions, type RegionIndexEntry } from '@/utils/regionSearch';
import { DivisionField } from './DivisionField';
import { RegionRow } from './RegionRow';

type Props = CountryRegions & {
  countryCode: CountryCode;
  selectedRegionId: string | undefined;
  onSelect: (entry: RegionIndexEntry) => void;
};

export function RegionSearch({
  countryCode,
  divisions,
  regionIndex,
  selectedRegionId,
  onSelect,
}: Props): ReactElement {
  const { t } = useLocalizer();
  const bottomInset = Math.max(useSafeAreaInsets().bottom, useKeyboardHeight());
  const [query, setQuery] = useState('');
  const [divisionId, setDivisionId] = useState<string | null>(null);
  const matches = searchRegions(regionIndex, { query, divisionId });

  const header = (
    <View style={styles.header}>
      <DivisionField divisions={divisions} divisionId={divisionId} onChange={setDivisionId} />
      <SearchField label={t('region.search')} query={query} onChange={setQuery} autoFocus />
      {/* While the user types, the keyboard leaves little room, and the matches need it. */}
      {query === '' && (
        <AppText variant="help" color={colors.textSecondary}>
          {t('region.help')}
        </AppText>
      )}
    </View>
  );

  const noMatch = (
    <View style={styles.noMatch}>
      <StatusMessage icon={MapPinOff} title={t('region.noMatch.title')} message={t('region.noMatch.message')}>
        {countryCode === 'US' && <AlertBanner severity="info" message={t('region.latitudeLimit')} />}
        {divisionId !== null && (
          <Button label={t('region.searchCountry')} variant="accented" onPress={() => setDivisionId(null)} />
        )}
      </StatusMessage>
    </View>
  );

  return (
    <FlashList
      data={matches}
      keyExtractor={(entry) => entry.region.id}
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
      ListEmptyComponent={noMatch}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ padding: spacing.gutter, paddingBottom: spacing.gutter + bottomInset }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap, paddingBottom: spacing.gap },
  noMatch: { paddingTop: spacing.gap },
});
