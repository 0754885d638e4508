import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';

const STEPS = [
  { name: 'decrease', step: -1, Icon: Minus },
  { name: 'increase', step: 1, Icon: Plus },
] as const;

type Props = { fieldLabel: string; onStep: (step: number) => void };

/** The minus and plus buttons at the end of a `FieldBox`. */
export function StepButtons({ fieldLabel, onStep }: Props): ReactElement {
  const { t } = useLocalizer();
  return (
    <View style={styles.row}>
      {STEPS.map(({ name, step, Icon }) => (
        <Pressable
          key={name}
          role="button"
          accessibilityLabel={t(`common.${name}`, { field: fieldLabel })}
          onPress={() => onStep(step)}
          style={({ pressed }) => [styles.button, pressed && styles.pressed]}
        >
          <View style={styles.chip}>
            <Icon size={sizes.icon} color={colors.cardText} />
          </View>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingRight: 2 },
  button: { width: sizes.touchTarget, height: sizes.touchTarget, padding: 4 },
  pressed: { opacity: 0.6 },
  chip: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.inner,
    backgroundColor: colors.cardDivider,
  },
});
