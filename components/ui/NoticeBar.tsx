import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { colors, radii, spacing } from '@/constants/theme';
import { useNotice } from '@/contexts/NoticeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { AppText } from './AppText';
import { FontScaleLimit } from './FontScaleLimit';
import { layoutStyles } from './layoutStyles';

type Props = { bottomInset: number };

/** Shows the notice addressed to the focused screen, above its footer. */
export function NoticeBar({ bottomInset }: Props): ReactElement | null {
  const { notice, dismissNotice } = useNotice();
  const visibleNotice = useIsFocused() ? notice : null;
  useAnnouncement(visibleNotice);
  if (visibleNotice === null) return null;

  return (
    <Snackbar
      key={visibleNotice}
      visible
      onDismiss={dismissNotice}
      wrapperStyle={[layoutStyles.contentColumn, { paddingBottom: bottomInset }]}
      style={styles.snackbar}
    >
      <FontScaleLimit>
        <AppText>{visibleNotice}</AppText>
      </FontScaleLimit>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    marginHorizontal: spacing.gutter,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
});
