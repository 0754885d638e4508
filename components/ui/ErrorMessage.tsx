import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSurfaceColors } from '@/contexts/SurfaceContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';

type Props = { message: string };

export function ErrorMessage({ message }: Props): ReactElement {
  const color = useSurfaceColors().error;
  useAnnouncement(message);

  return (
    <View accessible role="alert" style={styles.row}>
      <CircleAlert size={16} color={color} style={styles.icon} />
      <AppText variant="help" color={color} style={layoutStyles.fill}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  icon: { marginTop: 2 },
});
