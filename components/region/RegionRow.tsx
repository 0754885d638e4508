import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Crosshair from 'lucide-react-native/icons/crosshair';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Divider } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { colors, radii, sizes } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { describeRegionEntry } from '@/presenters/site';
import type { RegionIndexEntry } from '@/utils/regions/regionIndex';

type Props = {
  entry: RegionIndexEntry;
  isSelected: boolean;
  isFirst: boolean;
  isLast: boolean;
  onSelect: (entry: RegionIndexEntry) => void;
};

/** One town or point. The rows of the list join into one card. */
export const RegionRow = memo(function RegionRow({
  entry,
  isSelected,
  isFirst,
  isLast,
  onSelect,
}: Props): ReactElement {
  const localizer = useLocalizer();
  const isPoint = entry.division === null;
  return (
    <Card variant="rows" style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isFirst && <Divider isInset />}
      <InfoRow
        {...describeRegionEntry(entry, localizer)}
        icon={isPoint ? Crosshair : MapPin}
        trailing={isSelected && <Check size={sizes.iconLarge} color={colors.cardText} />}
        trailingLabel={isSelected ? localizer.t('common.selected') : undefined}
        actionIcon={isPoint && !isSelected ? ChevronRight : null}
        onPress={() => onSelect(entry)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  // The overlap hides the hairline that rounding to physical pixels leaves between list cells.
  row: { marginBottom: -1, borderRadius: 0 },
  firstRow: { borderTopLeftRadius: radii.control, borderTopRightRadius: radii.control },
  lastRow: { borderBottomLeftRadius: radii.control, borderBottomRightRadius: radii.control },
});
