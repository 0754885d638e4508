import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { alertColors, radii, sizes, spacing, type AlertSeverity } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { AppText } from './AppText';
import { Button } from './Button';

const ICONS = { info: Info, warning: TriangleAlert, error: OctagonAlert };

export type Action = { label: string; onPress: () => void; isBusy?: boolean };

type Props = { severity: AlertSeverity; title?: string; message: string; action?: Action };

export function AlertBanner({ severity, title, message, action }: Props): ReactElement {
  const { background, text } = alertColors[severity];
  const Icon = ICONS[severity];
  useAnnouncement(severity === 'error' ? [title, message].filter(Boolean).join('. ') : null);

  return (
    <View style={[styles.banner, { backgroundColor: background }]}>
      <Icon size={22} color={text} />
      <View style={styles.body}>
        <View accessible role={severity === 'info' ? undefined : 'alert'} style={styles.text}>
          {title && <AppText variant="label">{title}</AppText>}
          <AppText variant="help" color={text}>
            {message}
          </AppText>
        </View>
        {action && <Button {...action} variant="light" style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: spacing.gap, padding: 14, borderRadius: radii.control },
  body: { flex: 1, gap: spacing.small },
  text: { gap: 2, paddingTop: 1 },
  action: { alignSelf: 'flex-start', minHeight: sizes.touchTarget, paddingHorizontal: spacing.small },
});
