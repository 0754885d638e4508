import { memo, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { FieldRow } from '@/components/ui/FieldRow';
import { LitresCorrection } from '@/components/ui/LitresCorrection';
import { NumberField } from '@/components/ui/NumberField';
import { SelectField } from '@/components/ui/SelectField';
import { StepButtons } from '@/components/ui/StepButtons';
import { EQUIPMENT_FIELDS } from '@/constants/numberFields';
import { UNITS } from '@/constants/units';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { listPossiblePumpClasses, selectPumpClass } from '@/domain/hydraulics/pumpClass';
import { clampToRange } from '@/domain/math/ranges';
import type { Localizer } from '@/i18n/localizer';
import { describeRange } from '@/presenters/numberError';
import { roundUpVolumeM3 } from '@/presenters/plan';
import type { ProjectInput } from '@/types/project';
import type { SizingResult } from '@/types/sizingResult';
import { createNumberEntry, getValidValue } from '@/utils/numberEntry';
import { EquipmentCard } from './EquipmentCard';
import type { EquipmentValues, PowerError } from './equipmentForm';

const AUTOMATIC_CLASS = 'automatic';
/** Includes the card's padding, and leaves space for a unit selector beside the digits. */
const PUMP_COLUMN_WIDTH = 172;

function describePowerError(error: PowerError, localizer: Localizer): string {
  const message = localizer.t(`equipment.${error.code}`);
  return error.code === 'flowRequired'
    ? message
    : `${message} ${describeRange(error.rangeKw, UNITS.motorPower.metric, localizer)}`;
}

type PumpProps = Pick<SizingResult, 'flowM3h' | 'tdhM' | 'pumpKw'> & {
  input: ProjectInput;
  powerError?: PowerError;
};

export const PumpFields = memo(function PumpFields({
  input,
  powerError,
  ...result
}: PumpProps): ReactElement {
  const localizer = useLocalizer();
  const { t, formatQuantity } = localizer;
  const { field: pumpClass } = useController<EquipmentValues, 'pumpClass'>({ name: 'pumpClass' });
  const automaticClass = selectPumpClass({ ...result, sourceType: input.sourceType });
  const automaticLabel =
    automaticClass === 'outOfRange'
      ? t('equipment.automatic')
      : t('equipment.automaticClass', { name: t(`pumpClasses.${automaticClass}.caption`) });

  return (
    <EquipmentCard title={t('equipment.pump')} fields={['pumpFlowM3h', 'pumpPowerKw', 'pumpClass']}>
      <FieldRow
        helpTexts={[t('fields.pumpFlowM3h.help'), t('fields.pumpPowerKw.help')]}
        minColumnWidth={PUMP_COLUMN_WIDTH}
      >
        <NumberField
          field="pumpFlowM3h"
          label={t('equipment.flowAtHead', { head: formatQuantity(result.tdhM, 'wholeLength') })}
          placeholderValue={result.flowM3h}
        />
        <NumberField
          field="pumpPowerKw"
          placeholderValue={result.pumpKw}
          error={powerError && describePowerError(powerError, localizer)}
        />
      </FieldRow>
      <SelectField
        label={t('equipment.pumpClass')}
        options={[
          { value: AUTOMATIC_CLASS, label: automaticLabel },
          ...listPossiblePumpClasses(input).map((value) => ({
            value,
            label: t(`pumpClasses.${value}.name`),
          })),
        ]}
        value={pumpClass.value ?? AUTOMATIC_CLASS}
        onChange={(value) => pumpClass.onChange(value === AUTOMATIC_CLASS ? null : value)}
      />
    </EquipmentCard>
  );
});

export const PanelFields = memo(function PanelFields({
  panelCount,
  tiltDeg,
}: {
  panelCount?: number;
  tiltDeg?: number;
}): ReactElement {
  const { t, inputFormat } = useLocalizer();
  const { getValues, setValue } = useFormContext<EquipmentValues>();

  function stepPanelCount(step: number): void {
    const currentCount = getValidValue(getValues('panelCount'), 'panelCount', inputFormat) ?? panelCount ?? 0;
    const nextCount = clampToRange(currentCount + step, EQUIPMENT_FIELDS.panelCount.range);
    setValue('panelCount', createNumberEntry(nextCount, 'panelCount', inputFormat));
  }

  return (
    <EquipmentCard title={t('equipment.panels')} fields={['panelCount', 'tiltDeg']}>
      <NumberField
        field="panelCount"
        placeholderValue={panelCount}
        trailing={<StepButtons fieldLabel={t('fields.panelCount.label')} onStep={stepPanelCount} />}
      />
      <FieldRow helpTexts={[t('fields.panelWp.help'), t('fields.tiltDeg.help')]}>
        <NumberField field="panelWp" isSubmitted />
        <NumberField field="tiltDeg" placeholderValue={tiltDeg} />
      </FieldRow>
    </EquipmentCard>
  );
});

export const TankFields = memo(function TankFields({
  tankVolumeM3,
}: {
  tankVolumeM3?: number;
}): ReactElement {
  const localizer = useLocalizer();
  return (
    <EquipmentCard title={localizer.t('equipment.tank')} fields={['tankVolumeM3']}>
      <NumberField
        field="tankVolumeM3"
        placeholderValue={tankVolumeM3 && roundUpVolumeM3(tankVolumeM3, localizer)}
      />
      <LitresCorrection field="tankVolumeM3" name="tankVolumeM3" />
    </EquipmentCard>
  );
});
