import createContextHook from '@nkzw/create-context-hook';
import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';

type Notice = { message: string; pathname: string };

/** Holds the notice above the navigator, so that it can outlive the component that set it. */
const [NoticeProvider, useNoticeState] = createContextHook(() => useState<Notice | null>(null));

export { NoticeProvider };

type RouteNotice = {
  /** The message addressed to the current route. */
  notice: string | null;
  /** Shows `message` only on the route at `pathname`, by default the current one. */
  showNotice: (message: string, pathname?: string) => void;
  dismissNotice: () => void;
};

export function useNotice(): RouteNotice {
  const [notice, setNotice] = useNoticeState();
  const currentPathname = usePathname();
  return {
    notice: notice?.pathname === currentPathname ? notice.message : null,
    showNotice: (message, pathname = currentPathname) => setNotice({ message, pathname }),
    dismissNotice: () => setNotice(null),
  };
}

/** Drops the notice on a navigation to any route but its own. The root layout calls this. */
export function useNoticeExpiry(): void {
  const [, setNotice] = useNoticeState();
  const pathname = usePathname();
  useEffect(() => {
    setNotice((notice) => (notice?.pathname === pathname ? notice : null));
  }, [pathname, setNotice]);
}
