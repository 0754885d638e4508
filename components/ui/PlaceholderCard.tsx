import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '@/constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconDisc } from './IconDisc';
import type { IconComponent } from './icons';
import { layoutStyles } from './layoutStyles';

type Props = { icon: IconComponent; message: string };

/** Replaces a card whose inputs are still missing. */
export function PlaceholderCard({ icon, message }: Props): ReactElement {
  return (
    <Card variant="dark" style={styles.card}>
      <IconDisc icon={icon} diameter={56} color={colors.textMuted} backgroundColor={colors.surfaceRaised} />
      <AppText variant="help" tone="secondary" style={layoutStyles.centeredText}>
        {message}
      </AppText>
    </Card>
  );
}

/** A `PlaceholderCard` of the height of an `InfoRow`. */
export function PlaceholderRow({ icon, message }: Props): ReactElement {
  return (
    <Card variant="dark" style={[layoutStyles.row, styles.row]}>
      <IconDisc icon={icon} color={colors.textMuted} backgroundColor={colors.surfaceRaised} />
      <AppText variant="help" tone="secondary" style={layoutStyles.fill}>
        {message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center', minHeight: 164, padding: spacing.large },
  row: { paddingVertical: 13 },
});
