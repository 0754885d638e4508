import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import type { Unit } from '@/constants/units';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { formatUnitName } from '@/presenters/unitName';
import { AppText } from './AppText';
import { RadioOption } from './RadioOption';
import { Sheet } from './Sheet';

type Props = { fieldLabel: string; units: Unit[]; unit: Unit | null; onChange: (unit: Unit) => void };

/** The unit inside a field, which opens a sheet of the other units. */
export function UnitSelector({ fieldLabel, units, unit, onChange }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, formatUnitSymbol } = localizer;
  const [isOpen, setIsOpen] = useState(false);
  const title = t('unitSelector.title', { field: fieldLabel });
  const unitText = unit ? formatUnitSymbol(unit) : t('unitSelector.placeholder');

  function selectUnit(option: Unit): void {
    setIsOpen(false);
    onChange(option);
  }

  return (
    <>
      <Pressable
        role="button"
        accessibilityLabel={title}
        accessibilityValue={{ text: unitText }}
        onPress={() => setIsOpen(true)}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <View style={styles.chip}>
          <AppText variant="label" color={colors.cardText} style={styles.text}>
            {unitText}
          </AppText>
          <ChevronDown size={14} color={colors.cardText} />
        </View>
      </Pressable>
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {units.map((option) => (
            <RadioOption
              key={option.symbol}
              title={formatUnitSymbol(option)}
              description={formatUnitName(option, localizer)}
              isSelected={option === unit}
              onPress={() => selectUnit(option)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingLeft: spacing.tiny,
    paddingRight: 6,
  },
  pressed: { opacity: 0.6 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    padding: spacing.small,
    borderRadius: radii.inner,
    backgroundColor: colors.cardDivider,
  },
  text: { fontSize: 14 },
});
