import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 350;

/** True for one double-tap interval after mounting and after `resetKey` changes. */
export function useDoubleTapGuard(resetKey: number | boolean = true): boolean {
  const [enabledKey, setEnabledKey] = useState<number | boolean | null>(null);

  useEffect(() => {
    const timeout = setTimeout(() => setEnabledKey(resetKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [resetKey]);

  return enabledKey !== resetKey;
}
