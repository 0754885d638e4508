import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText } from '@/components/ui/AppText';
import { ErrorMessage } from '@/components/ui/ErrorMessage';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { ExpandableCard } from '@/components/ui/SettingCard';
import { TextButton } from '@/components/ui/TextButton';
import { MONTHS } from '@/constants/months';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { useDraftForm } from '@/draft/useDraftForm';
import { useCardContentWidth } from '@/hooks/useContentWidth';
import { useFormField } from '@/hooks/useFormField';
import { formatMonthRanges } from '@/presenters/months';
import type { DemandMethod } from '@/types/demand';
import { capitalizeFirstLetter } from '@/utils/text';

const TOGGLE_GAP = 6;
const MIN_TOGGLE_WIDTH = 44;
/** Divisors of twelve, so that every row is full. */
const COLUMN_COUNTS = [6, 4];
const MIN_COLUMN_COUNT = 3;

type Props = { name: `demands.${number}.${DemandMethod}.activeMonths` };

/** The `flexBasis` at which exactly `columnCount` toggles fit in a row. */
function useToggleBasis(): `${number}%` {
  const rowWidth = useCardContentWidth() + TOGGLE_GAP;
  const minColumnWidth = MIN_TOGGLE_WIDTH * useWindowDimensions().fontScale + TOGGLE_GAP;
  const columnCount = COLUMN_COUNTS.find((count) => rowWidth / count >= minColumnWidth) ?? MIN_COLUMN_COUNT;
  return `${100 / (columnCount + 1)}%`;
}

function MonthGrid({
  months,
  onChange,
}: {
  months: number[];
  onChange: (months: number[]) => void;
}): ReactElement {
  const { t, formatMonthLabel } = useLocalizer();
  const flexBasis = useToggleBasis();
  const isAllYear = months.length === MONTHS.length;

  function renderToggle(month: number): ReactElement {
    const isOn = months.includes(month);
    return (
      <TouchableRipple
        key={month}
        borderless
        role="checkbox"
        accessibilityLabel={formatMonthLabel(month)}
        aria-checked={isOn}
        onPress={() => onChange(MONTHS.filter((other) => (other === month ? !isOn : months.includes(other))))}
        style={[styles.toggle, { flexBasis }, isOn && styles.onToggle]}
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
    <View>
      <View style={styles.grid}>{MONTHS.map(renderToggle)}</View>
      <TextButton
        label={t(isAllYear ? 'months.clear' : 'months.selectAll')}
        onPress={() => onChange(isAllYear ? [] : [...MONTHS])}
        style={styles.toggleAll}
      />
    </View>
  );
}

/** The months of a crop, which are always shown. */
export function MonthsField({ name }: Props): ReactElement {
  const { t } = useLocalizer();
  const { value, error, changeValue } = useFormField({ control: useDraftForm().control, name });
  return (
    <FieldFrame label={t('demand.crop.months')} error={error && t('validation.monthRequired')}>
      <MonthGrid months={value} onChange={changeValue} />
    </FieldFrame>
  );
}

export function CollapsibleMonthsField({ name }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { value, error, changeValue } = useFormField({ control: useDraftForm().control, name });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ExpandableCard
        icon={CalendarDays}
        title={t('months.label')}
        summary={capitalizeFirstLetter(formatMonthRanges(value, localizer))}
        isOpen={isOpen}
        onToggle={() => setIsOpen(!isOpen)}
      >
        <MonthGrid months={value} onChange={changeValue} />
      </ExpandableCard>
      {error && <ErrorMessage message={t('validation.monthRequired')} />}
    </>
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
  toggleAll: { alignSelf: 'flex-end', marginBottom: -spacing.gap },
});
