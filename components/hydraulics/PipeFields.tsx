import type { ReactElement } from 'react';
import { FieldRow } from '@/components/ui/FieldRow';
import { NumberField } from '@/components/ui/NumberField';
import { SelectField } from '@/components/ui/SelectField';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { changePipeMaterial } from '@/draft/hydraulicsUpdates';
import { useHydraulicsUpdate } from '@/draft/useDraftForm';
import { usePipePreview } from '@/draft/usePipePreview';
import { PIPE_MATERIALS } from '@/types/project';
import type { Region } from '@/types/region';
import { PipeSizeCard } from './PipeSizeCard';

type Props = { region: Region };

export function PipeFields({ region }: Props): ReactElement {
  const { t } = useLocalizer();
  const updateHydraulics = useHydraulicsUpdate();
  const preview = usePipePreview(region);
  const { selection, recommendedSize } = preview;

  return (
    <>
      <FieldRow helpTexts={[t('hydraulics.materialHelp'), t('fields.pipeDiameterMm.help')]}>
        <SelectField
          label={t('hydraulics.material')}
          help={t('hydraulics.materialHelp')}
          options={PIPE_MATERIALS.map((value) => ({ value, label: t(`pipeMaterials.${value}`) }))}
          value={selection.pipeMaterial}
          onChange={(material) =>
            updateHydraulics((values, format) => changePipeMaterial(values, material, format))
          }
        />
        <NumberField
          parentPath="hydraulics"
          field="pipeDiameterMm"
          placeholderValue={recommendedSize?.innerDiameterMm}
          onEdit={() => updateHydraulics((values) => ({ ...values, pipeSizeId: null }))}
        />
      </FieldRow>
      <PipeSizeCard preview={preview} />
    </>
  );
}
