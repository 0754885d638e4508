import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';

type Props = { children: ReactNode; resetKey?: number | boolean };

/**
 * Ignores touches briefly after mounting and after `resetKey` changes, so that the second tap of a double tap does not
 * press a control that the first tap moved under the finger.
 */
export function DoubleTapGuard({ children, resetKey }: Props): ReactElement {
  const isBlocking = useDoubleTapGuard(resetKey);
  // Flattening the view when `pointerEvents` changes would reparent its children, which can crash a closing Android screen.
  return (
    <View collapsable={false} style={isBlocking && styles.blocking}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  blocking: { pointerEvents: 'box-only' },
});
