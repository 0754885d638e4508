import { useMemo } from 'react';
import { useFormContext, useWatch, type UseFormReturn } from 'react-hook-form';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { computeDesignDemand, type DesignDemand } from '@/domain/demand/designDemand';
import { hasEt0 } from '@/domain/demand/designMonth';
import type { DraftValues } from '@/types/draft';
import type { DemandInput, DesignMonthInput } from '@/types/project';
import type { Region } from '@/types/region';
import { buildDraftSchemas, type DraftSchemas, type ValidDraft } from './draftSchema';

export type DemandPreview = { input: DemandInput & DesignMonthInput; designDemand: DesignDemand };

/** The one form that the three steps share. */
export function useDraftForm(): UseFormReturn<DraftValues, unknown, ValidDraft> {
  return useFormContext<DraftValues, unknown, ValidDraft>();
}

export function useDraftSchemas(): DraftSchemas {
  const { inputFormat } = useLocalizer();
  return useMemo(() => buildDraftSchemas(inputFormat), [inputFormat]);
}

/** The demand as typed so far, or null while one of its fields is empty or invalid. */
export function useDemandPreview(region: Region): DemandPreview | null {
  const { control } = useDraftForm();
  const [demand, designMonthMode, designMonth] = useWatch({
    control,
    name: ['demand', 'site.designMonthMode', 'site.designMonth'],
  });
  const parsedDemand = useDraftSchemas().demand.safeParse(demand);
  if (!parsedDemand.success || (demand.demandMethod === 'crop' && !hasEt0(region))) return null;

  const input = { ...parsedDemand.data, designMonthMode, designMonth };
  return { input, designDemand: computeDesignDemand(input, region) };
}
