import { useContext, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { SurfaceContext } from '@/contexts/SurfaceContext';
import { AppText } from './AppText';
import { useHasLargeText } from './FontScaleLimit';
import type { IconComponent } from './icons';

const VARIANTS = {
  primary: {
    background: colors.accent,
    border: colors.accent,
    text: colors.cardText,
    ripple: colors.rippleOnLight,
  },
  secondary: {
    background: colors.surface,
    border: colors.surfaceBorder,
    text: colors.text,
    ripple: colors.rippleOnDark,
  },
  accented: {
    background: colors.surface,
    border: colors.surfaceBorder,
    text: colors.accent,
    ripple: colors.rippleOnDark,
  },
  light: {
    background: colors.cardField,
    border: colors.cardField,
    text: colors.cardText,
    ripple: colors.rippleOnLight,
  },
  destructive: {
    background: colors.destructive,
    border: colors.destructive,
    text: colors.text,
    ripple: colors.rippleOnDark,
  },
};

const DISABLED_VARIANTS = {
  dark: {
    background: colors.surfaceRaised,
    border: colors.surfaceRaised,
    text: colors.textMuted,
    ripple: colors.transparent,
  },
  light: {
    background: colors.cardDivider,
    border: colors.cardDivider,
    text: colors.cardTextSecondary,
    ripple: colors.transparent,
  },
};

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  isDisabled?: boolean;
  /** Shows progress and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** Built on Paper's TouchableRipple, because Paper's Button truncates its label to one line. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  trailingIcon: TrailingIcon,
  isDisabled = false,
  isBusy = false,
  style,
}: Props): ReactElement {
  const surface = useContext(SurfaceContext);
  const { background, border, text, ripple } = isDisabled ? DISABLED_VARIANTS[surface] : VARIANTS[variant];
  const showsIcons = !useHasLargeText();
  return (
    <TouchableRipple
      borderless
      role="button"
      accessibilityLabel={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      rippleColor={ripple}
      style={[styles.button, { backgroundColor: background, borderColor: border }, style]}
    >
      <View style={styles.content}>
        {isBusy && <ActivityIndicator color={text} />}
        {showsIcons && Icon && !isBusy && <Icon size={sizes.icon} color={text} />}
        <AppText variant="title" color={text} style={styles.label}>
          {label}
        </AppText>
        {showsIcons && TrailingIcon && <TrailingIcon size={sizes.icon} color={text} />}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.small,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
