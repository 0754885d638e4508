import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { badgeColors, radii, spacing } from '@/constants/theme';
import { AppText } from './AppText';

export type BadgeProps = { label: string; tone: keyof typeof badgeColors };

export function Badge({ label, tone }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: badgeColors[tone].background }]}>
      <AppText variant="badge" color={badgeColors[tone].text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    borderRadius: radii.inner,
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.tiny,
  },
});
