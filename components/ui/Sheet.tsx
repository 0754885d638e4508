import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, MOTION_DURATION_MS, sizes, spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layoutStyles } from './layoutStyles';
import { Overlay } from './Overlay';

type Props = { title: string; children: ReactNode; footer?: ReactNode; onClose: () => void };

/** A white bottom sheet, open while mounted. Its content scrolls and stays above the keyboard. */
export function Sheet({ title, children, footer, onClose }: Props): ReactElement {
  const { t } = useLocalizer();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const bounds = {
    maxHeight: height - insets.top - sizes.touchTarget,
    paddingBottom: Math.max(insets.bottom, keyboardHeight),
  };

  return (
    <Overlay onClose={onClose} style={styles.overlay} contentStyle={layoutStyles.contentColumn}>
      <Animated.View entering={FadeInDown.duration(MOTION_DURATION_MS)} style={[styles.sheet, bounds]}>
        <View style={styles.header}>
          <AppText role="heading" variant="header" color={colors.cardText} style={layoutStyles.fill}>
            {title}
          </AppText>
          <IconButton label={t('common.close')} icon={X} isOnCard onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: { backgroundColor: colors.card, borderTopLeftRadius: 20, borderTopRightRadius: 20 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.gap,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.tiny,
  },
  content: { gap: spacing.gap, padding: spacing.gutter, paddingTop: spacing.tiny },
  footer: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gap },
});
