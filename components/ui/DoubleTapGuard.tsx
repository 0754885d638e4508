import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;

type Props = { children: ReactNode; resetKey: number | boolean };

/**
 * Ignores touches briefly after mounting and after `resetKey` changes, so that the second tap of a double tap does not
 * press a control that the first tap moved under the finger.
 */
export function DoubleTapGuard({ children, resetKey }: Props): ReactElement {
  const [enabledKey, setEnabledKey] = useState<Props['resetKey'] | null>(null);

  useEffect(() => {
    const timeout = setTimeout(() => setEnabledKey(resetKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [resetKey]);

  return <View style={enabledKey !== resetKey && styles.blocking}>{children}</View>;
}

const styles = StyleSheet.create({
  blocking: { pointerEvents: 'box-only' },
});
