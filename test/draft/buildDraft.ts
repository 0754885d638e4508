import type { UnitSymbol } from '@/constants/units';
import { createEditDraft } from '@/draft/createDraft';
import { buildProject } from '@/test/fixtures/builders';
import { METRIC_POINT } from '@/test/utils/inputFormats';
import type { Draft, HydraulicsValues, SiteValues } from '@/types/draft';
import type { NumberEntry } from '@/types/numberField';
import type { ProjectInput } from '@/types/project';

export type DraftOverrides = {
  input?: Partial<ProjectInput>;
  site?: Partial<SiteValues>;
  hydraulics?: Partial<HydraulicsValues>;
};

/** The state of a field that was empty before `text` was typed. */
export function buildEntry(text: string, unitSymbol: UnitSymbol | null = null): NumberEntry {
  return { text, unitSymbol, originalValue: null, isAutomatic: false };
}

/** The edit draft of `buildProject(input)`, with the other overrides merged into their steps. */
export function buildDraft(
  { input, site, hydraulics }: DraftOverrides = {},
  inputFormat = METRIC_POINT,
): Draft {
  const draft = createEditDraft(buildProject(input), inputFormat);
  const values = {
    ...draft.values,
    site: { ...draft.values.site, ...site },
    hydraulics: { ...draft.values.hydraulics, ...hydraulics },
  };
  return { ...draft, values };
}
