import { createStore, type StoreApi } from 'zustand';
import type { Services } from '@/services/Services';
import type { Draft, DraftStep } from '@/types/draft';

type DraftOperation = 'load' | 'save' | 'delete';

export type DraftState = {
  draft: Draft | null;
  /** True from the first edit on. Only then is the draft stored and offered on Projects. */
  hasChanges: boolean;
  failedOperation: DraftOperation | null;
  restoreDraft: () => Promise<void>;
  openDraft: (draft: Draft) => void;
  updateDraft: (changes: Partial<Draft>) => void;
  /** Does not count as an edit. */
  setStep: (step: DraftStep) => void;
  discardDraft: () => void;
};

export function createDraftStore({ draftStorage, errorLog }: Services): StoreApi<DraftState> {
  return createStore<DraftState>((set, get) => {
    async function trackOperation(name: DraftOperation, operation: Promise<void>): Promise<void> {
      try {
        await operation;
        set({ failedOperation: null });
      } catch (error) {
        errorLog.logError(`${name}Draft`, error);
        set({ failedOperation: name });
      }
    }

    function mergeDraft(changes: Partial<Draft>, hasChanges: boolean): void {
      const currentDraft = get().draft;
      if (!currentDraft) return;

      const draft = { ...currentDraft, ...changes };
      set({ draft, hasChanges });
      if (hasChanges) void trackOperation('save', draftStorage.saveDraft(draft));
    }

    return {
      draft: null,
      hasChanges: false,
      failedOperation: null,
      restoreDraft: () =>
        trackOperation(
          'load',
          draftStorage.loadDraft().then((draft) => set({ draft, hasChanges: draft !== null })),
        ),
      openDraft: (draft) => {
        if (get().hasChanges) get().discardDraft();
        set({ draft });
      },
      updateDraft: (changes) => mergeDraft(changes, true),
      setStep: (step) => mergeDraft({ step }, get().hasChanges),
      discardDraft: () => {
        set({ draft: null, hasChanges: false });
        void trackOperation('delete', draftStorage.deleteDraft());
      },
    };
  });
}
