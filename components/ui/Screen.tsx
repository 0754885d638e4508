import { useIsFocused } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '@/constants/theme';
import { FocusOrderProvider } from '@/contexts/FocusOrderContext';
import { DoubleTapGuard } from './DoubleTapGuard';
import { FontScaleLimit } from './FontScaleLimit';
import { layoutStyles } from './layoutStyles';
import { NoticeBar } from './NoticeBar';
import { ModalBackgroundView } from './Overlay';

/** Space under the caret for the rest of its field and the field's help or error. */
const FIELD_CLEARANCE = 72;

type Props = {
  children: ReactNode;
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Set when a child is a list that scrolls and pads itself. */
  hasList?: boolean;
  /** Set when the tab bar already covers the bottom inset. */
  hasTabBar?: boolean;
  /** A change remounts the content, scrolled to its top. */
  contentKey?: string;
};

/** Applies the background, the safe-area insets and keyboard avoidance. */
export function Screen({
  children,
  header,
  footer,
  hasList = false,
  hasTabBar = false,
  contentKey,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const contentBottomInset = footer ? 0 : bottomInset;

  return (
    <ModalBackgroundView
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {header}
      <View style={layoutStyles.fill}>
        {hasList ? (
          <View style={[layoutStyles.fill, layoutStyles.contentColumn]}>{children}</View>
        ) : (
          <KeyboardAwareScrollView
            key={contentKey}
            bottomOffset={footerHeight + FIELD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              layoutStyles.contentColumn,
              styles.content,
              { paddingBottom: spacing.gutter + contentBottomInset },
            ]}
          >
            <FocusOrderProvider>{children}</FocusOrderProvider>
          </KeyboardAwareScrollView>
        )}
        <NoticeBar bottomInset={contentBottomInset} />
      </View>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={[styles.footer, { paddingBottom: bottomInset }]}
        >
          <DoubleTapGuard resetKey={isFocused}>
            <View
              style={[layoutStyles.contentColumn, styles.footerContent]}
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              <FontScaleLimit>{footer}</FontScaleLimit>
            </View>
          </DoubleTapGuard>
        </KeyboardStickyView>
      )}
    </ModalBackgroundView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.gap, padding: spacing.gutter },
  footer: { borderTopWidth: 1, borderTopColor: colors.surfaceBorder, backgroundColor: colors.background },
  footerContent: { gap: spacing.gap, paddingHorizontal: spacing.gutter, paddingVertical: spacing.gap },
});
