import type { DemandValues, Draft } from '@/types/draft';
import type { Project, ProjectInput } from '@/types/project';
import { createEditDraft } from './createDraft';

function listChangedFields(before: ProjectInput, after: ProjectInput): string[] {
  const fields = Object.keys(after) as (keyof ProjectInput)[];
  const changedFields: string[] = fields.filter(
    (field) => JSON.stringify(before[field]) !== JSON.stringify(after[field]),
  );
  // These fields are valid only together.
  if (changedFields.includes('pipeSizeId')) changedFields.push('pipeMaterial', 'pipeDiameterMm');
  if (changedFields.includes('designMonth')) changedFields.push('designMonthMode');
  if (changedFields.includes('designMonthMode')) changedFields.push('designMonth');
  if (changedFields.includes('wellGeometry')) changedFields.push('well');
  if (changedFields.includes('outletHeadM')) changedFields.push('emitterMethod');
  return changedFields;
}

function copyFields<Values extends object>(target: Values, source: Values, fieldNames: string[]): Values {
  const entries = Object.entries(source).filter(([fieldName]) => fieldNames.includes(fieldName));
  return { ...target, ...Object.fromEntries(entries) };
}

/** The irrigation method is the only part of a demand that can change outside the steps. */
function copyIrrigationMethods(targets: DemandValues[], sources: DemandValues[]): DemandValues[] {
  return targets.map((target) => {
    const source = sources.find(({ id, demandMethod }) => id === target.id && demandMethod === 'crop');
    return source
      ? { ...target, crop: { ...target.crop, irrigationMethod: source.crop.irrigationMethod } }
      : target;
  });
}

/** Copies the inputs that differ between `before` and `after` into the project's unfinished edit. */
export function reviseDraft(draft: Draft, { before, after }: { before: Project; after: Project }): Draft {
  const fieldNames = listChangedFields(before.input, after.input);
  const revised = createEditDraft(after, draft.inputFormat).values;
  const { site, demands, hydraulics, equipment } = draft.values;
  const values = {
    ...draft.values,
    site: copyFields(site, revised.site, fieldNames),
    demands: fieldNames.includes('demands') ? copyIrrigationMethods(demands, revised.demands) : demands,
    hydraulics: copyFields(hydraulics, revised.hydraulics, fieldNames),
    equipment: fieldNames.includes('equipment') ? revised.equipment : equipment,
  };
  return { ...draft, values };
}
