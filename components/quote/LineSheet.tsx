import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { DetailList } from '@/components/ui/DetailList';
import { Sheet } from '@/components/ui/Sheet';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { createCustomLine, removeCustomLine, setMaterialExcluded } from '@/domain/quote/quoteUpdates';
import type { LineDescription } from '@/presenters/quote';
import { CustomLineFields, MaterialLineFields } from './LineFields';
import type { UpdateQuote } from './QuoteFields';
import { useFieldValidity } from '@/hooks/useFieldValidity';

type Props = {
  id: string;
  /** Undefined for a new custom line. */
  description?: LineDescription;
  currencySymbol: string;
  updateQuote: UpdateQuote;
  /** Opens the following line in this sheet. Undefined for the last line. */
  onNext?: () => void;
  onClose: () => void;
};

/** Edits one line. Each valid change applies at once. */
export function LineSheet({
  id,
  description,
  currencySymbol,
  updateQuote,
  onNext,
  onClose,
}: Props): ReactElement {
  const { t } = useLocalizer();
  const { hasInvalidField, setFieldValidity } = useFieldValidity();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const line = description?.line;
  const isMaterial = line?.lineType === 'material';
  const fieldProps = { currencySymbol, updateQuote, setFieldValidity, onNext: onNext && continueIfValid };
  const amountDetail = {
    label: t('quoteLine.amount'),
    value: (!hasInvalidField && description?.amount) || '–',
  };

  function continueIfValid(): void {
    if (!hasInvalidField) (onNext ?? onClose)();
  }

  function removeLine(): void {
    updateQuote((quote) =>
      isMaterial ? setMaterialExcluded(quote, line.id, true) : removeCustomLine(quote, id),
    );
    onClose();
  }

  const footer = (
    <Columns>
      <Button
        label={t(isMaterial ? 'quoteLine.exclude' : 'common.remove')}
        variant="light"
        onPress={line?.lineType === 'custom' ? () => setIsConfirmingRemoval(true) : removeLine}
      />
      <Button
        label={t(onNext ? 'common.next' : 'common.done')}
        isDisabled={hasInvalidField}
        onPress={continueIfValid}
      />
    </Columns>
  );

  if (description && isMaterial) {
    return (
      <Sheet title={description.title} footer={footer} onClose={onClose}>
        {description.specification && (
          <AppText variant="help" tone="secondary">
            {description.specification}
          </AppText>
        )}
        <MaterialLineFields key={id} line={line} {...fieldProps} />
        <DetailList
          details={[{ label: t('fields.quantity.label'), value: description.quantity }, amountDetail]}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('quoteLine.custom')} footer={footer} onClose={onClose}>
      <CustomLineFields
        key={id}
        line={line?.lineType === 'custom' ? line : createCustomLine(id)}
        {...fieldProps}
      />
      <DetailList details={[amountDetail]} />
      {isConfirmingRemoval && description && (
        <ConfirmDialog
          title={t('quoteLine.remove.title', { item: description.title })}
          message={t('quoteLine.remove.message')}
          confirm={{ label: t('common.remove'), onPress: removeLine }}
          cancel={{ label: t('common.cancel'), onPress: () => setIsConfirmingRemoval(false) }}
        />
      )}
    </Sheet>
  );
}
