import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes } from '@/constants/theme';

const RING_OFFSET = 4;

type Props = {
  children: ReactNode;
  isOnCard?: boolean;
  isFocused?: boolean;
  hasError?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The filled box of a control, with a ring for focus or an error. */
export function FieldBox({
  children,
  isOnCard = false,
  isFocused = false,
  hasError = false,
  style,
}: Props): ReactElement {
  const focusColor = isOnCard ? colors.cardText : colors.accent;
  const errorColor = isOnCard ? colors.cardTextError : colors.textError;
  return (
    <View style={[styles.box, { backgroundColor: isOnCard ? colors.cardField : colors.card }, style]}>
      {children}
      {(isFocused || hasError) && (
        <View style={[styles.ring, { borderColor: hasError ? errorColor : focusColor }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.control, borderRadius: radii.control },
  ring: {
    position: 'absolute',
    inset: -RING_OFFSET,
    borderWidth: 2,
    borderRadius: radii.control + RING_OFFSET,
    pointerEvents: 'none',
  },
});
