import { randomUUID } from 'expo-crypto';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { ErrorMessage } from '@/components/ui/ErrorMessage';
import { ANIMAL_ICONS } from '@/components/ui/icons';
import { PlaceholderCard } from '@/components/ui/PlaceholderCard';
import { MAX_LIVESTOCK_LINE_COUNT } from '@/constants/limits';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { createLivestockLineValues } from '@/draft/demandValues';
import { useDraftForm } from '@/draft/useDraftForm';
import { ANIMAL_TYPES } from '@/types/demand';
import type { Region } from '@/types/region';
import { HeatAllowanceField } from './HeatAllowanceField';
import { LivestockRow } from './LivestockRow';
import { CollapsibleMonthsField } from './MonthsField';

type Props = { index: number; region: Region };

export function LivestockFields({ index, region }: Props): ReactElement {
  const { t, inputFormat } = useLocalizer();
  const { control, getValues } = useDraftForm();
  const linesPath = `demands.${index}.livestock.livestockLines` as const;
  const { fields: lines, append, remove } = useFieldArray({ control, name: linesPath });
  const { errors } = useFormState({ control, name: linesPath });
  const isFull = lines.length >= MAX_LIVESTOCK_LINE_COUNT;

  function addLine(): void {
    const usedTypes = getValues(linesPath).map((line) => line.animalType);
    const animalType = ANIMAL_TYPES.find((type) => !usedTypes.includes(type)) ?? 'other';
    append(createLivestockLineValues({ id: randomUUID(), animalType }, inputFormat));
  }

  return (
    <>
      {lines.length === 0 && (
        <PlaceholderCard icon={ANIMAL_ICONS.dairy} message={t('demand.livestock.empty')} />
      )}
      {lines.length === 0 && errors.demands?.[index]?.livestock?.livestockLines && (
        <ErrorMessage message={t('validation.animalRequired')} />
      )}
      {lines.map((line, lineIndex) => (
        <LivestockRow key={line.id} demandIndex={index} lineIndex={lineIndex} onRemove={remove} />
      ))}
      <Button
        label={
          isFull ? t('demand.livestock.full', { max: MAX_LIVESTOCK_LINE_COUNT }) : t('demand.livestock.add')
        }
        variant="accented"
        icon={isFull ? undefined : Plus}
        isDisabled={isFull}
        onPress={addLine}
      />
      <HeatAllowanceField index={index} region={region} />
      <CollapsibleMonthsField name={`demands.${index}.livestock.activeMonths`} />
    </>
  );
}
