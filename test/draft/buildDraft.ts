import { buildProject } from '@/test/fixtures/builders';
import type { DemandValues, Draft, HydraulicsValues, NumberEntry, SiteValues } from '@/types/draft';
import { createEditDraft } from '@/draft/createDraft';
import { METRIC_POINT } from '@/test/utils/inputFormats';

export type DraftOverrides = {
  site?: Partial<SiteValues>;
  demand?: Partial<DemandValues>;
  hydraulics?: Partial<HydraulicsValues>;
};

/** The state of a field that was empty before `text` was typed. */
export function buildEntry(text: string): NumberEntry {
  return { text, originalValue: null };
}

/** The valid draft of `buildProject()`, with `overrides` merged into each step. */
export function buildDraft(overrides: DraftOverrides = {}, inputFormat = METRIC_POINT): Draft {
  const draft = createEditDraft(buildProject(), inputFormat);
  const values = {
    ...draft.values,
    site: { ...draft.values.site, ...overrides.site },
    demand: { ...draft.values.demand, ...overrides.demand },
    hydraulics: { ...draft.values.hydraulics, ...overrides.hydraulics },
  };
  return { ...draft, values };
}
