import { EQUIPMENT_FIELDS, HYDRAULICS_FIELDS } from '../constants/numberFields';
import type { ProjectInput } from '../types/project';
import type { Region } from '../types/region';
import { clampToRange } from './math/ranges';
import { removeFloatingPointError } from './math/rounding';
import { sizePump } from './sizeSystem';

/**
 * Moves a user's pump of `pumpKw` to the head of `input` without raising its efficiency: at a higher head its flow
 * falls, and at a lower head its flow stays.
 */
export function keepPumpPower(input: ProjectInput, region: Region, pumpKw: number): ProjectInput {
  const { flowM3h, pumpKw: requiredKw } = sizePump(input, region);
  const flowFraction = Math.min(1, removeFloatingPointError(pumpKw / requiredKw));
  const pumpFlowM3h = clampToRange(flowM3h * flowFraction, EQUIPMENT_FIELDS.pumpFlowM3h.range);
  const nextInput = { ...input, equipment: { ...input.equipment, pumpFlowM3h } };
  const efficiency = sizePump(nextInput, region).hydraulicKw / pumpKw;
  return { ...nextInput, efficiency: clampToRange(efficiency, HYDRAULICS_FIELDS.efficiency.range) };
}
