import type { ReactElement } from 'react';
import { Platform, View, type KeyboardTypeOptions } from 'react-native';
import { NUMBER_FIELDS, type NumberFieldName } from '@/constants/numberFields';
import type { Unit } from '@/constants/units';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { useFormField } from '@/hooks/useFormField';
import { describeNumberError, listCorrections } from '@/presenters/numberError';
import type { NumberEntry } from '@/types/numberField';
import { getEntryUnit, isEntryEmpty } from '@/utils/numberEntry';
import { listInputUnits } from '@/utils/quantities';
import { CorrectionButtons } from './CorrectionButtons';
import { TextField, type TextFieldProps } from './TextField';
import { UnitSelector } from './UnitSelector';

type Props = Partial<
  Pick<TextFieldProps, 'label' | 'help' | 'showsHelp' | 'unit' | 'trailing' | 'autoFocus' | 'onFocusChange'>
> & {
  /** Selects the label, help, unit and range, and is the key of the field's `NumberEntry` in the form. */
  field: NumberFieldName;
  /** The path of the form object that holds the entry, when that is not the form's root. */
  parentPath?: string;
  /** The metric value that applies while the field is empty. */
  placeholderValue?: number;
  /** Shows the error of an empty field, which otherwise waits for the form's validation. */
  isSubmitted?: boolean;
  /** An error that involves other fields. The field's own error takes precedence. */
  error?: string;
  onEdit?: () => void;
};

function selectKeyboardType({ isInteger, isSigned }: Unit): KeyboardTypeOptions {
  // The iOS number pads have no minus sign.
  if (isSigned) return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  return isInteger ? 'number-pad' : 'decimal-pad';
}

/** A numeric field of the enclosing `FormProvider`. It keeps the text as typed. */
export function NumberField({
  field,
  parentPath,
  placeholderValue,
  isSubmitted,
  error,
  onEdit,
  ...textFieldProps
}: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, inputFormat, formatPlaceholder, formatUnitSymbol } = localizer;
  const name = parentPath ? `${parentPath}.${field}` : field;
  const { ref, value, error: formError, changeValue } = useFormField({ name });
  const entry: NumberEntry = value;
  const units = listInputUnits(NUMBER_FIELDS[field].kind, inputFormat.unitSystem);
  const unit = getEntryUnit(entry, field, inputFormat);
  const label = textFieldProps.label ?? t(`fields.${field}.label`);
  const showsError = !isEntryEmpty(entry) || isSubmitted || formError;

  function editEntry(changes: Partial<NumberEntry>): void {
    changeValue({ ...entry, ...changes, isAutomatic: false });
    onEdit?.();
  }

  const unitControl =
    units.length > 1 ? (
      <UnitSelector
        fieldLabel={label}
        units={units}
        unit={unit}
        onChange={({ symbol }) => editEntry({ unitSymbol: symbol })}
      />
    ) : undefined;
  const corrections = listCorrections(entry, field, localizer);

  return (
    <View>
      <TextField
        ref={ref}
        help={t(`fields.${field}.help`)}
        error={(showsError && describeNumberError(entry, field, localizer)) || error}
        unit={unit ? formatUnitSymbol(unit) : undefined}
        unitControl={unitControl}
        placeholder={
          unit && placeholderValue !== undefined ? formatPlaceholder(placeholderValue, unit) : undefined
        }
        value={entry.text}
        onChangeText={(text) => editEntry({ text })}
        keyboardType={selectKeyboardType(units[0])}
        {...textFieldProps}
        label={label}
      />
      <CorrectionButtons
        actions={corrections.map(({ label, changes }) => ({ label, onPress: () => editEntry(changes) }))}
      />
    </View>
  );
}
