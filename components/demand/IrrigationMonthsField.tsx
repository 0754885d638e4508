import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText } from '@/components/ui/AppText';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { MONTHS } from '@/constants/months';
import { colors, radii, sizes } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { useContentWidth } from '@/hooks/useContentWidth';
import { useDraftForm } from '@/draft/useDraftForm';
import { useFormField } from '@/hooks/useFormField';

const TOGGLE_GAP = 6;
/** Divisors of twelve, so that every row is full. */
const COLUMN_COUNTS = [6, 4];
const MIN_COLUMN_COUNT = 3;

function useToggleWidth(): number {
  const rowWidth = useContentWidth() + TOGGLE_GAP;
  const minColumnWidth = sizes.touchTarget * useWindowDimensions().fontScale + TOGGLE_GAP;
  const columnCount = COLUMN_COUNTS.find((count) => rowWidth / count >= minColumnWidth) ?? MIN_COLUMN_COUNT;
  return Math.floor(rowWidth / columnCount - TOGGLE_GAP - 1);
}

export function IrrigationMonthsField(): ReactElement {
  const { t, formatMonthLabel } = useLocalizer();
  const { control } = useDraftForm();
  const months = useFormField({ control, name: 'demand.irrigationMonths' });
  const toggleWidth = useToggleWidth();

  function toggleMonth(toggledMonth: number): void {
    const isOn = months.value.includes(toggledMonth);
    months.changeValue(
      MONTHS.filter((month) => (month === toggledMonth ? !isOn : months.value.includes(month))),
    );
  }

  function renderToggle(month: number): ReactElement {
    const isOn = months.value.includes(month);
    return (
      <TouchableRipple
        key={month}
        borderless
        role="checkbox"
        accessibilityLabel={formatMonthLabel(month)}
        aria-checked={isOn}
        onPress={() => toggleMonth(month)}
        style={[styles.toggle, { width: toggleWidth }, isOn && styles.onToggle]}
      >
        <AppText
          variant="label"
          color={isOn ? colors.cardText : colors.textSecondary}
          style={!isOn && styles.offLabel}
        >
          {formatMonthLabel(month, 'abbreviated')}
        </AppText>
      </TouchableRipple>
    );
  }

  return (
    <FieldFrame label={t('demand.crop.months')} error={months.error && t('validation.monthRequired')}>
      <View style={styles.grid}>{MONTHS.map(renderToggle)}</View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TOGGLE_GAP },
  toggle: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.surfaceBorder,
    borderRadius: radii.inner,
    backgroundColor: colors.surface,
  },
  onToggle: { borderColor: colors.accent, backgroundColor: colors.accent },
  offLabel: { textDecorationLine: 'line-through' },
});
