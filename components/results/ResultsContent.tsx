import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { SchematicCard } from '@/components/ui/SchematicCard';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { colors } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { getInstallationPlan } from '@/domain/plan/supplyStatus';
import { listSeriousWarnings } from '@/domain/warnings';
import { joinPhrases } from '@/presenters/detail';
import { describeSchematic } from '@/presenters/schematic';
import { formatLocation } from '@/presenters/site';
import type { Project } from '@/types/project';
import { DesignMonthCard } from './DesignMonthCard';
import { DuplicateButton } from './DuplicateButton';
import { GravityFeedBanner } from './GravityFeedBanner';
import { HeadCard } from './HeadCard';
import { InstallationCard } from './InstallationCard';
import { KeyFigures } from './KeyFigures';
import { MatchedPumpCard } from './MatchedPumpCard';
import { MinimumArrayCard } from './MinimumArrayCard';
import { PanelsCard } from './PanelsCard';
import { ProjectLinks } from './ProjectLinks';
import { PumpCard } from './PumpCard';
import { SupplyCard } from './SupplyCard';
import { Warnings } from './Warnings';

type Props = { project: Project };

/** The cards that start in the viewport. */
const Recommendation = memo(function Recommendation({ project }: Props): ReactElement {
  const localizer = useLocalizer();
  const { formatQuantity, formatMonthLabel } = localizer;
  const { region, result } = project;
  const plan = getInstallationPlan(result);
  const summary = joinPhrases([
    formatLocation(region, localizer),
    formatQuantity(result.dailyVolumeM3, 'dailyVolume'),
    formatMonthLabel(result.usedMonth),
  ]);

  return (
    <>
      <View style={styles.summary}>
        <MapPin size={16} color={colors.textSecondary} />
        <AppText variant="help" tone="secondary" style={layoutStyles.fill}>
          {summary}
        </AppText>
      </View>
      {plan && <PanelsCard project={project} plan={plan} />}
      <Warnings project={project} codes={listSeriousWarnings(result)} />
      <GravityFeedBanner project={project} />
      {!plan && <MinimumArrayCard arrayWp={result.arrayWp} />}
      <PumpCard project={project} />
    </>
  );
});

function Details({ project }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const plan = getInstallationPlan(project.result);

  return (
    <>
      <MatchedPumpCard project={project} />
      {plan && <SupplyCard system={project} plan={plan} />}
      <ProjectLinks project={project} />
      <SchematicCard schematic={describeSchematic(project, localizer)} />
      {plan && <SectionTitle title={t('results.installation')} />}
      {plan && <InstallationCard project={project} plan={plan} />}
      <Warnings project={project} codes={['lowVelocity']} />
      <SectionTitle title={t('results.calculation')} />
      <KeyFigures result={project.result} />
      <HeadCard project={project} />
      <DesignMonthCard project={project} />
      <DuplicateButton project={project} />
      <AppText variant="help" tone="secondary" style={layoutStyles.centeredText}>
        {t('disclaimer.title')}. {t('disclaimer.message')}
      </AppText>
    </>
  );
}

export const ResultsContent = memo(function ResultsContent({ project }: Props): ReactElement {
  // The first paint waits neither for `matchPump` nor for the cards below the viewport.
  const hasPainted = useDeferredValue(true, false);
  return (
    <>
      <Recommendation project={project} />
      {hasPainted && <Details project={project} />}
    </>
  );
});

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
