import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { CardHeader } from '@/components/ui/CardHeader';
import { FlexibleCell } from '@/components/ui/FlexibleCell';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { OptionRow } from '@/components/ui/OptionRow';
import { colors, radii } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { formatArrayChange, type ComparisonRow } from '@/presenters/comparison';

type Props = {
  row: ComparisonRow;
  currentWp: number;
  maxWp: number;
  isSelected: boolean;
  onPress: () => void;
};

export function CompareRow({ row, currentWp, maxWp, isSelected, onPress }: Props): ReactElement {
  const localizer = useLocalizer();
  const { title, description } = row;
  if (!row.isValid) {
    return (
      <OptionRow label={`${title}, ${description}`} isSelected={false} isDisabled onPress={onPress}>
        <CardHeader title={title} subtitle={description} />
      </OptionRow>
    );
  }

  const { arrayWp } = row.result;
  const arraySize = localizer.formatQuantity(arrayWp, 'arrayPower');
  const change = row.isCurrent
    ? localizer.t('compare.current')
    : formatArrayChange({ arrayWp, currentWp }, localizer);
  return (
    <OptionRow
      label={[title, arraySize, change, description].join(', ')}
      isSelected={isSelected}
      onPress={onPress}
    >
      <View style={layoutStyles.spreadRow}>
        <FlexibleCell style={[layoutStyles.spreadRow, styles.title]}>
          <AppText variant="title" color={colors.cardText}>
            {title}
          </AppText>
          <Badge tone="neutral" label={change} />
        </FlexibleCell>
        <AppText variant="title" color={colors.cardText}>
          {arraySize}
        </AppText>
      </View>
      <View style={styles.track}>
        <View
          style={[styles.bar, { width: `${(arrayWp / maxWp) * 100}%` }, isSelected && styles.selectedBar]}
        />
      </View>
      <AppText variant="caption" color={colors.cardTextSecondary}>
        {description}
      </AppText>
    </OptionRow>
  );
}

const styles = StyleSheet.create({
  title: { justifyContent: 'flex-start' },
  track: { borderRadius: radii.round, backgroundColor: colors.cardDivider },
  bar: { height: 8, minWidth: 8, borderRadius: radii.round, backgroundColor: colors.water },
  selectedBar: { backgroundColor: colors.cardText },
});
