import { useMemo, type ReactElement } from 'react';
import { FieldRow } from '@/components/ui/FieldRow';
import { NumberField } from '@/components/ui/NumberField';
import { SelectField } from '@/components/ui/SelectField';
import { NAMED_CROP_TYPES } from '@/constants/crops';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { useDraftForm } from '@/draft/useDraftForm';
import { useFormField } from '@/hooks/useFormField';
import { IRRIGATION_METHODS } from '@/types/demand';
import type { Region } from '@/types/region';
import { sortByLabel } from '@/utils/text';
import { CropWaterUseCard } from './CropWaterUseCard';
import { MonthsField } from './MonthsField';

type Props = { index: number; region: Region };

export function CropFields({ index, region }: Props): ReactElement {
  const { t } = useLocalizer();
  const { control } = useDraftForm();
  const path = `demands.${index}.crop` as const;
  const crop = useFormField({ control, name: `${path}.cropType` });
  const irrigation = useFormField({ control, name: `${path}.irrigationMethod` });
  const irrigationHelp = t('demand.crop.irrigationHelp');

  const cropOptions = useMemo(() => {
    const namedOptions = sortByLabel(
      NAMED_CROP_TYPES.map((value) => ({ value, label: t(`crops.${value}`) })),
    );
    return [...namedOptions, { value: 'other' as const, label: t('crops.other') }];
  }, [t]);

  return (
    <>
      <SelectField
        label={t('demand.crop.type')}
        placeholder={t('demand.crop.placeholder')}
        options={cropOptions}
        value={crop.value}
        onChange={crop.changeValue}
        error={crop.error && t('validation.cropRequired')}
      />
      <FieldRow helpTexts={[t('fields.cropAreaHa.help'), irrigationHelp]}>
        <NumberField parentPath={path} field="cropAreaHa" />
        <SelectField
          label={t('demand.crop.irrigation')}
          help={irrigationHelp}
          options={IRRIGATION_METHODS.map((value) => ({
            value,
            label: t(`irrigationMethods.${value}.name`),
          }))}
          value={irrigation.value}
          onChange={irrigation.changeValue}
        />
      </FieldRow>
      {crop.value === 'other' && <NumberField parentPath={path} field="cropKc" />}
      <MonthsField name={`${path}.activeMonths`} />
      <CropWaterUseCard index={index} region={region} />
    </>
  );
}
