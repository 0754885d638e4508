import createContextHook from '@nkzw/create-context-hook';
import { useState, type Dispatch, type SetStateAction } from 'react';

type OverlayState = { overlayIds: string[]; setOverlayIds: Dispatch<SetStateAction<string[]>> };

/** The open sheets and dialogs, topmost last. */
export const [OverlayProvider, useOverlays] = createContextHook((): OverlayState => {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  return { overlayIds, setOverlayIds };
});
