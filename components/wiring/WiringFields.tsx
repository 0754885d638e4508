import { memo, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { FieldRow } from '@/components/ui/FieldRow';
import { NumberField } from '@/components/ui/NumberField';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { StepButtons } from '@/components/ui/StepButtons';
import { WIRING_FIELDS } from '@/constants/numberFields';
import { UNITS } from '@/constants/units';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { clampToRange } from '@/domain/math/ranges';
import type { WiringDefaults } from '@/domain/wiring/wiringDesign';
import { CIRCUITS } from '@/types/wiring';
import { createNumberEntry, getValidValue } from '@/utils/numberEntry';
import { convertFromUnit, convertToUnit } from '@/utils/quantities';
import { CABLE_FIELDS, type WiringValues } from './wiringForm';

/** Three fields fit side by side on a 360 dp phone. */
const CABLE_COLUMN_WIDTH = 100;

export const CableFields = memo(function CableFields({
  motorPowerKw,
  cableLengthM,
}: WiringDefaults): ReactElement {
  const { t } = useLocalizer();
  const { field: circuit } = useController<WiringValues, 'circuit'>({ name: 'circuit' });
  return (
    <>
      <SegmentedTabs
        tabs={CIRCUITS.map((value) => ({ value, label: t(`wiring.circuits.${value}`) }))}
        value={circuit.value}
        onChange={circuit.onChange}
      />
      <FieldRow
        helpTexts={CABLE_FIELDS.map((field) => t(`fields.${field}.help`))}
        minColumnWidth={CABLE_COLUMN_WIDTH}
      >
        <NumberField field="motorVoltageV" />
        <NumberField field="motorPowerKw" placeholderValue={motorPowerKw} />
        <NumberField field="cableLengthM" placeholderValue={cableLengthM} />
      </FieldRow>
    </>
  );
});

type StringFieldsProps = { defaultTemperatureC: number; isMaxVoltageInvalid: boolean };

export const StringFields = memo(function StringFields({
  defaultTemperatureC,
  isMaxVoltageInvalid,
}: StringFieldsProps): ReactElement {
  const { t, inputFormat } = useLocalizer();
  const { getValues, setValue } = useFormContext<WiringValues>();

  function stepTemperature(step: number): void {
    const field = 'minDesignTemperatureC';
    const unit = UNITS.temperature[inputFormat.unitSystem];
    const currentC = getValidValue(getValues(field), field, inputFormat) ?? defaultTemperatureC;
    const nextC = convertFromUnit(Math.round(convertToUnit(currentC, unit)) + step, unit);
    setValue(field, createNumberEntry(clampToRange(nextC, WIRING_FIELDS[field].range), field, inputFormat));
  }

  return (
    <>
      <NumberField field="panelVocV" />
      <FieldRow helpTexts={[t('fields.minVoltageV.help'), t('fields.maxVoltageV.help')]}>
        <NumberField field="minVoltageV" />
        <NumberField
          field="maxVoltageV"
          error={isMaxVoltageInvalid ? t('strings.invertedRange') : undefined}
        />
      </FieldRow>
      <NumberField
        field="minDesignTemperatureC"
        placeholderValue={defaultTemperatureC}
        trailing={
          <StepButtons fieldLabel={t('fields.minDesignTemperatureC.label')} onStep={stepTemperature} />
        }
      />
    </>
  );
});
