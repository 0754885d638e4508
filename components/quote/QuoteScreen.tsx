import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { useState, type ReactElement } from 'react';
import { AutosaveFooter } from '@/components/results/AutosaveFooter';
import { PlanLoader } from '@/components/results/PlanLoader';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { BackButton, Header } from '@/components/ui/Header';
import { InfoRow } from '@/components/ui/InfoRow';
import { Screen } from '@/components/ui/Screen';
import { CURRENCIES } from '@/constants/currencies';
import { alertColors } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { EMPTY_QUOTE } from '@/domain/quote/quoteUpdates';
import { describeQuote, type QuoteDescription, type QuoteSubject } from '@/presenters/quote';
import type { Quote } from '@/types/quote';
import { DeleteQuoteButton } from './DeleteQuoteButton';
import { ClientField, CurrencyField, MonthlyCostField, NotesField } from './QuoteFields';
import { QuoteLines } from './QuoteLines';
import { useFieldValidity } from '@/hooks/useFieldValidity';

/** A longer total is set smaller, so that it fits beside Done on a 320 dp phone. */
const MAX_LARGE_TOTAL_LENGTH = 11;

function QuoteTotal({ total }: Pick<QuoteDescription, 'total'>): ReactElement {
  if (!total) return <AppText variant="figure">–</AppText>;
  return (
    <>
      <AppText variant={total.amount.length > MAX_LARGE_TOTAL_LENGTH ? 'title' : 'figure'}>
        {total.amount}
      </AppText>
      {total.caveat !== '' && (
        <AppText variant="caption" color={alertColors.warning.text}>
          {total.caveat}
        </AppText>
      )}
    </>
  );
}

function QuoteForm({ project, plan }: Omit<QuoteSubject, 'quote'>): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const defaultSymbol = CURRENCIES[project.input.countryCode].symbol;
  // A new quote stores its symbol, so that a later change of country does not relabel its prices.
  const [initialQuote] = useState(project.quote ?? { ...EMPTY_QUOTE, currencySymbol: defaultSymbol });
  const [quote, updateQuote] = useState(initialQuote);
  // After a failed deletion, any further change restores the quote.
  const [deletedQuote, setDeletedQuote] = useState<Quote | null>(null);
  const isDeleted = quote === deletedQuote;
  const { hasInvalidField, setFieldValidity } = useFieldValidity();
  const { lines, moneyFormat, total, payback } = describeQuote({ project, plan, quote }, localizer);
  const isStored = project.quote !== null || quote !== initialQuote;
  const fieldProps = { initialQuote, updateQuote, setFieldValidity };

  const header = (
    <Header
      title={t('quote.title')}
      leading={<BackButton />}
      trailing={isStored && <DeleteQuoteButton onConfirm={() => setDeletedQuote(quote)} />}
    />
  );
  const footer = (
    <AutosaveFooter
      project={project}
      fields={{ quote: isDeleted ? null : quote }}
      shouldClose={isDeleted}
      hasInvalidInput={hasInvalidField && !isDeleted}
      totalBar={{ label: total?.label ?? t('quote.total'), total: <QuoteTotal total={total} /> }}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <ClientField {...fieldProps} />
      <QuoteLines lines={lines} moneyFormat={moneyFormat} updateQuote={updateQuote} />
      <MonthlyCostField {...fieldProps} currencySymbol={moneyFormat.symbol} />
      {payback && (
        <Card variant="rows">
          <InfoRow
            icon={PiggyBank}
            title={`${t('quote.payback.title')} ${payback.duration}`}
            description={payback.description}
          />
        </Card>
      )}
      <CurrencyField {...fieldProps} defaultSymbol={defaultSymbol} />
      <NotesField {...fieldProps} />
    </Screen>
  );
}

export function QuoteScreen(): ReactElement {
  const { t } = useLocalizer();
  return (
    <PlanLoader
      title={t('quote.title')}
      renderPlan={(project, plan) => <QuoteForm project={project} plan={plan} />}
    />
  );
}
