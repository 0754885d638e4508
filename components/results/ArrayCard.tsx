import { LinearGradient } from 'expo-linear-gradient';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import SolarPanel from 'lucide-react-native/icons/solar-panel';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText } from '@/components/ui/AppText';
import { HeroNumber } from '@/components/ui/HeroNumber';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { isOutsideRange } from '@/domain/warnings';
import type { Project } from '@/types/project';
import { describePanels } from '@/presenters/plan';
import { PanelPowerSheet } from './PanelPowerSheet';

const ACCENT_GRADIENT = [colors.accentLight, colors.accentDark] as const;
/** Used for a result outside the preliminary range, which is not a recommendation. */
const PLAIN_GRADIENT = [colors.card, colors.cardField] as const;

type Props = { project: Project };

export function ArrayCard({ project }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, formatMagnitude, formatQuantity, formatUnit } = localizer;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { arrayWp, installationPlan } = project.result;
  const panels = installationPlan && describePanels(project, installationPlan, localizer);

  return (
    <LinearGradient
      colors={isOutsideRange(project.result) ? PLAIN_GRADIENT : ACCENT_GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <View accessible>
        <View style={layoutStyles.spreadRow}>
          <AppText variant="title" color={colors.cardText}>
            {t('results.array')}
          </AppText>
          <AppText variant="title" color={colors.cardText}>
            {formatQuantity(arrayWp, 'arrayPowerInKwp')}
          </AppText>
        </View>
        <View style={styles.figure}>
          <HeroNumber text={formatMagnitude(arrayWp, 'arrayPower')} />
          <AppText variant="figure" color={colors.cardText}>
            {formatUnit('arrayPower')}
          </AppText>
        </View>
      </View>
      {panels && (
        <TouchableRipple
          borderless
          role="button"
          accessibilityLabel={`${panels.title}, ${panels.description}`}
          accessibilityHint={t('plan.changePanel')}
          onPress={() => setIsSheetOpen(true)}
          rippleColor={colors.rippleOnDark}
          style={styles.panelButton}
        >
          <View style={layoutStyles.row}>
            <SolarPanel size={28} color={colors.accent} />
            <View style={layoutStyles.fill}>
              <AppText variant="title">{panels.title}</AppText>
              <AppText variant="caption" color={colors.textSecondary}>
                {panels.description}
              </AppText>
            </View>
            <ChevronRight size={sizes.icon} color={colors.text} />
          </View>
        </TouchableRipple>
      )}
      {isSheetOpen && <PanelPowerSheet project={project} onClose={() => setIsSheetOpen(false)} />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small, padding: spacing.gutter, borderRadius: radii.large },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.small },
  panelButton: { padding: spacing.gap, borderRadius: radii.control, backgroundColor: colors.background },
});
