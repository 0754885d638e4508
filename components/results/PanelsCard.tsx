import { LinearGradient } from 'expo-linear-gradient';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { HeroNumber } from '@/components/ui/HeroNumber';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { STATUS_ICONS } from '@/components/ui/StatusLine';
import { alertColors, colors, fonts, radii, sizes, spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { SurfaceContext } from '@/contexts/SurfaceContext';
import { describePanelCount, describeSmallerPanel } from '@/presenters/plan';
import { describeSupplyStatus } from '@/presenters/supplyStatus';
import type { Project } from '@/types/project';
import type { InstallationPlan } from '@/types/sizingResult';

const GRADIENT = [colors.accentLight, colors.accentDark] as const;
const STATUS_COLORS = { ...alertColors, success: { background: colors.background, text: colors.accent } };

type Props = { project: Project; plan: InstallationPlan };

/** The first card of Results: `panelCount`, `arrayWp` and the supply status. */
export function PanelsCard({ project, plan }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, formatMagnitude, formatQuantity } = localizer;
  const { input, result } = project;
  const { tone, label } = describeSupplyStatus(plan, result.warnings, localizer);
  const StatusIcon = STATUS_ICONS[tone];
  const note = useMemo(
    () =>
      project.input.equipment.panelCount === null
        ? describeSmallerPanel(project, localizer)
        : describePanelCount(project, plan, localizer),
    [project, plan, localizer],
  );

  return (
    <SurfaceContext value="light">
      <LinearGradient colors={GRADIENT} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.card}>
        <View accessible>
          <View style={layoutStyles.spreadRow}>
            <AppText variant="title">{t('results.panels')}</AppText>
            <AppText variant="title">{formatQuantity(plan.panelCount * input.panelWp, 'arrayPower')}</AppText>
          </View>
          <View style={styles.figure}>
            <HeroNumber text={formatMagnitude(plan.panelCount, 'count')} />
            <AppText variant="figure">× {formatQuantity(input.panelWp, 'panelPower')}</AppText>
          </View>
          <AppText variant="help">
            {t('results.minimumArray')}{' '}
            <AppText variant="help" style={styles.bold}>
              {formatQuantity(result.arrayWp, 'arrayPower')}
            </AppText>
            {` · ${formatQuantity(result.arrayWp, 'arrayPowerInKwp')}`}
          </AppText>
          {note && <AppText variant="help">{note}</AppText>}
        </View>
        <View
          accessible
          style={[layoutStyles.row, styles.status, { backgroundColor: STATUS_COLORS[tone].background }]}
        >
          <StatusIcon size={sizes.iconLarge} color={STATUS_COLORS[tone].text} />
          <AppText variant="label" color={colors.text} style={layoutStyles.fill}>
            {label}
          </AppText>
        </View>
      </LinearGradient>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap, padding: spacing.gutter, borderRadius: radii.large },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.small },
  bold: { fontFamily: fonts.bold },
  status: { padding: spacing.gap, borderRadius: radii.control },
});
