import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { colors, radii, sizes, spacing } from '@/constants/theme';

type Props = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  isDisabled?: boolean;
  children: ReactNode;
};

/** One bordered choice in a sheet or card. */
export function OptionRow({ label, isSelected, onPress, isDisabled, children }: Props): ReactElement {
  return (
    <TouchableRipple
      borderless
      role="radio"
      accessibilityLabel={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      rippleColor={colors.rippleOnLight}
      style={[styles.option, isSelected && styles.selected]}
    >
      <View style={styles.content}>{children}</View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  option: {
    padding: 1,
    borderWidth: 1,
    borderColor: colors.cardDivider,
    borderRadius: radii.control,
    backgroundColor: colors.cardOption,
  },
  selected: { padding: 0, borderWidth: 2, borderColor: colors.cardText, backgroundColor: colors.selected },
  content: { minHeight: sizes.control, justifyContent: 'center', gap: 6, padding: spacing.gap },
});
