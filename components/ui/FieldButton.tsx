import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { AppText } from './AppText';
import type { IconComponent } from './icons';
import { layoutStyles } from './layoutStyles';

type Props = {
  label: string;
  /** The current choice, or undefined to show `placeholder`. */
  valueText: string | undefined;
  placeholder?: string;
  icon: IconComponent;
  onPress: () => void;
  /** Draws a card's title instead of the content of a `FieldBox`. */
  isInline?: boolean;
};

/** Displays the selected value. `onPress` opens its picker. */
export function FieldButton({
  label,
  valueText,
  placeholder,
  icon: Icon,
  onPress,
  isInline = false,
}: Props): ReactElement {
  return (
    <TouchableRipple
      borderless
      role="button"
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText ?? placeholder }}
      onPress={() => onPress()}
      rippleColor={colors.rippleOnLight}
      style={styles.button}
    >
      <View style={[styles.content, !isInline && styles.boxContent]}>
        <AppText
          variant={isInline ? 'title' : 'field'}
          color={valueText ? colors.cardText : colors.cardTextSecondary}
          style={layoutStyles.shrink}
        >
          {valueText ?? placeholder}
        </AppText>
        <View>
          <Icon size={sizes.icon} color={colors.cardTextSecondary} />
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1, borderRadius: radii.control },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny, minHeight: sizes.touchTarget },
  boxContent: {
    justifyContent: 'space-between',
    minHeight: sizes.control,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.tiny,
  },
});
