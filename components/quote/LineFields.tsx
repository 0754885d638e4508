import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Columns, SHORT_FIELD_WIDTH } from '@/components/ui/Columns';
import { NumberField } from '@/components/ui/NumberField';
import { StatusBox } from '@/components/ui/StatusLine';
import { MAX_LINE_DESCRIPTION_LENGTH } from '@/constants/limits';
import { CUSTOM_LINE_FIELDS } from '@/constants/numberFields';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { isValidQuantity, type MaterialLine } from '@/domain/quote/quoteLines';
import { restoreMaterialPrice, setMaterialPrice, upsertCustomLine } from '@/domain/quote/quoteUpdates';
import type { CustomLine } from '@/types/quote';
import { createNumberEntries, getValidValue } from '@/utils/numberEntry';
import { BoundedTextField } from '@/components/ui/BoundedTextField';
import { PriceField } from './PriceField';
import type { QuoteFieldProps } from './QuoteFields';

type Props<Line> = QuoteFieldProps & { line: Line; currencySymbol: string; onNext?: () => void };

export function MaterialLineFields({
  line,
  currencySymbol,
  updateQuote,
  setFieldValidity,
  onNext,
}: Props<MaterialLine>): ReactElement {
  const { t } = useLocalizer();
  // Clearing the price would change the line's unit while it is being retyped.
  const [initialLine] = useState(line);

  function changePrice(priceMinor: number | null, isValid: boolean): void {
    setFieldValidity('unitPrice', isValid);
    updateQuote((quote) =>
      isValid ? setMaterialPrice(quote, initialLine, priceMinor) : restoreMaterialPrice(quote, initialLine),
    );
  }

  return (
    <>
      <PriceField
        label={t(
          line.material.isLength
            ? `quoteLine.pricePerLength.${initialLine.unitSystem}`
            : 'quoteLine.unitPrice',
        )}
        currencySymbol={currencySymbol}
        initialPriceMinor={line.unitPriceMinor}
        onChange={changePrice}
        onNext={onNext}
        autoFocus
      />
      {line.isPriceStale && (
        <>
          <StatusBox
            tone="warning"
            label={t('quoteLine.stale.title')}
            explanation={t('quoteLine.stale.message')}
          />
          <Button
            label={t('quoteLine.stale.confirm')}
            variant="light"
            onPress={() => updateQuote((quote) => setMaterialPrice(quote, line, line.unitPriceMinor))}
          />
        </>
      )}
    </>
  );
}

export function CustomLineFields({
  line,
  currencySymbol,
  updateQuote,
  setFieldValidity,
  onNext,
}: Props<CustomLine>): ReactElement {
  const { t, inputFormat } = useLocalizer();
  const [initialLine] = useState(line);
  const [hasExtraDecimals, setHasExtraDecimals] = useState(false);
  const form = useForm({
    defaultValues: createNumberEntries(CUSTOM_LINE_FIELDS, { values: line }, inputFormat),
  });

  function changeField<Name extends keyof CustomLine>(
    name: Name,
    value: CustomLine[Name],
    isValid: boolean,
  ): void {
    setFieldValidity(name, isValid);
    updateQuote((quote) => upsertCustomLine(quote, line.id, { [name]: value }));
  }

  function changeQuantity(): void {
    const quantity = getValidValue(form.getValues('quantity'), 'quantity', inputFormat);
    const isValid = quantity !== null && isValidQuantity(quantity);
    setHasExtraDecimals(quantity !== null && !isValid);
    changeField('quantity', isValid ? quantity : initialLine.quantity, isValid);
  }

  return (
    <FormProvider {...form}>
      <BoundedTextField
        label={t('quoteLine.description')}
        placeholder={t('quoteLine.descriptionPlaceholder')}
        initialText={line.description}
        maxLength={MAX_LINE_DESCRIPTION_LENGTH}
        onChange={(text, isValid) => changeField('description', text, isValid)}
        autoFocus={initialLine.description === ''}
      />
      <Columns minColumnWidth={SHORT_FIELD_WIDTH}>
        <NumberField
          field="quantity"
          showsHelp={false}
          isSubmitted
          error={hasExtraDecimals ? t('priceErrors.tooManyDecimals') : undefined}
          onEdit={changeQuantity}
        />
        <PriceField
          label={t('quoteLine.unitPrice')}
          currencySymbol={currencySymbol}
          initialPriceMinor={line.unitPriceMinor}
          onChange={(priceMinor, isValid) => changeField('unitPriceMinor', priceMinor, isValid)}
          onNext={onNext}
          autoFocus={initialLine.description !== ''}
        />
      </Columns>
    </FormProvider>
  );
}
