import createContextHook from '@nkzw/create-context-hook';
import { useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { DraftStorage } from '@/services/DraftStorage';
import type { Draft } from '@/types/draft';
import { useServices } from './ServicesContext';

type DraftState = {
  draft: Draft | null;
  /** True from the first edit on. Only then is the draft stored and offered on Projects. */
  hasChanges: boolean;
  failedOperation: 'load' | 'save' | 'delete' | null;
  restoreDraft: () => Promise<void>;
  openDraft: (draft: Draft) => void;
  updateDraft: (draft: Draft) => void;
  discardDraft: () => void;
};

function createDraftStore(storage: DraftStorage): StoreApi<DraftState> {
  return createStore<DraftState>((set, get) => {
    async function trackOperation(
      name: DraftState['failedOperation'],
      operation: Promise<void>,
    ): Promise<void> {
      try {
        await operation;
        set({ failedOperation: null });
      } catch {
        set({ failedOperation: name });
      }
    }

    return {
      draft: null,
      hasChanges: false,
      failedOperation: null,
      restoreDraft: () =>
        trackOperation(
          'load',
          storage.loadDraft().then((draft) => set({ draft, hasChanges: draft !== null })),
        ),
      openDraft: (draft) => {
        if (get().hasChanges) get().discardDraft();
        set({ draft });
      },
      updateDraft: (draft) => {
        set({ draft, hasChanges: true });
        void trackOperation('save', storage.saveDraft(draft));
      },
      discardDraft: () => {
        set({ draft: null, hasChanges: false });
        void trackOperation('delete', storage.deleteDraft());
      },
    };
  });
}

export const [DraftProvider, useDraftStore] = createContextHook((): StoreApi<DraftState> => {
  const { draftStorage } = useServices();
  const [store] = useState(() => createDraftStore(draftStorage));
  return store;
});

export function useDraftState<Selection>(select: (state: DraftState) => Selection): Selection {
  return useStore(useDraftStore(), select);
}
