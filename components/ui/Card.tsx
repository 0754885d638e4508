import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing } from '@/constants/theme';

type Props = {
  children: ReactNode;
  /** `rows` has no padding, because its `InfoRow` children are padded. */
  variant?: 'white' | 'rows' | 'dark';
  style?: StyleProp<ViewStyle>;
};

export function Card({ children, variant = 'white', style }: Props): ReactElement {
  return <View style={[styles.card, styles[variant], style]}>{children}</View>;
}

export function Divider({ isInset = false }: { isInset?: boolean }): ReactElement {
  return <View style={[styles.divider, isInset && styles.insetDivider]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.control, backgroundColor: colors.card },
  white: { padding: spacing.gutter, gap: spacing.gap },
  rows: { overflow: 'hidden' },
  dark: {
    padding: spacing.gutter,
    gap: spacing.gap,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.surfaceBorder,
  },
  divider: { height: 1, backgroundColor: colors.cardDivider },
  insetDivider: { marginHorizontal: spacing.gutter },
});
