import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing } from '@/constants/theme';
import { SurfaceContext } from '@/contexts/SurfaceContext';

type Props = {
  children: ReactNode;
  /** `rows` has no padding, because its `InfoRow` children are padded. */
  variant?: 'white' | 'rows' | 'dark';
  style?: StyleProp<ViewStyle>;
};

export function Card({ children, variant = 'white', style }: Props): ReactElement {
  return (
    <SurfaceContext value={variant === 'dark' ? 'dark' : 'light'}>
      <View style={[styles.card, styles[variant], style]}>{children}</View>
    </SurfaceContext>
  );
}

/** A `rows` card with a divider between its children. */
export function RowsCard({ children }: Pick<Props, 'children'>): ReactElement {
  const rows = Children.toArray(children).flatMap((row, index) =>
    index === 0 ? [row] : [<Divider key={index} isInset />, row],
  );
  return <Card variant="rows">{rows}</Card>;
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
