import { memo, type ReactElement } from 'react';
import { MAX_CURRENCY_SYMBOL_LENGTH, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '@/constants/limits';
import { useLocalizer } from '@/contexts/LocalizerContext';
import type { Quote } from '@/types/quote';
import { BoundedTextField } from '@/components/ui/BoundedTextField';
import { PriceField } from './PriceField';

export type UpdateQuote = (update: (quote: Quote) => Quote) => void;

export type QuoteFieldProps = {
  updateQuote: UpdateQuote;
  setFieldValidity: (name: string, isValid: boolean) => void;
};

type Props = QuoteFieldProps & { initialQuote: Quote };

function createChangeHandler<Name extends keyof Quote>(
  name: Name,
  { updateQuote, setFieldValidity }: QuoteFieldProps,
) {
  return (value: Quote[Name], isValid: boolean): void => {
    setFieldValidity(name, isValid);
    updateQuote((quote) => ({ ...quote, [name]: value }));
  };
}

export const ClientField = memo(function ClientField(props: Props): ReactElement {
  const { t } = useLocalizer();
  return (
    <BoundedTextField
      label={t('quote.clientName')}
      initialText={props.initialQuote.clientName}
      maxLength={MAX_NAME_LENGTH}
      onChange={createChangeHandler('clientName', props)}
      autoCapitalize="words"
      autoCorrect={false}
    />
  );
});

export const MonthlyCostField = memo(function MonthlyCostField(
  props: Props & { currencySymbol: string },
): ReactElement {
  const { t } = useLocalizer();
  return (
    <PriceField
      label={t('quote.monthlyCost')}
      help={t('quote.monthlyCostHelp')}
      currencySymbol={props.currencySymbol}
      initialPriceMinor={props.initialQuote.monthlyCostMinor}
      onChange={createChangeHandler('monthlyCostMinor', props)}
    />
  );
});

export const CurrencyField = memo(function CurrencyField(
  props: Props & { defaultSymbol: string },
): ReactElement {
  const { t } = useLocalizer();
  const changeSymbol = createChangeHandler('currencySymbol', props);
  return (
    <BoundedTextField
      label={t('quote.currencySymbol')}
      placeholder={props.defaultSymbol}
      initialText={props.initialQuote.currencySymbol ?? ''}
      maxLength={MAX_CURRENCY_SYMBOL_LENGTH}
      onChange={(text, isValid) => changeSymbol(text || null, isValid)}
      autoCorrect={false}
    />
  );
});

export const NotesField = memo(function NotesField(props: Props): ReactElement {
  const { t } = useLocalizer();
  return (
    <BoundedTextField
      label={t('quote.notes')}
      help={t('quote.notesHelp')}
      initialText={props.initialQuote.notes}
      maxLength={MAX_NOTES_LENGTH}
      onChange={createChangeHandler('notes', props)}
      multiline
      returnKeyType="default"
      submitBehavior="newline"
    />
  );
});
