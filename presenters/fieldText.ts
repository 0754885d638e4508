import type { NumberFieldName } from '@/constants/numberFields';
import type { Localizer } from '@/i18n/localizer';
import type { HydraulicsChoices } from '@/types/project';

/** The label and help of `field`, reworded for a source that is not a well and for an outlet that is not a tank. */
export function describeField(
  field: NumberFieldName,
  { sourceType, outletType }: Pick<HydraulicsChoices, 'sourceType' | 'outletType'>,
  { t }: Localizer,
): { label: string; help: string } {
  if (
    sourceType === 'surface' &&
    (field === 'waterDepthM' || field === 'wellYieldM3h' || field === 'pipeLengthM')
  ) {
    return { label: t(`surfaceFields.${field}.label`), help: t(`surfaceFields.${field}.help`) };
  }
  if (
    outletType === 'emitters' &&
    (field === 'tankHeightM' ||
      field === 'tankDistanceM' ||
      field === 'staticHeadM' ||
      field === 'outletHeadM')
  ) {
    return { label: t(`emitterFields.${field}.label`), help: t(`emitterFields.${field}.help`) };
  }
  return { label: t(`fields.${field}.label`), help: t(`fields.${field}.help`) };
}
