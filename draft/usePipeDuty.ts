import { useWatch } from 'react-hook-form';
import type { PipeDuty } from '@/domain/hydraulics/pipeHydraulics';
import type { Region } from '@/types/region';
import { useDemandPreview, useDraftForm, useDraftSchemas } from './useDraftForm';

/** The draft's flow, heads and pipe length, or null while one of them is empty or invalid. */
export function usePipeDuty(region: Region): PipeDuty | null {
  const { control } = useDraftForm();
  const demandPreview = useDemandPreview(region);
  const { data } = useDraftSchemas().pipeDuty.safeParse(useWatch({ control, name: 'hydraulics' }));
  return data && demandPreview ? { ...data, flowM3h: demandPreview.designDemand.flowM3h } : null;
}
