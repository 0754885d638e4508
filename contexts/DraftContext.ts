import createContextHook from '@nkzw/create-context-hook';
import { useState } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { createDraftStore, type DraftState } from '@/draft/draftStore';
import { useServices } from './ServicesContext';

export const [DraftProvider, useDraftStore] = createContextHook((): StoreApi<DraftState> => {
  const services = useServices();
  const [store] = useState(() => createDraftStore(services));
  return store;
});

export function useDraftState<Selection>(select: (state: DraftState) => Selection): Selection {
  return useStore(useDraftStore(), select);
}
