import type { ReactElement } from 'react';
import { Columns, FIELD_COLUMN_WIDTH } from '@/components/ui/Columns';
import { NumberField } from '@/components/ui/NumberField';
import { SelectField } from '@/components/ui/SelectField';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { PIPE_MATERIALS, type PipeMaterial } from '@/types/project';
import type { Region } from '@/types/region';
import { useDraftForm } from '@/draft/useDraftForm';
import { useFormField } from '@/hooks/useFormField';
import { PipeSizeCard } from './PipeSizeCard';

type Props = { region: Region };

export function PipeFields({ region }: Props): ReactElement {
  const { t } = useLocalizer();
  const { control, setValue } = useDraftForm();
  const material = useFormField({ control, name: 'hydraulics.pipeMaterial' });

  function clearPipeSize(): void {
    setValue('hydraulics.pipeSizeId', null);
  }

  function changeMaterial(pipeMaterial: PipeMaterial): void {
    clearPipeSize();
    material.changeValue(pipeMaterial);
  }

  return (
    <>
      <Columns minColumnWidth={FIELD_COLUMN_WIDTH}>
        <SelectField
          label={t('hydraulics.material')}
          help={t('hydraulics.materialHelp')}
          options={PIPE_MATERIALS.map((value) => ({ value, label: t(`pipeMaterials.${value}`) }))}
          value={material.value}
          onChange={changeMaterial}
        />
        <NumberField parentPath="hydraulics" field="pipeDiameterMm" onEdit={clearPipeSize} />
      </Columns>
      <PipeSizeCard region={region} />
    </>
  );
}
