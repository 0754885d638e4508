import type { DraftStorage } from '@/services/DraftStorage';
import type { Draft } from '@/types/draft';

import { cloneAsJson } from './cloneAsJson';

export function createFakeDraftStorage(initialDraft: Draft | null = null): DraftStorage {
  let storedDraft = initialDraft;

  return {
    loadDraft: async () => cloneAsJson(storedDraft),
    async saveDraft(draft) {
      storedDraft = cloneAsJson(draft);
    },
    async deleteDraft() {
      storedDraft = null;
    },
  };
}
