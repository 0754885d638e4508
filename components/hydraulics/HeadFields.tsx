import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Columns, FIELD_COLUMN_WIDTH } from '@/components/ui/Columns';
import { NumberField } from '@/components/ui/NumberField';
import { SchematicCard } from '@/components/ui/SchematicCard';
import { TextButton } from '@/components/ui/TextButton';
import { spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import type { WellHeads } from '@/domain/wellLevels';
import type { Schematic } from '@/graphics/buildSchematicSvg';
import type { SourceType } from '@/types/project';
import { createNumberEntry, getValidValue } from '@/utils/draft/numberEntry';
import { useDraftForm } from '@/utils/hooks/useDraftForm';
import { StaticHeadSheet } from './StaticHeadSheet';

type Props = { sourceType: SourceType };

/** Shows on the drawing what the focused field measures. */
function LiveSchematic({ sourceType, highlight }: Props & Pick<Schematic, 'highlight'>): ReactElement {
  const { t, inputFormat, formatQuantity } = useLocalizer();
  const { control } = useDraftForm();
  const [staticHead, pipeLength] = useWatch({
    control,
    name: ['hydraulics.staticHeadM', 'hydraulics.pipeLengthM'],
  });
  const lengthM =
    highlight === 'pipe'
      ? getValidValue(pipeLength, 'pipeLengthM', inputFormat)
      : getValidValue(staticHead, 'staticHeadM', inputFormat);
  const measurement = {
    value: lengthM === null ? '?' : formatQuantity(lengthM, 'length'),
    caption: t(`schematic.${highlight ?? 'staticHead'}`),
  };
  return (
    <SchematicCard
      schematic={{ layout: sourceType === 'borehole' ? 'borehole' : 'surfacePump', measurement, highlight }}
    />
  );
}

export function HeadFields({ sourceType }: Props): ReactElement {
  const { t, inputFormat } = useLocalizer();
  const { setValue } = useDraftForm();
  const [highlight, setHighlight] = useState<Schematic['highlight']>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function fillField(field: keyof WellHeads, valueM: number): void {
    setValue(`hydraulics.${field}`, createNumberEntry(valueM, field, inputFormat), { shouldValidate: true });
  }

  function applyHeads({ staticHeadM, drawdownM }: WellHeads): void {
    fillField('staticHeadM', staticHeadM);
    if (drawdownM !== null) fillField('drawdownM', drawdownM);
    setIsSheetOpen(false);
  }

  return (
    <>
      <LiveSchematic sourceType={sourceType} highlight={highlight} />
      <Columns minColumnWidth={FIELD_COLUMN_WIDTH}>
        <View>
          <NumberField
            parentPath="hydraulics"
            field="staticHeadM"
            onFocusChange={(isFocused) => setHighlight(isFocused ? 'staticHead' : undefined)}
          />
          <TextButton
            label={t('staticHead.open')}
            onPress={() => setIsSheetOpen(true)}
            style={styles.sheetButton}
          />
        </View>
        <NumberField
          parentPath="hydraulics"
          field="pipeLengthM"
          onFocusChange={(isFocused) => setHighlight(isFocused ? 'pipe' : undefined)}
        />
      </Columns>
      {isSheetOpen && (
        <StaticHeadSheet
          sourceType={sourceType}
          onConfirm={applyHeads}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sheetButton: { marginTop: -spacing.gap, marginBottom: -spacing.small },
});
