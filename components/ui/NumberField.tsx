import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NUMBER_FIELDS, type NumberFieldName } from '@/constants/numberFields';
import { sizes, spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { useFormField } from '@/hooks/useFormField';
import { describeNumberError, listCorrections } from '@/presenters/numberError';
import type { NumberEntry } from '@/types/numberField';
import { getEntryUnit, isEntryEmpty } from '@/utils/numberEntry';
import { listInputUnits } from '@/utils/quantities';
import { Button } from './Button';
import { TextField, type TextFieldProps } from './TextField';
import { UnitSelector } from './UnitSelector';

type Props = Partial<
  Pick<
    TextFieldProps,
    'label' | 'help' | 'showsHelp' | 'unit' | 'unitControl' | 'autoFocus' | 'onFocusChange'
  >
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
  const { t, inputFormat, formatInUnit, formatUnitSymbol } = localizer;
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
    <View style={styles.field}>
      <TextField
        ref={ref}
        help={t(`fields.${field}.help`)}
        error={(showsError && describeNumberError(entry, field, localizer)) || error}
        unit={unit ? formatUnitSymbol(unit) : undefined}
        unitControl={unitControl}
        placeholder={
          unit && placeholderValue !== undefined ? formatInUnit(placeholderValue, unit) : undefined
        }
        value={entry.text}
        onChangeText={(text) => editEntry({ text })}
        keyboardType={units[0].isInteger ? 'number-pad' : 'decimal-pad'}
        {...textFieldProps}
        label={label}
      />
      {corrections.length > 0 && (
        <View style={styles.corrections}>
          {corrections.map((correction) => (
            <Button
              key={correction.label}
              label={correction.label}
              variant="light"
              onPress={() => editEntry(correction.changes)}
              style={styles.correction}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.small },
  corrections: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  correction: { flexGrow: 1, minHeight: sizes.touchTarget },
});
