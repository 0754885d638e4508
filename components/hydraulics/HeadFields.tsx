import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AlertBanner } from '@/components/ui/AlertBanner';
import { Columns, FIELD_COLUMN_WIDTH } from '@/components/ui/Columns';
import { NumberField } from '@/components/ui/NumberField';
import { SchematicCard } from '@/components/ui/SchematicCard';
import { TextButton } from '@/components/ui/TextButton';
import { spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import type { WellHeads } from '@/domain/hydraulics/wellLevels';
import type { Schematic } from '@/graphics/buildSchematicSvg';
import type { SourceType } from '@/types/project';
import { createNumberEntry, getValidValue } from '@/utils/numberEntry';
import { useDraftForm } from '@/draft/useDraftForm';
import { StaticHeadSheet } from './StaticHeadSheet';

type Props = { sourceType: SourceType };

function useLengthM(field: 'staticHeadM' | 'pipeLengthM'): number | null {
  const { inputFormat } = useLocalizer();
  const { control } = useDraftForm();
  return getValidValue(useWatch({ control, name: `hydraulics.${field}` }), field, inputFormat);
}

/** A pipe cannot be shorter than the height that it climbs, which usually means that the two fields are swapped. */
function ShortPipeWarning(): ReactElement | null {
  const { t } = useLocalizer();
  const staticHeadM = useLengthM('staticHeadM');
  const pipeLengthM = useLengthM('pipeLengthM');
  if (staticHeadM === null || pipeLengthM === null || pipeLengthM >= staticHeadM) return null;
  return <AlertBanner severity="warning" message={t('hydraulics.shortPipe')} />;
}

/** Shows on the drawing what the focused field measures. */
function LiveSchematic({ sourceType, highlight }: Props & Pick<Schematic, 'highlight'>): ReactElement {
  const { t, formatQuantity } = useLocalizer();
  const lengthM = useLengthM(highlight === 'pipe' ? 'pipeLengthM' : 'staticHeadM');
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
      {!highlight && <ShortPipeWarning />}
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
