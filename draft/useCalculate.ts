import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDraftStore } from '@/contexts/DraftContext';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { useNotice } from '@/contexts/NoticeContext';
import { useServices } from '@/contexts/ServicesContext';
import { hasPumpOrPanelOverride } from '@/domain/equipment';
import { useProjectWriter } from '@/hooks/projectQueries';
import type { Project } from '@/types/project';
import { playLightHaptic } from '@/utils/haptics';
import { sizeProject } from '@/utils/projects';
import { applyEquipmentChoice, type EquipmentChoice } from './applyEquipmentChoice';
import { completeInput, hasDutyChanged } from './completeInput';
import type { ValidDraft } from './draftSchema';
import { useDraftForm } from './useDraftForm';

type Calculation = {
  /** Sizes and saves the draft, then opens Results. Without `equipmentChoice`, it may ask for one instead. */
  submitDraft: (equipmentChoice?: EquipmentChoice) => void;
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
  const { t, formatQuantity } = useLocalizer();
  const { showNotice } = useNotice();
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

  function reportLoweredFlow({ id, result }: Project): void {
    const values = {
      power: formatQuantity(result.pumpKw, 'powerInWatts'),
      flow: formatQuantity(result.flowM3h, 'flow'),
    };
    showNotice(t('equipment.flowLowered', values), `/projects/${id}`);
  }

  async function saveProject({
    region,
    equipmentChoice: choice,
    ...validDraft
  }: ValidDraft & { equipmentChoice?: EquipmentChoice }): Promise<void> {
    const { draft } = draftStore.getState();
    const editedInput = completeInput(validDraft.input, region);
    if (!draft || !editedInput) return;

    const edited = { input: editedInput, region };
    const savedProject = draft.createdAt === null ? null : await projectStore.getProject(draft.projectId);
    let input = editedInput;
    if (savedProject && hasPumpOrPanelOverride(input.equipment) && hasDutyChanged(savedProject, edited)) {
      if (!choice) return setNeedsEquipmentChoice(true);
      input = applyEquipmentChoice(edited, { choice, savedPumpKw: savedProject.result.pumpKw });
    }

    const project = sizeProject({ ...savedProject, id: draft.projectId, input, region });
    await writeProject(project);
    if (choice === 'keep' && input.equipment.pumpFlowM3h !== editedInput.equipment.pumpFlowM3h) {
      reportLoweredFlow(project);
    }
    openResults();
  }

  const { mutate, isPending, isError } = useMutation({
    mutationKey: ['saveProject'],
    mutationFn: saveProject,
  });

  function submitDraft(equipmentChoice?: EquipmentChoice): void {
    Keyboard.dismiss();
    setNeedsEquipmentChoice(false);
    void handleSubmit((validDraft) => mutate({ ...validDraft, equipmentChoice }), returnToSite)();
  }

  return {
    submitDraft,
    isSaving: isPending,
    hasFailed: isError,
    needsEquipmentChoice,
    cancelEquipmentChoice: () => setNeedsEquipmentChoice(false),
  };
}
