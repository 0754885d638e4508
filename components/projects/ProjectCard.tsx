import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { IconDisc } from '@/components/ui/IconDisc';
import { ANIMAL_ICONS, DEMAND_METHOD_ICONS } from '@/components/ui/icons';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { colors, sizes, spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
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
  const icon = firstAnimalType ? ANIMAL_ICONS[firstAnimalType] : DEMAND_METHOD_ICONS[summary.demandMethod];

  const arraySize = (
    <View style={styles.arraySize}>
      <AppText variant="figure" color={colors.cardText}>
        {formatMagnitude(arrayWp, 'arrayPowerInKwp')}
      </AppText>
      <AppText variant="caption" color={colors.cardTextSecondary}>
        {formatUnit('arrayPowerInKwp')}
      </AppText>
    </View>
  );

  return (
    <Card variant="rows">
      <TouchableRipple
        role="button"
        accessibilityLabel={[name, location, date, formatQuantity(arrayWp, 'arrayPowerInKwp')].join(', ')}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={onDeleteAction}
        onPress={onPress}
        rippleColor={colors.rippleOnLight}
      >
        <View style={[layoutStyles.row, styles.content]}>
          <IconDisc icon={icon} diameter={sizes.touchTarget} />
          <View style={layoutStyles.fill}>
            <CardHeader title={name} subtitle={`${location}\n${date}`} trailing={arraySize} />
          </View>
        </View>
      </TouchableRipple>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.gutter },
  arraySize: { alignItems: 'flex-end' },
});
