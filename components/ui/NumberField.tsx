import type { ReactElement } from 'react';
import { NUMBER_FIELDS, type NumberFieldName } from '@/constants/numberFields';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { useFormField } from '@/hooks/useFormField';
import { describeNumberError } from '@/presenters/numberError';
import { TextField } from './TextField';

type Props = {
  /** Selects the label, help, unit and range, and is the key of the field's `NumberEntry` in the form. */
  field: NumberFieldName;
  /** The path of the form object that holds the entry, when that is not the form's root. */
  parentPath?: string;
  isOnCard?: boolean;
  showsHelp?: boolean;
  autoFocus?: boolean;
  onEdit?: () => void;
  onFocusChange?: (isFocused: boolean) => void;
};

/** A numeric field of the enclosing `FormProvider`. It keeps the text as typed. */
export function NumberField({ field, parentPath, onEdit, ...textFieldProps }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, formatUnit } = localizer;
  const { kind } = NUMBER_FIELDS[field];
  const name = parentPath ? `${parentPath}.${field}.text` : `${field}.text`;
  const { ref, value, error, changeValue } = useFormField({ name });

  function changeText(text: string): void {
    changeValue(text);
    onEdit?.();
  }

  return (
    <TextField
      ref={ref}
      label={t(`fields.${field}.label`)}
      help={t(`fields.${field}.help`)}
      error={error && describeNumberError(value, field, localizer)}
      unit={formatUnit(kind)}
      value={value}
      onChangeText={changeText}
      keyboardType={kind === 'count' ? 'number-pad' : 'decimal-pad'}
      {...textFieldProps}
    />
  );
}
