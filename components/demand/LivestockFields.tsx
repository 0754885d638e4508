import { randomUUID } from 'expo-crypto';
import Plus from 'lucide-react-native/icons/plus';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import type { ReactElement } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ErrorMessage } from '@/components/ui/ErrorMessage';
import { ANIMAL_ICONS } from '@/components/ui/icons';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { PlaceholderCard } from '@/components/ui/PlaceholderCard';
import { MAX_LIVESTOCK_LINE_COUNT } from '@/constants/limits';
import { DEFAULT_LITRES_PER_HEAD } from '@/constants/livestock';
import { colors, sizes } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { ANIMAL_TYPES } from '@/types/project';
import { createNumberEntry } from '@/utils/numberEntry';
import { useDraftForm } from '@/draft/useDraftForm';
import { LivestockRow } from './LivestockRow';

const LINES_PATH = 'demand.livestockLines';

export function LivestockFields(): ReactElement {
  const { t, inputFormat } = useLocalizer();
  const { control, getValues } = useDraftForm();
  const { fields: lines, append, remove } = useFieldArray({ control, name: LINES_PATH });
  const { errors } = useFormState({ control, name: LINES_PATH });
  const isFull = lines.length >= MAX_LIVESTOCK_LINE_COUNT;

  function addLine(): void {
    const usedTypes = getValues(LINES_PATH).map((line) => line.animalType);
    const animalType = ANIMAL_TYPES.find((type) => !usedTypes.includes(type)) ?? 'other';
    append({
      id: randomUUID(),
      animalType,
      headCount: createNumberEntry(null, 'headCount', inputFormat),
      litresPerHead: createNumberEntry(DEFAULT_LITRES_PER_HEAD[animalType], 'litresPerHead', inputFormat),
    });
  }

  return (
    <>
      {lines.length === 0 && (
        <PlaceholderCard icon={ANIMAL_ICONS.dairy} message={t('demand.livestock.empty')} />
      )}
      {lines.length === 0 && errors.demand?.livestockLines && (
        <ErrorMessage message={t('validation.animalRequired')} />
      )}
      {lines.map((line, index) => (
        <LivestockRow key={line.id} index={index} onRemove={remove} />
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
      <View style={layoutStyles.row}>
        <ThermometerSun size={sizes.icon} color={colors.textSecondary} />
        <AppText variant="help" color={colors.textSecondary} style={layoutStyles.fill}>
          {t('fields.litresPerHead.help')}
        </AppText>
      </View>
    </>
  );
}
