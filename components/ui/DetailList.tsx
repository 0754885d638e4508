import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import type { Detail } from '@/presenters/detail';
import { AppText } from './AppText';
import { FlexibleCell } from './FlexibleCell';
import { layoutStyles } from './layoutStyles';

type Props = { details: Detail[] };

export function DetailList({ details }: Props): ReactElement {
  return (
    <View style={styles.list}>
      {details.map(({ label, value, color }) => (
        <View key={label} accessible style={layoutStyles.spreadRow}>
          <FlexibleCell style={styles.label}>
            {color && <View style={[styles.swatch, { backgroundColor: color }]} />}
            <AppText style={layoutStyles.shrink}>{label}</AppText>
          </FlexibleCell>
          <AppText variant="label">{value}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.small },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
