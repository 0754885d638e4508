import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type HostInstance } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, MOTION_DURATION_MS, sizes, spacing } from '@/constants/theme';
import { FocusOrderProvider } from '@/contexts/FocusOrderContext';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { AppText } from './AppText';
import { FontScaleLimit } from './FontScaleLimit';
import { IconButton } from './IconButton';
import { layoutStyles } from './layoutStyles';
import { Overlay } from './Overlay';

/** Space above a focused input for its label. */
const LABEL_CLEARANCE = 32;
/** Space above `scrollTargetY` for the row before it. */
const TARGET_CLEARANCE = 104;

type Props = {
  title: string;
  children: ReactNode;
  /** Stays under the title while `children` scroll. */
  header?: ReactNode;
  footer?: ReactNode;
  /** The position of a child to scroll into view. */
  scrollTargetY?: number;
  onClose: () => void;
};

/** Keeps the focused input in view when the keyboard shrinks the sheet. */
function SheetScrollView({
  children,
  scrollTargetY = 0,
}: Pick<Props, 'children' | 'scrollTargetY'>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedInputRef = useRef<HostInstance>(null);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: Math.max(0, scrollTargetY - TARGET_CLEARANCE), animated: false });
  }, [scrollTargetY]);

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
        <FocusOrderProvider>{children}</FocusOrderProvider>
      </View>
    </ScrollView>
  );
}

/** A white bottom sheet, open while mounted. Its content scrolls and stays above the keyboard. */
export function Sheet({ title, children, header, footer, scrollTargetY, onClose }: Props): ReactElement {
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
            <AppText role="heading" variant="header" style={layoutStyles.fill}>
              {title}
            </AppText>
            <IconButton label={t('common.close')} icon={X} onPress={onClose} />
          </View>
          {header && <View style={styles.fixedContent}>{header}</View>}
        </FontScaleLimit>
        <SheetScrollView scrollTargetY={scrollTargetY}>{children}</SheetScrollView>
        {footer && (
          <FontScaleLimit>
            <View style={styles.fixedContent}>{footer}</View>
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
  fixedContent: {
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.tiny,
    paddingBottom: spacing.gap,
  },
});
