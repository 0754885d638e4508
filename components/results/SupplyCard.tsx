import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ChartCard } from '@/components/ui/ChartCard';
import { badgeColors, fonts, radii, sizes, spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { buildSupplyChart } from '@/graphics/monthlyCharts';
import type { Project } from '@/types/project';
import type { InstallationPlan } from '@/types/sizingResult';
import { describeCoverage } from '@/presenters/plan';

type Props = { project: Project; plan: InstallationPlan };

export function SupplyCard({ project, plan }: Props): ReactElement {
  const localizer = useLocalizer();
  const { hasDeficit, sentence } = describeCoverage(project, plan, localizer);
  const { background, text } = badgeColors[hasDeficit ? 'error' : 'success'];
  const Icon = hasDeficit ? CircleAlert : CircleCheck;

  return (
    <ChartCard
      title={localizer.t('supply.title')}
      height={148}
      buildChart={(frame) =>
        buildSupplyChart({ plan, designMonth: project.result.usedMonth }, frame, localizer)
      }
    >
      <View style={[styles.coverage, { backgroundColor: background }]}>
        <Icon size={sizes.icon} color={text} />
        <AppText variant="help" color={text} style={styles.sentence}>
          {sentence}
        </AppText>
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  coverage: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    padding: 10,
    borderRadius: radii.inner,
  },
  sentence: { flex: 1, fontFamily: fonts.medium },
});
