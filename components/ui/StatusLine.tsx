import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { badgeColors, fonts, radii, sizes, spacing } from '@/constants/theme';
import { SurfaceContext } from '@/contexts/SurfaceContext';
import type { StatusLabel } from '@/presenters/supplyStatus';
import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';

export const STATUS_ICONS = { success: CircleCheck, warning: TriangleAlert, error: CircleAlert };

/** A `StatusLabel` as an icon and a caption. */
export function StatusLine({ tone, label }: StatusLabel): ReactElement {
  const Icon = STATUS_ICONS[tone];
  const { background, text } = badgeColors[tone];
  const color = useContext(SurfaceContext) === 'light' ? text : background;
  return (
    <View style={styles.line}>
      <Icon size={16} color={color} />
      <AppText variant="caption" color={color} style={styles.lineText}>
        {label}
      </AppText>
    </View>
  );
}

/** A status with its explanation, on a tinted background. */
export function StatusBox({
  tone,
  label,
  explanation,
}: StatusLabel & { explanation?: string | null }): ReactElement {
  const Icon = STATUS_ICONS[tone];
  const { background, text } = badgeColors[tone];
  return (
    <View accessible style={[styles.box, { backgroundColor: background }]}>
      <Icon size={sizes.icon} color={text} />
      <View style={layoutStyles.fill}>
        <AppText variant="label" color={text}>
          {label}
        </AppText>
        {explanation && (
          <AppText variant="caption" color={text}>
            {explanation}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  lineText: { flexShrink: 1, fontFamily: fonts.semiBold },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    padding: 10,
    borderRadius: radii.inner,
  },
});
