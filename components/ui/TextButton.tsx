import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { sizes, spacing } from '@/constants/theme';
import { useSurfaceColors } from '@/contexts/SurfaceContext';
import { AppText } from './AppText';
import type { IconComponent } from './icons';
import { layoutStyles } from './layoutStyles';

type Props = {
  label: string;
  /** For a `label` that is unclear without its surroundings. */
  accessibilityLabel?: string;
  onPress: () => void;
  icon?: IconComponent;
  color?: string;
  isCentered?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function TextButton({
  label,
  accessibilityLabel = label,
  onPress,
  icon: Icon,
  color,
  isCentered = false,
  style,
}: Props): ReactElement {
  const { action } = useSurfaceColors();
  return (
    <Pressable
      role="button"
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isCentered && styles.centered,
        pressed && styles.pressed,
        style,
      ]}
    >
      {Icon && <Icon size={sizes.icon} color={color ?? action} />}
      <AppText
        variant="label"
        color={color ?? action}
        style={[layoutStyles.shrink, isCentered && layoutStyles.centeredText]}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.small,
  },
  centered: { justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
