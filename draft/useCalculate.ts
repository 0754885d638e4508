import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDraftStore } from '@/contexts/DraftContext';
import { useServices } from '@/contexts/ServicesContext';
import { hasPumpOrPanelOverride, resetPumpAndPanels } from '@/domain/equipment';
import { useProjectWriter } from '@/hooks/projectQueries';
import { playLightHaptic } from '@/utils/haptics';
import { sizeProject } from '@/utils/projects';
import { completeInput, hasDutyChanged } from './completeInput';
import type { ValidDraft } from './draftSchema';
import { useDraftForm } from './useDraftForm';

export const EQUIPMENT_CHOICES = ['reset', 'keep'] as const;
export type EquipmentChoice = (typeof EQUIPMENT_CHOICES)[number];

type Calculation = {
  /** Sizes and saves the draft, then opens Results. Without `equipmentChoice`, it may ask for one instead. */
  calculate: (equipmentChoice?: EquipmentChoice) => void;
  isSaving: boolean;
  hasFailed: boolean;
  needsEquipmentChoice: boolean;
  cancelEquipmentChoice: () => void;
};

/** An earlier step can be invalid only when a link opened Hydraulics directly. */
function returnToSite(): void {
  router.dismissTo('/draft/site');
}

export function useCalculate(): Calculation {
  const { projectStore } = useServices();
  const { handleSubmit } = useDraftForm();
  const draftStore = useDraftStore();
  const writeProject = useProjectWriter();
  const [needsEquipmentChoice, setNeedsEquipmentChoice] = useState(false);

  function openResults(): void {
    const { draft, discardDraft } = draftStore.getState();
    // After a double tap, the first save has already closed the draft.
    if (!draft) return;

    playLightHaptic();
    // Returns to Results after an edit; otherwise Results replaces the steps.
    router.dismissTo(`/projects/${draft.projectId}`);
    discardDraft();
  }

  async function saveProject({
    input: draftInput,
    region,
    equipmentChoice,
  }: ValidDraft & { equipmentChoice?: EquipmentChoice }): Promise<void> {
    const { draft } = draftStore.getState();
    let input = completeInput(draftInput, region);
    if (!draft || !input) return;

    const savedProject = draft.createdAt === null ? null : await projectStore.getProject(draft.projectId);
    const isEquipmentOutdated =
      savedProject &&
      hasPumpOrPanelOverride(input.equipment) &&
      hasDutyChanged(savedProject, { input, region });
    if (isEquipmentOutdated && !equipmentChoice) return setNeedsEquipmentChoice(true);

    if (equipmentChoice === 'reset') {
      const changes = resetPumpAndPanels(input);
      // An empty diameter is recommended again, for the automatic flow.
      input = completeInput({ ...draftInput, ...changes }, region) ?? { ...input, ...changes };
    }
    await writeProject(sizeProject({ ...savedProject, id: draft.projectId, input, region }));
    openResults();
  }

  const { mutate, isPending, isError } = useMutation({
    mutationKey: ['saveProject'],
    mutationFn: saveProject,
  });

  function calculate(equipmentChoice?: EquipmentChoice): void {
    Keyboard.dismiss();
    setNeedsEquipmentChoice(false);
    void handleSubmit((validDraft) => mutate({ ...validDraft, equipmentChoice }), returnToSite)();
  }

  return {
    calculate,
    isSaving: isPending,
    hasFailed: isError,
    needsEquipmentChoice,
    cancelEquipmentChoice: () => setNeedsEquipmentChoice(false),
  };
}
