import { randomUUID } from 'expo-crypto';
import Plus from 'lucide-react-native/icons/plus';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { TextButton } from '@/components/ui/TextButton';
import { MAX_CUSTOM_LINE_COUNT } from '@/constants/limits';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { isLineIncluded } from '@/domain/quote/quoteLines';
import { removeEmptyCustomLines, setMaterialExcluded } from '@/domain/quote/quoteUpdates';
import type { QuoteDescription } from '@/presenters/quote';
import { LineSheet } from './LineSheet';
import type { UpdateQuote } from './QuoteFields';
import { QuoteLineRow } from './QuoteLineRow';

type Props = Pick<QuoteDescription, 'lines' | 'moneyFormat'> & { updateQuote: UpdateQuote };

export function QuoteLines({ lines, moneyFormat, updateQuote }: Props): ReactElement {
  const { t } = useLocalizer();
  // An id that no line has belongs to a new custom line, which its first change adds.
  const [openId, setOpenId] = useState<string | null>(null);
  const includedLines = lines.filter(({ line }) => isLineIncluded(line));
  const isFull = lines.filter(({ line }) => line.lineType === 'custom').length >= MAX_CUSTOM_LINE_COUNT;
  const openIndex = includedLines.findIndex(({ line }) => line.id === openId);
  const nextId = openIndex === -1 ? undefined : includedLines.at(openIndex + 1)?.line.id;

  function closeSheet(): void {
    setOpenId(null);
    updateQuote(removeEmptyCustomLines);
  }

  return (
    <>
      <AppText variant="help" tone="secondary">
        {t('quoteLine.help')}
      </AppText>
      <RowsCard>
        {includedLines.map(({ line, ...texts }) => (
          <QuoteLineRow key={line.id} id={line.id} {...texts} onOpen={setOpenId} />
        ))}
      </RowsCard>
      <Button
        label={isFull ? t('quoteLine.full', { max: MAX_CUSTOM_LINE_COUNT }) : t('quoteLine.add')}
        variant="accented"
        icon={isFull ? undefined : Plus}
        isDisabled={isFull}
        onPress={() => setOpenId(randomUUID())}
      />
      {includedLines.length < lines.length && <SectionTitle title={t('quoteLine.excluded')} />}
      {lines.map(
        ({ line, title }) =>
          line.lineType === 'material' &&
          line.isExcluded && (
            <TextButton
              key={line.id}
              label={title}
              accessibilityLabel={t('quoteLine.include', { item: title })}
              icon={Undo}
              onPress={() => updateQuote((quote) => setMaterialExcluded(quote, line.id, false))}
            />
          ),
      )}
      {openId !== null && (
        <LineSheet
          id={openId}
          description={includedLines[openIndex]}
          currencySymbol={moneyFormat.symbol}
          updateQuote={updateQuote}
          onNext={nextId === undefined ? undefined : () => setOpenId(nextId)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
