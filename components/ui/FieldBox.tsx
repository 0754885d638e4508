import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes } from '@/constants/theme';
import { useSurfaceColors } from '@/contexts/SurfaceContext';

const RING_OFFSET = 4;

type Props = {
  children: ReactNode;
  isFocused?: boolean;
  hasError?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The filled box of a control, with a ring for focus or an error. */
export function FieldBox({ children, isFocused = false, hasError = false, style }: Props): ReactElement {
  const { field, error, focusRing } = useSurfaceColors();
  return (
    <View style={[styles.box, { backgroundColor: field }, style]}>
      {children}
      {(isFocused || hasError) && (
        <View style={[styles.ring, { borderColor: hasError ? error : focusRing }]} />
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
