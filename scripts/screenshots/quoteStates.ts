import type { AppPage } from '../browser/AppPage';
import type { ScreenState } from './ScreenState';
import { replacePump } from './wiringStates';

const EMPTY_QUOTE = '/projects/own-equipment/quote?scenario=samples';
const PRICED_QUOTE = '/projects/quoted/quote?scenario=samples';
const PRICED_RESULTS = '/projects/quoted?scenario=samples';

function openPumpLine(app: AppPage): Promise<void> {
  return app.page.getByRole('button', { name: /\skW,/ }).tap();
}

async function openStaleQuote(app: AppPage): Promise<void> {
  await replacePump(app);
  await app.pressControl(app.t('quote.title'));
}

export const QUOTE_STATES: Record<string, ScreenState> = {
  'quote-empty': { url: EMPTY_QUOTE, hasFullCapture: true },
  'quote-priced': { url: PRICED_QUOTE, hasFullCapture: true },
  'quote-price-sheet': {
    url: PRICED_QUOTE,
    prepare: (app) => app.pressControl(app.t('materials.safetyRope')),
  },
  'quote-price-ambiguous': {
    url: EMPTY_QUOTE,
    async prepare(app) {
      await openPumpLine(app);
      await app.typeText(app.t('quoteLine.unitPrice'), '2.900');
    },
  },
  'quote-custom-line': { url: EMPTY_QUOTE, prepare: (app) => app.pressControl(app.t('quoteLine.add')) },
  'quote-remove-line-dialog': {
    url: PRICED_QUOTE,
    async prepare(app) {
      await app.pressControl('Installation');
      await app.pressControl(app.t('common.remove'));
    },
  },
  'quote-stale': {
    url: PRICED_RESULTS,
    hasFullCapture: true,
    async prepare(app) {
      await openStaleQuote(app);
      await app.pressControl(app.t('materials.floatSwitch'));
      await app.pressControl(app.t('quoteLine.exclude'));
    },
  },
  'quote-stale-sheet': {
    url: PRICED_RESULTS,
    async prepare(app) {
      await openStaleQuote(app);
      await openPumpLine(app);
    },
  },
  'quote-save-failed': {
    url: `${PRICED_QUOTE}&fail=saveProject`,
    prepare: (app) => app.typeText(app.t('quote.clientName'), 'Glen Downs'),
  },
  'quote-delete-dialog': {
    url: PRICED_QUOTE,
    prepare: (app) => app.pressControl(app.t('quote.delete.label')),
  },
};
