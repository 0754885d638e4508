import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, fonts, spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { AppText } from './AppText';
import { BareTextInput, type BareTextInputProps } from './BareTextInput';
import { FieldBox } from './FieldBox';
import { FieldFrame, type FieldProps } from './FieldFrame';

type Props = FieldProps &
  Omit<BareTextInputProps, 'onFocus' | 'onBlur'> & {
    unit?: string;
    /** When false, `help` is only the screen reader's hint. */
    showsHelp?: boolean;
    onFocusChange?: (isFocused: boolean) => void;
  };

export function TextField({
  label,
  help,
  error,
  isOnCard,
  unit,
  showsHelp = true,
  onFocusChange,
  ...inputProps
}: Props): ReactElement {
  const { t } = useLocalizer();
  const [isFocused, setIsFocused] = useState(false);

  function changeFocus(nextIsFocused: boolean): void {
    setIsFocused(nextIsFocused);
    onFocusChange?.(nextIsFocused);
  }

  return (
    <FieldFrame label={label} help={showsHelp ? help : undefined} error={error} isOnCard={isOnCard}>
      <FieldBox isOnCard={isOnCard} isFocused={isFocused} hasError={Boolean(error)}>
        <BareTextInput
          accessibilityLabel={label}
          accessibilityHint={[unit, error ?? help].filter(Boolean).join('. ')}
          returnKeyType="done"
          // The iOS number pads have no return key; React Native adds a bar with this button above them.
          inputAccessoryViewButtonLabel={t('common.done')}
          onFocus={() => changeFocus(true)}
          onBlur={() => changeFocus(false)}
          {...inputProps}
        />
        <AppText aria-hidden variant="help" color={colors.cardTextSecondary} style={styles.unit}>
          {unit}
        </AppText>
      </FieldBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  unit: { fontFamily: fonts.medium, paddingLeft: spacing.tiny, paddingRight: spacing.gap },
});
