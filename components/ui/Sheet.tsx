import X from 'lucide-react-native/icons/x';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type HostInstance } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, MOTION_DURATION_MS, sizes, spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { AppText } from './AppText';
import { FontScaleLimit } from './FontScaleLimit';
import { IconButton } from './IconButton';
import { layoutStyles } from './layoutStyles';
import { Overlay } from './Overlay';

/** Space above a focused input for its label. */
const LABEL_CLEARANCE = 32;

/** Keeps the focused input in view when the keyboard shrinks the sheet. */
function SheetScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedInputRef = useRef<HostInstance>(null);

  function scrollToFocusedInput(): void {
    if (!contentRef.current) return;
    focusedInputRef.current?.measureLayout(contentRef.current, (_, y) => {
      scrollViewRef.current?.scrollTo({ y: y - LABEL_CLEARANCE, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={scrollToFocusedInput}
    >
      <View
        ref={contentRef}
        collapsable={false}
        onFocus={(event) => {
          focusedInputRef.current = event.target;
        }}
        style={styles.content}
      >
        {children}
      </View>
    </ScrollView>
  );
}

type Props = { title: string; children: ReactNode; footer?: ReactNode; onClose: () => void };

/** A white bottom sheet, open while mounted. Its content scrolls and stays above the keyboard. */
export function Sheet({ title, children, footer, onClose }: Props): ReactElement {
  const { t } = useLocalizer();
  const { top: topInset, bottom: bottomInset } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  // The offset is the keyboard's height, negated.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const keyboardPadding = useAnimatedStyle(() => ({
    paddingBottom: Math.max(bottomInset, -keyboardOffset.value),
  }));

  return (
    <Overlay onClose={onClose} width={Math.min(width, sizes.maxContentWidth)} style={styles.overlay}>
      <Animated.View
        entering={FadeInDown.duration(MOTION_DURATION_MS)}
        style={[styles.sheet, { maxHeight: height - topInset - sizes.touchTarget }, keyboardPadding]}
      >
        <FontScaleLimit>
          <View style={styles.header}>
            <AppText role="heading" variant="header" color={colors.cardText} style={layoutStyles.fill}>
              {title}
            </AppText>
            <IconButton label={t('common.close')} icon={X} isOnCard onPress={onClose} />
          </View>
        </FontScaleLimit>
        <SheetScrollView>{children}</SheetScrollView>
        {footer && (
          <FontScaleLimit>
            <View style={styles.footer}>{footer}</View>
          </FontScaleLimit>
        )}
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
  footer: {
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.tiny,
    paddingBottom: spacing.gap,
  },
});
