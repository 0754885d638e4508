import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { NUMBER_FIELDS, type NumberFieldName } from '@/constants/numberFields';
import { useLocalizer } from '@/contexts/LocalizerContext';
import type { NumberEntry } from '@/types/numberField';
import { getEntryUnit, getValidValue } from '@/utils/numberEntry';
import { convertToUnit, listInputUnits } from '@/utils/quantities';
import { Button } from './Button';

/** From this number up, a volume typed as m³ is likely to be litres. */
const MIN_SUSPECT_VOLUME = 200;

type Props = { field: Extract<NumberFieldName, 'directVolumeM3' | 'tankVolumeM3'>; name: string };

/** Offers to read the digits of a large volume in m³ as litres. `name` is the entry's path in the form. */
export function LitresCorrection({ field, name }: Props): ReactElement | null {
  const { t, inputFormat, formatMagnitude } = useLocalizer();
  const { setValue } = useFormContext();
  const entry: NumberEntry = useWatch({ name });
  const [cubicMetres, litres] = listInputUnits(NUMBER_FIELDS[field].kind, 'metric');
  if (getEntryUnit(entry, field, inputFormat) !== cubicMetres) return null;

  const correctedEntry = { ...entry, unitSymbol: litres.symbol };
  const correctedM3 = getValidValue(correctedEntry, field, inputFormat);
  if (correctedM3 === null || convertToUnit(correctedM3, litres) < MIN_SUSPECT_VOLUME) return null;
  return (
    <Button
      label={t('demand.direct.meantLitres', { litres: formatMagnitude(correctedM3, 'volumeInLitres') })}
      variant="light"
      onPress={() => setValue(name, correctedEntry)}
    />
  );
}
