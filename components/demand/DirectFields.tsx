import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { NumberField } from '@/components/ui/NumberField';
import { LITRES_PER_M3 } from '@/constants/conversions';
import { DAILY_VOLUME_RANGE } from '@/constants/numberFields';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { isWithinRange } from '@/domain/math/ranges';
import { useDraftForm } from '@/draft/useDraftForm';
import { parseNumberEntry } from '@/utils/numberEntry';
import { CollapsibleMonthsField } from './MonthsField';

/** From this volume up, a figure typed as m³ is likely to be litres. */
const MIN_SUSPECT_VOLUME_M3 = 200;

type Props = { index: number };

export function DirectFields({ index }: Props): ReactElement {
  const { t, inputFormat, formatMagnitude } = useLocalizer();
  const { control, setValue } = useDraftForm();
  const path = `demands.${index}.direct` as const;
  const entry = useWatch({ control, name: `${path}.directVolumeM3` });
  const result = parseNumberEntry(entry, 'directVolumeM3', inputFormat);
  const typedM3 = entry.unitSymbol === 'm3PerDay' && 'value' in result ? result.value : null;
  const mayBeLitres =
    typedM3 !== null &&
    typedM3 >= MIN_SUSPECT_VOLUME_M3 &&
    isWithinRange(typedM3 / LITRES_PER_M3, DAILY_VOLUME_RANGE);
  const help =
    typedM3 === null
      ? t('fields.directVolumeM3.help')
      : t('demand.direct.litresPreview', { litres: formatMagnitude(typedM3, 'volumeInLitres') });

  return (
    <>
      <NumberField parentPath={path} field="directVolumeM3" help={help} />
      {mayBeLitres && (
        <Button
          label={t('demand.direct.meantLitres', {
            litres: formatMagnitude(typedM3 / LITRES_PER_M3, 'volumeInLitres'),
          })}
          variant="light"
          onPress={() => setValue(`${path}.directVolumeM3`, { ...entry, unitSymbol: 'litresPerDay' })}
        />
      )}
      <CollapsibleMonthsField name={`${path}.activeMonths`} />
    </>
  );
}
