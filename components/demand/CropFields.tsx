import { useMemo, type ReactElement } from 'react';
import { Columns, FIELD_COLUMN_WIDTH } from '@/components/ui/Columns';
import { NumberField } from '@/components/ui/NumberField';
import { SelectField } from '@/components/ui/SelectField';
import { CROP_KC, CROP_TYPES, type CropType } from '@/constants/crops';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { IRRIGATION_METHODS } from '@/types/project';
import type { Region } from '@/types/region';
import { createNumberEntry } from '@/utils/numberEntry';
import { useDraftForm } from '@/draft/useDraftForm';
import { useFormField } from '@/hooks/useFormField';
import { sortByLabel } from '@/utils/text';
import { CropWaterUseCard } from './CropWaterUseCard';
import { IrrigationMonthsField } from './IrrigationMonthsField';

type Props = { region: Region };

export function CropFields({ region }: Props): ReactElement {
  const { t, inputFormat } = useLocalizer();
  const { control, setValue, clearErrors } = useDraftForm();
  const crop = useFormField({ control, name: 'demand.cropType' });
  const irrigation = useFormField({ control, name: 'demand.irrigationMethod' });

  const cropOptions = useMemo(() => {
    const namedCrops = CROP_TYPES.filter((type) => type !== 'other');
    const namedOptions = sortByLabel(namedCrops.map((value) => ({ value, label: t(`crops.${value}`) })));
    return [...namedOptions, { value: 'other' as const, label: t('crops.other') }];
  }, [t]);

  function changeCrop(cropType: CropType): void {
    setValue('demand.cropKc', createNumberEntry(CROP_KC[cropType], 'cropKc', inputFormat));
    clearErrors('demand.cropKc.text');
    crop.changeValue(cropType);
  }

  return (
    <>
      <SelectField
        label={t('demand.crop.type')}
        placeholder={t('demand.crop.placeholder')}
        options={cropOptions}
        value={crop.value}
        onChange={changeCrop}
        error={crop.error && t('validation.cropRequired')}
      />
      {crop.value === 'other' && <NumberField parentPath="demand" field="cropKc" />}
      <Columns minColumnWidth={FIELD_COLUMN_WIDTH}>
        <NumberField parentPath="demand" field="cropAreaHa" showsHelp={false} />
        <SelectField
          label={t('demand.crop.irrigation')}
          options={IRRIGATION_METHODS.map((value) => ({
            value,
            label: t(`irrigationMethods.${value}.name`),
          }))}
          value={irrigation.value}
          onChange={irrigation.changeValue}
        />
      </Columns>
      <IrrigationMonthsField />
      <CropWaterUseCard region={region} />
    </>
  );
}
