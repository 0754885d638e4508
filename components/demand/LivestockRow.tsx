import Trash from 'lucide-react-native/icons/trash-2';
import { memo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Columns, SHORT_FIELD_WIDTH } from '@/components/ui/Columns';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { IconButton } from '@/components/ui/IconButton';
import { IconDisc } from '@/components/ui/IconDisc';
import { ANIMAL_ICONS } from '@/components/ui/icons';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { NumberField } from '@/components/ui/NumberField';
import { SelectField } from '@/components/ui/SelectField';
import { DEFAULT_LITRES_PER_HEAD } from '@/constants/livestock';
import { spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { computeLivestockVolumeM3 } from '@/domain/demand/dailyVolume';
import { ANIMAL_TYPES, type AnimalType } from '@/types/demand';
import { createAutomaticEntry, getValidValue, isEntryReplaceable } from '@/utils/numberEntry';
import { useDraftForm } from '@/draft/useDraftForm';

type Props = { demandIndex: number; lineIndex: number; onRemove: (lineIndex: number) => void };

export const LivestockRow = memo(function LivestockRow({
  demandIndex,
  lineIndex,
  onRemove,
}: Props): ReactElement {
  const { t, inputFormat, formatQuantity } = useLocalizer();
  const { control, setValue, clearErrors } = useDraftForm();
  const path = `demands.${demandIndex}.livestock.livestockLines.${lineIndex}` as const;
  const line = useWatch({ control, name: path });
  const headCount = getValidValue(line.headCount, 'headCount', inputFormat);
  const litresPerHead = getValidValue(line.litresPerHead, 'litresPerHead', inputFormat);

  function changeAnimalType(animalType: AnimalType): void {
    setValue(`${path}.animalType`, animalType);
    if (!isEntryReplaceable(line.litresPerHead)) return;

    setValue(
      `${path}.litresPerHead`,
      createAutomaticEntry(DEFAULT_LITRES_PER_HEAD[animalType], 'litresPerHead', inputFormat),
    );
    clearErrors(`${path}.litresPerHead.text`);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconDisc icon={ANIMAL_ICONS[line.animalType]} />
        <View style={[layoutStyles.spreadRow, styles.title]}>
          <SelectField
            isInline
            label={t('demand.livestock.animal')}
            options={ANIMAL_TYPES.map((value) => ({ value, label: t(`animals.${value}`) }))}
            value={line.animalType}
            onChange={changeAnimalType}
          />
          {headCount !== null && litresPerHead !== null && (
            <AppText variant="caption" tone="secondary">
              {formatQuantity(computeLivestockVolumeM3([{ headCount, litresPerHead }]), 'dailyVolume')}
            </AppText>
          )}
        </View>
        <DoubleTapGuard resetKey={lineIndex}>
          <IconButton
            label={t('demand.livestock.remove', { animal: t(`animals.${line.animalType}`) })}
            icon={Trash}
            onPress={() => onRemove(lineIndex)}
          />
        </DoubleTapGuard>
      </View>
      <Columns minColumnWidth={SHORT_FIELD_WIDTH}>
        <NumberField parentPath={path} field="headCount" showsHelp={false} />
        <NumberField parentPath={path} field="litresPerHead" showsHelp={false} />
      </Columns>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: spacing.gap, gap: spacing.small },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.gap },
  title: { flex: 1, rowGap: 0, marginLeft: spacing.gap },
});
