import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { CorrectionButtons } from '@/components/ui/CorrectionButtons';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { describePriceError, formatPriceInput, listPriceReadings } from '@/presenters/price';
import { parsePrice } from '@/utils/parsePrice';

type Props = Pick<TextFieldProps, 'label' | 'help' | 'autoFocus' | 'onNext'> & {
  currencySymbol: string;
  /** Read on mount only. */
  initialPriceMinor: number | null;
  /** Invalid text reports the initial price, so that a prefix of the text does not stay saved. */
  onChange: (priceMinor: number | null, isValid: boolean) => void;
};

export function PriceField({
  currencySymbol,
  initialPriceMinor,
  onChange,
  ...textFieldProps
}: Props): ReactElement {
  const localizer = useLocalizer();
  const { decimalSeparator } = localizer.inputFormat;
  const [fallbackPriceMinor] = useState(initialPriceMinor);
  const [text, setText] = useState(() => formatPriceInput(initialPriceMinor, localizer));
  const result = parsePrice(text, decimalSeparator);
  const error = 'error' in result ? result.error : undefined;
  const readings = error === 'ambiguous' ? listPriceReadings(text, localizer) : [];

  function changeText(nextText: string): void {
    setText(nextText);
    const nextResult = parsePrice(nextText, decimalSeparator);
    if ('error' in nextResult) onChange(fallbackPriceMinor, false);
    else onChange(nextResult.priceMinor, true);
  }

  return (
    <View>
      <TextField
        {...textFieldProps}
        unit={currencySymbol}
        error={error && describePriceError(error, text, localizer)}
        value={text}
        onChangeText={changeText}
        keyboardType="decimal-pad"
        selectTextOnFocus
      />
      <CorrectionButtons actions={readings.map((label) => ({ label, onPress: () => changeText(label) }))} />
    </View>
  );
}
