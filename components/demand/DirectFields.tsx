import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { LitresCorrection } from '@/components/ui/LitresCorrection';
import { NumberField } from '@/components/ui/NumberField';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { useDraftForm } from '@/draft/useDraftForm';
import { getValidValue } from '@/utils/numberEntry';
import { CollapsibleMonthsField } from './MonthsField';

type Props = { index: number };

export function DirectFields({ index }: Props): ReactElement {
  const { t, inputFormat, formatMagnitude } = useLocalizer();
  const path = `demands.${index}.direct` as const;
  const entry = useWatch({ control: useDraftForm().control, name: `${path}.directVolumeM3` });
  const typedM3 =
    entry.unitSymbol === 'm3PerDay' ? getValidValue(entry, 'directVolumeM3', inputFormat) : null;
  const help =
    typedM3 === null
      ? t('fields.directVolumeM3.help')
      : t('demand.direct.litresPreview', { litres: formatMagnitude(typedM3, 'volumeInLitres') });

  return (
    <>
      <NumberField parentPath={path} field="directVolumeM3" help={help} />
      <LitresCorrection field="directVolumeM3" name={`${path}.directVolumeM3`} />
      <CollapsibleMonthsField name={`${path}.activeMonths`} />
    </>
  );
}
