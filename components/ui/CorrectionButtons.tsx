import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '@/constants/theme';
import type { Action } from './AlertBanner';
import { Button } from './Button';

type Props = { actions: Action[] };

/** One button per correction, under a field's error. */
export function CorrectionButtons({ actions }: Props): ReactElement | null {
  if (actions.length === 0) return null;
  return (
    <View style={styles.row}>
      {actions.map((action) => (
        <Button key={action.label} {...action} variant="light" style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small, marginTop: spacing.small },
  button: { flexGrow: 1, minHeight: sizes.touchTarget },
});
