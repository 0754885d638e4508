import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';

import type { DraftStorage } from '@/services/DraftStorage';

import { DRAFT_VERSION, migrateDraft } from './migrations/migrateDraft';
import { storedDraftSchema } from './schemas/draft';

const STORAGE_KEY = 'draft';

export function createDraftStorage(): DraftStorage {
  // Every keystroke saves without waiting. A late write must not undo a newer one or restore a deleted draft.
  const mutex = new Mutex();

  return {
    async loadDraft() {
      const text = await mutex.runExclusive(() => AsyncStorage.getItem(STORAGE_KEY));
      return text === null ? null : storedDraftSchema.parse(migrateDraft(JSON.parse(text)));
    },
    saveDraft(draft) {
      const text = JSON.stringify({ ...draft, version: DRAFT_VERSION });
      return mutex.runExclusive(() => AsyncStorage.setItem(STORAGE_KEY, text));
    },
    deleteDraft: () => mutex.runExclusive(() => AsyncStorage.removeItem(STORAGE_KEY)),
  };
}
