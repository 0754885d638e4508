import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { Card } from './Card';
import { layoutStyles } from './layoutStyles';

const ROW_OPACITIES = [1, 0.7, 0.4];

/** Skeleton rows, shown while a query loads. */
export function LoadingState(): ReactElement {
  const { t } = useLocalizer();
  return (
    <View accessible role="progressbar" accessibilityLabel={t('common.loading')} style={layoutStyles.stack}>
      {ROW_OPACITIES.map((opacity) => (
        <Card key={opacity} variant="dark" style={[layoutStyles.row, { opacity }]}>
          <View style={[styles.shape, styles.disc]} />
          <View style={styles.lines}>
            <View style={[styles.shape, styles.longLine]} />
            <View style={[styles.shape, styles.shortLine]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  shape: { borderRadius: radii.round, backgroundColor: colors.surfaceBorder },
  disc: { width: sizes.touchTarget, height: sizes.touchTarget },
  lines: { flex: 1, gap: spacing.small },
  longLine: { width: '65%', height: 14 },
  shortLine: { width: '40%', height: 10 },
});
