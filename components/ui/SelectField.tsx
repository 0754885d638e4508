import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';
import { FieldBox } from './FieldBox';
import { FieldButton } from './FieldButton';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { PickerSheet, type Option } from './PickerSheet';

/** The value of the placeholder item. Without that item, a picker shows its first option while the state stays empty. */
const NO_VALUE = '';

/** By default the Android dialog truncates each option to one line. */
const DIALOG_PROPS = Platform.select({ android: { numberOfLines: 3 } });

type Props<Value extends string> = FieldProps & {
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  placeholder?: string;
  /** Draws the choice as a card's title, without a label or box. */
  isInline?: boolean;
};

/** Opens the native dialog on Android, and the wheel in a sheet on iOS. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  placeholder = '',
  isInline,
  ...fieldProps
}: Props<Value>): ReactElement {
  const { label, error } = fieldProps;
  const pickerRef = useRef<Picker<string>>(null);
  const [isOpen, setIsOpen] = useState(false);
  const usesWheel = Platform.OS === 'ios';
  const items: Option[] = value === null ? [{ value: NO_VALUE, label: placeholder }, ...options] : options;

  function selectItem(itemValue: string): void {
    const selectedOption = options.find((option) => option.value === itemValue);
    if (selectedOption && selectedOption.value !== value) onChange(selectedOption.value);
  }

  const control = (
    <View style={styles.control}>
      <FieldButton
        label={label}
        valueText={options.find((option) => option.value === value)?.label}
        placeholder={placeholder}
        icon={ChevronDown}
        isInline={isInline}
        onPress={() => (usesWheel ? setIsOpen(true) : pickerRef.current?.focus())}
      />
      {usesWheel && isOpen && (
        <PickerSheet
          title={label}
          options={items}
          initialValue={value ?? NO_VALUE}
          onConfirm={selectItem}
          onClose={() => setIsOpen(false)}
        />
      )}
      {!usesWheel && (
        // The invisible native picker covers the button and takes the touch. Screen readers press the button.
        <Picker
          ref={pickerRef}
          mode="dialog"
          {...DIALOG_PROPS}
          prompt={label}
          accessibilityLabel={label}
          selectedValue={value ?? NO_VALUE}
          onValueChange={selectItem}
          onFocus={() => setIsOpen(true)}
          onBlur={() => setIsOpen(false)}
          style={styles.invisiblePicker}
        >
          {items.map((item) => (
            <Picker.Item key={item.value} {...item} color={colors.text} style={styles.dialogItem} />
          ))}
        </Picker>
      )}
    </View>
  );
  if (isInline) return control;

  return (
    <FieldFrame {...fieldProps}>
      <FieldBox isFocused={isOpen} hasError={Boolean(error)}>
        {control}
      </FieldBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: { flexGrow: 1, maxWidth: '100%' },
  dialogItem: { color: colors.text, backgroundColor: colors.surface },
  invisiblePicker: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0,
    backgroundColor: colors.surface,
  },
});
