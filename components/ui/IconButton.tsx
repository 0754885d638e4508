import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { colors, radii, sizes } from '@/constants/theme';
import type { IconComponent } from './icons';

type Props = { label: string; icon: IconComponent; onPress: () => void; isOnCard?: boolean };

export function IconButton({ label, icon: Icon, onPress, isOnCard = false }: Props): ReactElement {
  return (
    <TouchableRipple
      borderless
      role="button"
      accessibilityLabel={label}
      onPress={() => onPress()}
      rippleColor={isOnCard ? colors.rippleOnLight : colors.rippleOnDark}
      style={styles.button}
    >
      {isOnCard ? (
        <Icon size={sizes.icon} color={colors.cardTextSecondary} />
      ) : (
        <Icon size={sizes.iconLarge} color={colors.text} />
      )}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
