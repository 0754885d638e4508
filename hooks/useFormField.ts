import {
  useController,
  type FieldError,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type RefCallBack,
  type UseControllerProps,
} from 'react-hook-form';

type FormField<Value> = {
  ref: RefCallBack;
  value: Value;
  error: FieldError | undefined;
  changeValue: (value: Value) => void;
};

/**
 * A field that counts as touched from its first change, so that a form in `onTouched` mode validates it as it is typed.
 * The `onChange` mode would also validate a field array's untouched rows whenever a row is added or removed.
 */
export function useFormField<Values extends FieldValues, Name extends FieldPath<Values>, Output>(
  options: UseControllerProps<Values, Name, Output>,
): FormField<FieldPathValue<Values, Name>> {
  const { field, fieldState } = useController(options);
  const { error, isTouched } = fieldState;

  function changeValue(value: FieldPathValue<Values, Name>): void {
    field.onChange(value);
    if (!isTouched) field.onBlur();
  }

  return { ref: field.ref, value: field.value, error, changeValue };
}
