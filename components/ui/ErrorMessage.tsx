import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';

type Props = { message: string; isOnCard?: boolean };

export function ErrorMessage({ message, isOnCard = false }: Props): ReactElement {
  const color = isOnCard ? colors.cardTextError : colors.textError;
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
