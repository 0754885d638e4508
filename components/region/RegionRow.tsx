import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { colors, radii, sizes } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import type { RegionIndexEntry } from '@/utils/regionSearch';

type Props = {
  entry: RegionIndexEntry;
  isSelected: boolean;
  isFirst: boolean;
  isLast: boolean;
  onSelect: (entry: RegionIndexEntry) => void;
};

/** One town. The rows of the list join into one card. */
export const RegionRow = memo(function RegionRow({
  entry,
  isSelected,
  isFirst,
  isLast,
  onSelect,
}: Props): ReactElement {
  const { t, language } = useLocalizer();
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isFirst && <Divider isInset />}
      <InfoRow
        icon={MapPin}
        title={entry.region.name[language]}
        description={entry.division.name[language]}
        trailing={isSelected && <Check size={sizes.iconLarge} color={colors.cardText} />}
        trailingLabel={isSelected ? t('common.selected') : undefined}
        hasChevron={false}
        onPress={() => onSelect(entry)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  // The overlap hides the hairline that rounding to physical pixels leaves between list cells.
  row: { overflow: 'hidden', marginBottom: -1, backgroundColor: colors.card },
  firstRow: { borderTopLeftRadius: radii.control, borderTopRightRadius: radii.control },
  lastRow: { borderBottomLeftRadius: radii.control, borderBottomRightRadius: radii.control },
});
