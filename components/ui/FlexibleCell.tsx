import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

/** At the default font size. */
const MIN_WIDTH = 112;

type Props = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** The text cell of a `spreadRow`. Below `MIN_WIDTH`, the row wraps its other cell onto the next line. */
export function FlexibleCell({ children, style }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  return <View style={[styles.cell, { flexBasis: MIN_WIDTH * fontScale }, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  // No flexShrink: Yoga ignores the flexBasis of a row's only child that both grows and shrinks, so the row would not wrap.
  cell: { flexGrow: 1, maxWidth: '100%' },
});
