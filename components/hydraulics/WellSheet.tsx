import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { DetailList } from '@/components/ui/DetailList';
import { ErrorMessage } from '@/components/ui/ErrorMessage';
import { FieldRow } from '@/components/ui/FieldRow';
import { NumberField } from '@/components/ui/NumberField';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Sheet } from '@/components/ui/Sheet';
import { HYDRAULICS_FIELDS } from '@/constants/numberFields';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { applyWell } from '@/draft/hydraulicsUpdates';
import { DERIVED_FIELDS, findOutOfRangeField, parseValidWell, parseWell } from '@/draft/parseWell';
import { useDraftForm, useHydraulicsUpdate } from '@/draft/useDraftForm';
import { describeNumberError } from '@/presenters/numberError';
import { describeField } from '@/presenters/fieldText';
import { getValidValue } from '@/utils/numberEntry';

const PATH = 'hydraulics.well';
const GEOMETRY_FIELDS = ['waterDepthM', 'tankHeightM', 'tankDistanceM'] as const;

/** The values of `DERIVED_FIELDS` after `applyWell`. */
function DerivedValues(): ReactElement {
  const { t, inputFormat, formatQuantity } = useLocalizer();
  const values = useWatch({ control: useDraftForm().control, name: 'hydraulics' });
  const well = parseValidWell(values, inputFormat);
  const nextValues = well && applyWell(values, well, inputFormat);
  const details = DERIVED_FIELDS.map((field) => {
    const valueM = nextValues && getValidValue(nextValues[field], field, inputFormat);
    return {
      label: t(`fields.${field}.label`),
      value: valueM === null ? '–' : formatQuantity(valueM, 'length'),
    };
  });
  return <DetailList details={details} />;
}

function DerivedValueError(): ReactElement | null {
  const { t, inputFormat, formatQuantity } = useLocalizer();
  const well = parseWell(useWatch({ control: useDraftForm().control, name: 'hydraulics' }), inputFormat);
  const field = well && findOutOfRangeField(well);
  if (!field) return null;

  const { min, max } = HYDRAULICS_FIELDS[field].range;
  const limits = { min: formatQuantity(min, 'length'), max: formatQuantity(max, 'length') };
  return <ErrorMessage message={t(`well.errors.${field}`, limits)} />;
}

type Props = { onClose: () => void };

/** Derives the static head, the drawdown and the pipe length from measurements at the site. */
export function WellSheet({ onClose }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, inputFormat } = localizer;
  const { getValues, setFocus } = useDraftForm();
  const updateHydraulics = useHydraulicsUpdate();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { sourceType, outletType } = getValues('hydraulics');

  function submitWell(): void {
    setIsSubmitted(true);
    const values = getValues('hydraulics');
    const well = parseWell(values, inputFormat);
    if (!well) {
      const field = GEOMETRY_FIELDS.find((name) => describeNumberError(values.well[name], name, localizer));
      setFocus(`${PATH}.${field ?? 'pumpingDepthM'}`);
    } else if (describeNumberError(values.wellYieldM3h, 'wellYieldM3h', localizer)) {
      setFocus('hydraulics.wellYieldM3h');
    } else if (!findOutOfRangeField(well)) {
      updateHydraulics((currentValues, format) => applyWell(currentValues, well, format));
      onClose();
    }
  }

  /** With `wellGeometry` set, applies valid entries too, so that `staticHeadM` stays consistent with them. */
  function closeSheet(): void {
    updateHydraulics((values, format) => {
      const well = values.wellGeometry && parseValidWell(values, format);
      return well ? applyWell(values, well, format) : values;
    });
    onClose();
  }

  const footer = (
    <>
      {isSubmitted && <DerivedValueError />}
      <Button label={t('well.confirm')} onPress={submitWell} />
    </>
  );
  const yieldField = (
    <NumberField
      parentPath="hydraulics"
      field="wellYieldM3h"
      {...describeField('wellYieldM3h', { sourceType, outletType }, localizer)}
    />
  );

  return (
    <Sheet title={t(`well.${sourceType}.title.${outletType}`)} footer={footer} onClose={closeSheet}>
      {GEOMETRY_FIELDS.map((field) => (
        <NumberField
          key={field}
          parentPath={PATH}
          field={field}
          isSubmitted={isSubmitted}
          {...describeField(field, { sourceType, outletType }, localizer)}
        />
      ))}
      {sourceType === 'surface' ? (
        yieldField
      ) : (
        <>
          <SectionTitle title={t('well.drillerTest')} />
          <FieldRow helpTexts={[t('fields.pumpingDepthM.help'), t('fields.wellYieldM3h.help')]}>
            <NumberField parentPath={PATH} field="pumpingDepthM" />
            {yieldField}
          </FieldRow>
        </>
      )}
      <Divider />
      <DerivedValues />
    </Sheet>
  );
}
