import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { typography } from '@/constants/theme';
import type { QuantityKind } from '@/constants/units';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { AppText } from './AppText';

type Props = { value: number | null; kind: QuantityKind };

/** A large number with a small unit. A null `value` shows as a dash. */
export function Figure({ value, kind }: Props): ReactElement {
  const { formatMagnitude, formatUnit } = useLocalizer();
  return (
    <AppText variant="figure">
      {value === null ? '–' : formatMagnitude(value, kind)}{' '}
      <AppText variant="caption" tone="secondary" style={styles.unit}>
        {formatUnit(kind)}
      </AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({
  // On Android a nested text's smaller lineHeight applies to the whole line and clips the number.
  unit: { lineHeight: typography.figure.lineHeight, letterSpacing: 0 },
});
