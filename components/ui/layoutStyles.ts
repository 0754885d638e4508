import { StyleSheet } from 'react-native';
import { sizes, spacing } from '@/constants/theme';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  /** Lets text in a row wrap instead of overflowing. */
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  /** A space-between row that wraps when its children do not fit. */
  spreadRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.small,
    rowGap: spacing.tiny,
  },
  stack: { gap: spacing.gap },
  centeredText: { textAlign: 'center' },
  /** Caps and centres content on a tablet. */
  contentColumn: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
});
