import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';

type Props = { label: string; total: ReactNode; children: ReactNode };

/** A footer's running total, with the main button as `children` beside it. */
export function TotalBar({ label, total, children }: Props): ReactElement {
  return (
    <View style={layoutStyles.row}>
      <View accessible style={layoutStyles.fill}>
        <AppText variant="help" tone="secondary">
          {label}
        </AppText>
        {total}
      </View>
      <View style={styles.action}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  action: { minWidth: '38%', maxWidth: '58%' },
});
