import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { CardHeader } from '@/components/ui/CardHeader';
import { FlexibleCell } from '@/components/ui/FlexibleCell';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { OptionRow } from '@/components/ui/OptionRow';
import { StatusLine } from '@/components/ui/StatusLine';
import { colors, radii } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import type { ComparisonRow } from '@/presenters/comparison';

type Props = { row: ComparisonRow; maxPanelCount: number; isSelected: boolean; onPress: () => void };

export function CompareRow({ row, maxPanelCount, isSelected, onPress }: Props): ReactElement {
  const { t } = useLocalizer();
  const { title, description, panelCount, problem } = row;
  if (!row.isValid) {
    return (
      <OptionRow label={`${title}, ${description}`} isSelected={false} isDisabled onPress={onPress}>
        <CardHeader title={title} subtitle={description} />
      </OptionRow>
    );
  }

  const panels = panelCount === null ? null : t('plan.panelCount', { count: panelCount });
  const badge = row.isCurrent ? t('compare.current') : row.change;
  return (
    <OptionRow
      label={[title, panels, badge, problem?.label, description].filter(Boolean).join(', ')}
      isSelected={isSelected}
      onPress={onPress}
    >
      <View style={layoutStyles.spreadRow}>
        <FlexibleCell style={[layoutStyles.spreadRow, styles.title]}>
          <AppText variant="title">{title}</AppText>
          {badge && <Badge tone="neutral" label={badge} />}
        </FlexibleCell>
        <AppText variant="title">{panels}</AppText>
      </View>
      {panelCount !== null && (
        <View style={styles.track}>
          <View
            style={[
              styles.bar,
              { width: `${(panelCount / maxPanelCount) * 100}%` },
              problem && styles.problemBar,
              isSelected && styles.selectedBar,
            ]}
          />
        </View>
      )}
      <AppText variant="caption" tone="secondary">
        {description}
      </AppText>
      {problem && <StatusLine {...problem} />}
    </OptionRow>
  );
}

const styles = StyleSheet.create({
  title: { justifyContent: 'flex-start' },
  track: { borderRadius: radii.round, backgroundColor: colors.cardDivider },
  bar: { height: 8, minWidth: 8, borderRadius: radii.round, backgroundColor: colors.water },
  problemBar: { backgroundColor: colors.textMuted },
  selectedBar: { backgroundColor: colors.cardText },
});
