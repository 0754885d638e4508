import type { Draft } from '@/types/draft';
import type { Project } from '@/types/project';
import { createEditDraft } from './createDraft';

function copyFields<Values extends object>(target: Values, source: Values, fieldNames: string[]): Values {
  const entries = Object.entries(source).filter(([fieldName]) => fieldNames.includes(fieldName));
  return { ...target, ...Object.fromEntries(entries) };
}

/** Copies the named input fields of `project` into its unfinished edit, and keeps everything else as typed. */
export function reviseDraft(draft: Draft, project: Project, fieldNames: string[]): Draft {
  const revisedValues = createEditDraft(project, draft.inputFormat).values;
  const values = {
    ...draft.values,
    site: copyFields(draft.values.site, revisedValues.site, fieldNames),
    demand: copyFields(draft.values.demand, revisedValues.demand, fieldNames),
    hydraulics: copyFields(draft.values.hydraulics, revisedValues.hydraulics, fieldNames),
  };
  return { ...draft, values };
}
