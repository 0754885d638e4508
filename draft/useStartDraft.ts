import { randomUUID } from 'expo-crypto';
import { useLocales } from 'expo-localization';
import { router } from 'expo-router';
import { useState } from 'react';
import { useDraftStore } from '@/contexts/DraftContext';
import { useLocalizer } from '@/contexts/LocalizerContext';
import type { Draft } from '@/types/draft';
import type { Project, ProjectSummary } from '@/types/project';
import { COUNTRY_CODES } from '@/types/region';
import { createEditDraft, createNewDraft } from './createDraft';

type DraftReplacement = { onConfirm: () => void; onCancel: () => void; onContinue: () => void };

type DraftStarter = {
  startNewDraft: (latestProject: ProjectSummary | undefined) => void;
  startEditDraft: (project: Project) => void;
  /** Set while the user has to confirm that the unfinished draft may be replaced. */
  replacement: DraftReplacement | null;
};

export function useStartDraft(): DraftStarter {
  const { inputFormat } = useLocalizer();
  const [deviceLocale] = useLocales();
  const draftStore = useDraftStore();
  const [pendingDraft, setPendingDraft] = useState<Draft | null>(null);

  function openSteps(): void {
    setPendingDraft(null);
    router.navigate('/draft/site');
  }

  function openDraft(draft: Draft): void {
    draftStore.getState().openDraft(draft);
    openSteps();
  }

  function requestDraft(draft: Draft): void {
    if (draftStore.getState().hasChanges) setPendingDraft(draft);
    else openDraft(draft);
  }

  function startNewDraft(latestProject: ProjectSummary | undefined): void {
    const initialInput = {
      countryCode:
        latestProject?.countryCode ?? COUNTRY_CODES.find((code) => code === deviceLocale.regionCode),
      panelWp: latestProject?.panelWp,
    };
    requestDraft(createNewDraft(randomUUID(), initialInput, inputFormat));
  }

  return {
    startNewDraft,
    startEditDraft: (project) => requestDraft(createEditDraft(project, inputFormat)),
    replacement: pendingDraft && {
      onConfirm: () => openDraft(pendingDraft),
      onCancel: () => setPendingDraft(null),
      onContinue: openSteps,
    },
  };
}
