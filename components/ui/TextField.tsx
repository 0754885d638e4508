import { useImperativeHandle, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { colors, fonts, spacing } from '@/constants/theme';
import { useNextInputRef } from '@/contexts/FocusOrderContext';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { AppText } from './AppText';
import { BareTextInput, type BareTextInputProps } from './BareTextInput';
import { FieldBox } from './FieldBox';
import { FieldFrame, type FieldProps } from './FieldFrame';

export type TextFieldProps = FieldProps &
  Omit<BareTextInputProps, 'ref' | 'onFocus' | 'onBlur'> & {
    ref?: Ref<{ focus: () => void }>;
    unit?: string;
    /** Shown instead of `unit`, which the screen reader still speaks. */
    unitControl?: ReactNode;
    /** Shown after the unit. */
    trailing?: ReactNode;
    /** Called by the keyboard's Next when no input follows this one. */
    onNext?: () => void;
    onFocusChange?: (isFocused: boolean) => void;
  };

export function TextField({
  ref,
  label,
  help,
  showsHelp,
  error,
  unit,
  unitControl,
  trailing,
  onNext,
  onFocusChange,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useLocalizer();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const nextInputRef = useNextInputRef(inputRef);
  const hasNext = nextInputRef !== undefined || onNext !== undefined;
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }));

  function changeFocus(nextIsFocused: boolean): void {
    setIsFocused(nextIsFocused);
    onFocusChange?.(nextIsFocused);
  }

  return (
    <FieldFrame label={label} help={help} showsHelp={showsHelp} error={error}>
      <FieldBox isFocused={isFocused} hasError={Boolean(error)}>
        <BareTextInput
          ref={inputRef}
          accessibilityLabel={label}
          accessibilityHint={[unit, error ?? help].filter(Boolean).join('. ')}
          returnKeyType={hasNext ? 'next' : 'done'}
          // The iOS number pads have no return key; React Native adds a bar with this button, and never updates its label.
          inputAccessoryViewButtonLabel={t('common.next')}
          submitBehavior={hasNext ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={() => (nextInputRef ? nextInputRef.current?.focus() : onNext?.())}
          onFocus={() => changeFocus(true)}
          onBlur={() => changeFocus(false)}
          {...inputProps}
        />
        {unitControl ?? (
          <AppText aria-hidden variant="help" color={colors.cardTextSecondary} style={styles.unit}>
            {unit}
          </AppText>
        )}
        {trailing}
      </FieldBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  unit: { fontFamily: fonts.medium, paddingLeft: spacing.tiny, paddingRight: spacing.gap },
});
