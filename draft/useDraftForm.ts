import { useMemo } from 'react';
import { useFormContext, useWatch, type UseFormReturn } from 'react-hook-form';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { hasEt0, isCrop } from '@/domain/demand/cropDemand';
import { computeDesignDemand, type DesignDemand } from '@/domain/demand/designDemand';
import type { DraftValues, HydraulicsValues } from '@/types/draft';
import type { DemandInput } from '@/types/project';
import type { Region } from '@/types/region';
import type { InputFormat } from '@/types/settings';
import { isDemandEmpty } from './demandValues';
import { buildDraftSchemas, type DraftSchemas, type ValidDraft } from './draftSchema';

export type DraftForm = UseFormReturn<DraftValues, unknown, ValidDraft>;

export type DemandPreview = { input: DemandInput; designDemand: DesignDemand };

type HydraulicsUpdater = (values: HydraulicsValues, format: InputFormat) => HydraulicsValues;

/** The one form that the three steps share. */
export function useDraftForm(): DraftForm {
  return useFormContext<DraftValues, unknown, ValidDraft>();
}

export function useDraftSchemas(): DraftSchemas {
  const { inputFormat } = useLocalizer();
  return useMemo(() => buildDraftSchemas(inputFormat), [inputFormat]);
}

/** The demands as typed so far, without an untouched one. Null while one of their fields is empty or invalid. */
export function useDemandPreview(region: Region): DemandPreview | null {
  const { control } = useDraftForm();
  const [values, designMonthMode, designMonth] = useWatch({
    control,
    name: ['demands', 'site.designMonthMode', 'site.designMonth'],
  });
  const { data: demands } = useDraftSchemas().demands.safeParse(
    values.filter((demand) => !isDemandEmpty(demand)),
  );
  if (!demands || (demands.some(isCrop) && !hasEt0(region))) return null;

  const input = { demands, designMonthMode, designMonth };
  return { input, designDemand: computeDesignDemand(input, region) };
}

/** Applies a function of `hydraulicsUpdates.ts` to the form. */
export function useHydraulicsUpdate(): (updater: HydraulicsUpdater) => void {
  const { inputFormat } = useLocalizer();
  const { getValues, setValue } = useDraftForm();

  return (updater) => {
    const values = getValues('hydraulics');
    const nextValues = updater(values, inputFormat);
    for (const key of Object.keys(values) as (keyof HydraulicsValues)[]) {
      if (nextValues[key] !== values[key]) setValue(`hydraulics.${key}`, nextValues[key]);
    }
  };
}
