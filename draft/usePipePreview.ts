import { useWatch } from 'react-hook-form';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { selectDesignFlow } from '@/domain/hydraulics/designFlow';
import { assessSelectedPipe, recommendPipeSize, type PipeAssessment } from '@/domain/hydraulics/pipeAdvice';
import { findPipeSize, type PipeSelection } from '@/domain/hydraulics/pipeCatalog';
import type { PipeDuty } from '@/domain/hydraulics/pipeHydraulics';
import type { PipeSize } from '@/types/pipe';
import type { Region } from '@/types/region';
import { getValidValue, isEntryEmpty } from '@/utils/numberEntry';
import { useDemandPreview, useDraftForm, useDraftSchemas } from './useDraftForm';

export type PipePreview = {
  selection: PipeSelection;
  /** Null while the flow, a head or the length is empty or invalid. */
  duty: PipeDuty | null;
  recommendedSize: PipeSize | null;
  /** The size that Calculate would use: the selected one, or the recommended one while the diameter is empty. */
  size: PipeSize | null;
  diameterMm: number | null;
  assessment: PipeAssessment | null;
};

export function usePipePreview(region: Region): PipePreview {
  const { inputFormat } = useLocalizer();
  const { control } = useDraftForm();
  const [values, equipment] = useWatch({ control, name: ['hydraulics', 'equipment'] });
  const demand = useDemandPreview(region)?.designDemand;
  const { data } = useDraftSchemas().pipeDuty.safeParse(values);

  const selection = {
    pipeMaterial: values.pipeMaterial,
    pipeSizeId: values.pipeSizeId,
    countryCode: region.countryCode,
  };
  const duty = data && demand ? { ...data, ...selectDesignFlow({ ...data, equipment }, demand) } : null;
  const recommendedSize = duty && recommendPipeSize({ ...duty, ...selection });
  const size = isEntryEmpty(values.pipeDiameterMm) ? recommendedSize : findPipeSize(values.pipeSizeId);
  const diameterMm =
    size?.innerDiameterMm ?? getValidValue(values.pipeDiameterMm, 'pipeDiameterMm', inputFormat);
  const assessment =
    duty && diameterMm !== null
      ? assessSelectedPipe({ ...duty, ...selection, pipeSizeId: size?.id ?? null }, diameterMm)
      : null;
  return { selection, duty, recommendedSize, size, diameterMm, assessment };
}
