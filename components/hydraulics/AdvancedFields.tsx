import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { NumberField } from '@/components/ui/NumberField';
import { colors, MOTION_DURATION_MS, sizes, spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import type { HydraulicsField } from '@/types/draft';
import type { SourceType } from '@/types/project';
import { AdvancedSummary } from './AdvancedSummary';

export const ADVANCED_FIELDS: HydraulicsField[] = [
  'efficiency',
  'derate',
  'drawdownM',
  'wellYieldM3h',
  'outletHeadM',
  'panelWp',
  'storageDays',
];

type Props = { sourceType: SourceType; isOpen: boolean; onToggle: () => void };

export function AdvancedFields({ sourceType, isOpen, onToggle }: Props): ReactElement {
  const { t } = useLocalizer();
  const Chevron = isOpen ? ChevronUp : ChevronDown;
  const fields = ADVANCED_FIELDS.filter((field) => field !== 'wellYieldM3h' || sourceType === 'borehole');

  return (
    <Card variant="dark" style={styles.card}>
      <TouchableRipple
        role="button"
        accessibilityLabel={t('hydraulics.advanced')}
        aria-expanded={isOpen}
        onPress={onToggle}
        rippleColor={colors.rippleOnDark}
      >
        <View style={[layoutStyles.row, styles.header]}>
          <SlidersHorizontal size={sizes.icon} color={colors.accent} />
          <View style={layoutStyles.fill}>
            <AppText variant="title">{t('hydraulics.advanced')}</AppText>
            {!isOpen && <AdvancedSummary fields={fields} />}
          </View>
          <Chevron size={sizes.icon} color={colors.text} />
        </View>
      </TouchableRipple>
      {isOpen && (
        <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)} style={styles.fields}>
          {fields.map((field) => (
            <NumberField key={field} parentPath="hydraulics" field={field} />
          ))}
        </Animated.View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  header: { padding: spacing.gutter },
  fields: { gap: spacing.gutter, padding: spacing.gutter, paddingTop: 0 },
});
