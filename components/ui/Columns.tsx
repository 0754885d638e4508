import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '@/constants/theme';

/** Two fields with short labels fit side by side in a card on a 320 dp phone. */
export const SHORT_FIELD_WIDTH = 120;

type Props = {
  children: ReactNode;
  /** At the default font size. Without it, each column starts from the width of its content. */
  minColumnWidth?: number;
};

/** Lays children side by side, and stacks them when the screen is narrow or the text is large. */
export function Columns({ children, minColumnWidth }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const flexBasis = minColumnWidth ? minColumnWidth * fontScale : 'auto';
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={[styles.column, { flexBasis }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  column: { flexGrow: 1, flexShrink: 1 },
});
