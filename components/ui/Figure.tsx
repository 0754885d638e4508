import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, typography } from '@/constants/theme';
import type { QuantityKind } from '@/constants/units';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { AppText } from './AppText';

type Props = { value: number; kind: QuantityKind; isOnDark?: boolean };

/** A large number with a small unit. */
export function Figure({ value, kind, isOnDark = false }: Props): ReactElement {
  const { formatMagnitude, formatUnit } = useLocalizer();
  return (
    <AppText variant="figure" color={isOnDark ? colors.text : colors.cardText}>
      {formatMagnitude(value, kind)}{' '}
      <AppText
        variant="caption"
        color={isOnDark ? colors.textSecondary : colors.cardTextSecondary}
        style={styles.unit}
      >
        {formatUnit(kind)}
      </AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({
  // On Android a nested text's smaller lineHeight applies to the whole line and clips the number.
  unit: { lineHeight: typography.figure.lineHeight, letterSpacing: 0 },
});
