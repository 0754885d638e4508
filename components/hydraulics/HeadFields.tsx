import Ruler from 'lucide-react-native/icons/ruler';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FieldRow } from '@/components/ui/FieldRow';
import { NumberField } from '@/components/ui/NumberField';
import { SchematicCard } from '@/components/ui/SchematicCard';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { useDraftForm, useHydraulicsUpdate } from '@/draft/useDraftForm';
import type { Schematic } from '@/graphics/buildSchematicSvg';
import { describeField } from '@/presenters/fieldText';
import type { OutletType, SourceType } from '@/types/project';
import { getValidValue } from '@/utils/numberEntry';

type Props = { sourceType: SourceType; outletType: OutletType };

/** The schematic, with the dimension of the focused field highlighted. */
function LiveSchematic({
  sourceType,
  outletType,
  highlight,
  children,
}: Props & Pick<Schematic, 'highlight'> & { children: ReactNode }): ReactElement {
  const { t, inputFormat, formatQuantity } = useLocalizer();
  const { control } = useDraftForm();
  const field = highlight === 'pipe' ? 'pipeLengthM' : 'staticHeadM';
  const lengthM = getValidValue(useWatch({ control, name: `hydraulics.${field}` }), field, inputFormat);
  const schematic: Schematic = {
    layout: sourceType === 'borehole' ? 'borehole' : 'surfacePump',
    outlet: outletType === 'tank' ? 'raisedTank' : 'field',
    measurement: {
      value: lengthM === null ? '?' : formatQuantity(lengthM, 'length'),
      caption: t(`schematic.${highlight ?? 'staticHead'}`),
    },
    highlight,
  };
  return <SchematicCard schematic={schematic}>{children}</SchematicCard>;
}

export function HeadFields({
  sourceType,
  outletType,
  onOpenWellSheet,
}: Props & { onOpenWellSheet: () => void }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const updateHydraulics = useHydraulicsUpdate();
  const [highlight, setHighlight] = useState<Schematic['highlight']>();
  const staticHeadHelp = describeField('staticHeadM', { sourceType, outletType }, localizer).help;
  const pipeLengthHelp = describeField('pipeLengthM', { sourceType, outletType }, localizer).help;

  return (
    <>
      <LiveSchematic sourceType={sourceType} outletType={outletType} highlight={highlight}>
        <Button label={t(`well.${sourceType}.open`)} variant="light" icon={Ruler} onPress={onOpenWellSheet} />
      </LiveSchematic>
      <FieldRow helpTexts={[staticHeadHelp, pipeLengthHelp]}>
        <NumberField
          parentPath="hydraulics"
          field="staticHeadM"
          help={staticHeadHelp}
          onEdit={() => updateHydraulics((values) => ({ ...values, wellGeometry: null }))}
          onFocusChange={(isFocused) => setHighlight(isFocused ? 'staticHead' : undefined)}
        />
        <NumberField
          parentPath="hydraulics"
          field="pipeLengthM"
          help={pipeLengthHelp}
          onFocusChange={(isFocused) => setHighlight(isFocused ? 'pipe' : undefined)}
        />
      </FieldRow>
    </>
  );
}
