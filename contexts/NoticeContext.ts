import createContextHook from '@nkzw/create-context-hook';
import { useState } from 'react';

type NoticeState = { notice: string | null; showNotice: (notice: string) => void; dismissNotice: () => void };

/** Holds the snackbar's text above the navigator, so that it can outlive the screen that set it. */
export const [NoticeProvider, useNotice] = createContextHook((): NoticeState => {
  const [notice, setNotice] = useState<string | null>(null);
  return { notice, showNotice: setNotice, dismissNotice: () => setNotice(null) };
});
