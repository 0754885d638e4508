import { resetPumpAndPanels } from '@/domain/equipment';
import { listPossiblePumpClasses } from '@/domain/hydraulics/pumpClass';
import { keepPumpPower } from '@/domain/keepPumpPower';
import type { ProjectInput } from '@/types/project';
import { completeInput, type SitedInput } from './completeInput';

export const EQUIPMENT_CHOICES = ['reset', 'keep'] as const;
export type EquipmentChoice = (typeof EQUIPMENT_CHOICES)[number];

function resetEquipment({ input, region }: SitedInput): ProjectInput {
  const resetInput = { ...input, ...resetPumpAndPanels(input) };
  if (!input.isPipeRecommended) return resetInput;
  // `pipeSizeId` was recommended for `equipment.pumpFlowM3h`.
  return completeInput({ ...resetInput, pipeSizeId: null, pipeDiameterMm: null }, region) ?? resetInput;
}

function keepEquipment({ input, region }: SitedInput, savedPumpKw: number): ProjectInput {
  const { pumpClass: savedClass, replacedEfficiency } = input.equipment;
  const pumpClass = listPossiblePumpClasses(input).find((candidate) => candidate === savedClass) ?? null;
  const keptInput = { ...input, equipment: { ...input.equipment, pumpClass } };
  return replacedEfficiency === undefined ? keptInput : keepPumpPower(keptInput, region, savedPumpKw);
}

/** Resets or keeps the user's pump and panel count after an edit has changed the duty. */
export function applyEquipmentChoice(
  editedInput: SitedInput,
  { choice, savedPumpKw }: { choice: EquipmentChoice; savedPumpKw: number },
): ProjectInput {
  return choice === 'reset' ? resetEquipment(editedInput) : keepEquipment(editedInput, savedPumpKw);
}
