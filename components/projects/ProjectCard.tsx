import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { IconDisc } from '@/components/ui/IconDisc';
import { getDemandIcon } from '@/components/ui/icons';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { StatusLine } from '@/components/ui/StatusLine';
import { colors, sizes, spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { listSeriousWarnings } from '@/domain/warnings';
import { describeMainProblem } from '@/presenters/supplyStatus';
import type { ProjectSummary } from '@/types/project';
import { formatLocation } from '@/presenters/site';

type Props = {
  summary: ProjectSummary;
  onPress: () => void;
  /** Called from a screen reader, which cannot swipe. */
  onDeleteAction: () => void;
};

export function ProjectCard({ summary, onPress, onDeleteAction }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, formatDate, formatMagnitude, formatQuantity, formatUnit } = localizer;
  const { name, arrayWp, firstAnimalType } = summary;
  const location = formatLocation(summary.location, localizer);
  const date = formatDate(new Date(summary.updatedAt), 'medium');
  const icon = getDemandIcon(summary.demandMethod, firstAnimalType);
  const problem = describeMainProblem(summary, listSeriousWarnings(summary), localizer);

  const arraySize = (
    <View style={styles.arraySize}>
      <AppText variant="figure">{formatMagnitude(arrayWp, 'arrayPowerInKwp')}</AppText>
      <AppText variant="caption" tone="secondary">
        {formatUnit('arrayPowerInKwp')}
      </AppText>
    </View>
  );

  return (
    <Card variant="rows">
      <TouchableRipple
        role="button"
        accessibilityLabel={[name, location, date, formatQuantity(arrayWp, 'arrayPowerInKwp'), problem?.label]
          .filter(Boolean)
          .join(', ')}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={onDeleteAction}
        onPress={onPress}
        rippleColor={colors.rippleOnLight}
      >
        <View style={[layoutStyles.row, styles.content]}>
          <IconDisc icon={icon} diameter={sizes.touchTarget} />
          <View style={[layoutStyles.fill, styles.text]}>
            <CardHeader title={name} subtitle={`${location}\n${date}`} trailing={arraySize} />
            {problem && <StatusLine {...problem} />}
          </View>
        </View>
      </TouchableRipple>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.gutter },
  text: { gap: spacing.tiny },
  arraySize: { alignItems: 'flex-end' },
});
