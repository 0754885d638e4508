import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card, Divider } from '@/components/ui/Card';
import { DetailList } from '@/components/ui/DetailList';
import { InfoRow } from '@/components/ui/InfoRow';
import { spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import type { Project } from '@/types/project';
import { describeHeatPeak } from '@/presenters/demand';
import { describeClimate } from '@/presenters/designPoint';

type Props = { project: Project };

export function DesignMonthCard({ project: { input, region, result } }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, formatMonth, formatQuantity } = localizer;
  const details = [
    ...describeClimate(result, localizer),
    { label: t('figures.waterNeeded'), value: formatQuantity(result.dailyVolumeM3, 'dailyVolume') },
    ...describeHeatPeak(input.demands, region, localizer),
  ];

  return (
    <Card variant="rows">
      <InfoRow
        icon={Sun}
        title={t('designMonth.title', { month: formatMonth(result.usedMonth) })}
        description={t(`designMonth.${input.designMonthMode}.reason`)}
      />
      <Divider isInset />
      <View style={styles.details}>
        <DetailList details={details} />
        <AppText variant="caption" tone="secondary">
          {t('designMonth.glossary')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.gap, padding: spacing.gutter },
});
