import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/theme';
import type { IconComponent } from './icons';

type Props = { icon: IconComponent; diameter?: number; color?: string; backgroundColor?: string };

export const IconDisc = memo(function IconDisc({
  icon: Icon,
  diameter = 40,
  color = colors.accent,
  backgroundColor = colors.surface,
}: Props): ReactElement {
  return (
    <View style={[styles.disc, { width: diameter, height: diameter, backgroundColor }]}>
      <Icon size={diameter / 2} color={color} />
    </View>
  );
});

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
