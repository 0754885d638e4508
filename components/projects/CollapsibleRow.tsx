import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS, spacing } from '@/constants/theme';

type Props = { isCollapsed: boolean; children: ReactNode };

/** A list row and the gap under it. When `isCollapsed` turns true it fades, shrinks to no height and unmounts `children`. */
export function CollapsibleRow({ isCollapsed, children }: Props): ReactElement | null {
  const [isHidden, setIsHidden] = useState(isCollapsed);
  const rowHeight = useSharedValue(0);
  const progress = useSharedValue(0);
  const collapseStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    marginBottom: interpolate(progress.get(), [0, 1], [spacing.gap, -rowHeight.get()]),
  }));

  useEffect(() => {
    if (!isCollapsed) return;
    progress.set(withTiming(1, { duration: MOTION_DURATION_MS }, () => scheduleOnRN(setIsHidden, true)));
  }, [isCollapsed, progress]);

  if (isHidden) return null;
  return (
    <Animated.View
      style={[collapseStyle, isCollapsed && styles.collapsing]}
      onLayout={(event) => rowHeight.set(event.nativeEvent.layout.height)}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  collapsing: { pointerEvents: 'none' },
});
