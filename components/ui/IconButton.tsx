import { useContext, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { colors, radii, sizes } from '@/constants/theme';
import { SurfaceContext, useSurfaceColors } from '@/contexts/SurfaceContext';
import type { IconComponent } from './icons';

type Props = { label: string; icon: IconComponent; onPress: () => void };

export function IconButton({ label, icon: Icon, onPress }: Props): ReactElement {
  const isOnCard = useContext(SurfaceContext) === 'light';
  const { ripple } = useSurfaceColors();
  return (
    <TouchableRipple
      borderless
      role="button"
      accessibilityLabel={label}
      onPress={() => onPress()}
      rippleColor={ripple}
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
