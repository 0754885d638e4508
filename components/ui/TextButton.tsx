import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, sizes, spacing } from '@/constants/theme';
import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';

type Props = {
  label: string;
  onPress: () => void;
  color?: string;
  isCentered?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function TextButton({
  label,
  onPress,
  color = colors.accent,
  isCentered = false,
  style,
}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && styles.pressed, style]}
    >
      <AppText variant="label" color={color} style={isCentered && layoutStyles.centeredText}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingVertical: spacing.small },
  pressed: { opacity: 0.6 },
});
