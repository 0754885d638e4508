import { useState, type ReactElement } from 'react';
import { TextField, type TextFieldProps } from './TextField';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { cleanLines, cleanName, isTextTooLong } from '@/utils/names';

type Props = Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText' | 'error'> & {
  /** Read on mount only. */
  initialText: string;
  maxLength: number;
  /** Reports the cleaned text. Text over `maxLength` reports the last text that was within it. */
  onChange: (text: string, isValid: boolean) => void;
};

export function BoundedTextField({
  initialText,
  maxLength,
  onChange,
  ...textFieldProps
}: Props): ReactElement {
  const { t } = useLocalizer();
  const [text, setText] = useState(initialText);
  const [validText, setValidText] = useState(initialText);
  const cleanText = textFieldProps.multiline ? cleanLines : cleanName;

  function changeText(nextText: string): void {
    const isValid = !isTextTooLong(nextText, maxLength);
    const nextValidText = isValid ? cleanText(nextText) : validText;
    setText(nextText);
    setValidText(nextValidText);
    onChange(nextValidText, isValid);
  }

  return (
    <TextField
      {...textFieldProps}
      value={text}
      error={isTextTooLong(text, maxLength) ? t('validation.tooLong', { max: maxLength }) : undefined}
      onChangeText={changeText}
    />
  );
}
