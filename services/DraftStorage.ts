import type { Draft } from '@/types/draft';

export interface DraftStorage {
  /** Resolves to null when no draft is stored, and rejects when the stored draft is unreadable. */
  loadDraft(): Promise<Draft | null>;
  saveDraft(draft: Draft): Promise<void>;
  deleteDraft(): Promise<void>;
}
