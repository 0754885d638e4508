import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { SchematicCard } from '@/components/ui/SchematicCard';
import { colors } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { isOutsideRange } from '@/domain/warnings';
import type { Project } from '@/types/project';
import { joinPhrases } from '@/presenters/detail';
import { describeSchematic } from '@/presenters/schematic';
import { formatLocation } from '@/presenters/site';
import { ArrayCard } from './ArrayCard';
import { DesignMonthCard } from './DesignMonthCard';
import { HeadCard } from './HeadCard';
import { InstallationCard } from './InstallationCard';
import { KeyFigures } from './KeyFigures';
import { PumpCard } from './PumpCard';
import { SecondaryActions } from './SecondaryActions';
import { SupplyCard } from './SupplyCard';
import { Warnings } from './Warnings';

type Props = { project: Project };

export function ResultsContent({ project }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, formatQuantity, formatMonthLabel } = localizer;
  const { input, region, result } = project;
  const plan = result.installationPlan;
  const leadsWithWarnings = isOutsideRange(result);
  const summary = joinPhrases([
    formatLocation(region, localizer),
    formatQuantity(result.dailyVolumeM3, 'dailyVolume'),
    formatMonthLabel(result.usedMonth),
  ]);

  return (
    <>
      <View style={styles.summary}>
        <MapPin size={16} color={colors.textSecondary} />
        <AppText variant="help" color={colors.textSecondary} style={layoutStyles.fill}>
          {summary}
        </AppText>
      </View>
      {leadsWithWarnings && <Warnings project={project} />}
      <ArrayCard project={project} />
      {!leadsWithWarnings && <Warnings project={project} />}
      <PumpCard project={project} />
      <SchematicCard schematic={describeSchematic(project, localizer)} />
      <KeyFigures result={result} />
      <HeadCard project={project} />
      <DesignMonthCard project={project} />
      {plan && <SupplyCard project={project} plan={plan} />}
      {plan && <InstallationCard input={input} plan={plan} />}
      <SecondaryActions project={project} />
      <AppText variant="help" color={colors.textSecondary} style={layoutStyles.centeredText}>
        {t('disclaimer.title')}. {t('disclaimer.message')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
