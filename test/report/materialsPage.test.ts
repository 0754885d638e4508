import { EMPTY_QUOTE } from '@/domain/quote/quoteUpdates';
import {
  buildDirectDemand,
  buildEquipment,
  buildProject,
  buildQuote,
  buildWiring,
} from '@/test/fixtures/builders';
import { ALL_LOCALE_SETTINGS, buildLocalizer } from '@/test/i18n/buildLocalizer';
import type { Project } from '@/types/project';
import type { Quote } from '@/types/quote';
import { extractText, renderReport } from './fixtures';

const MARKUP_TEXT = '<i>A & "B" $& %{name}</i>';
const PROJECT = buildProject();
const QUOTE = buildQuote(PROJECT, { panel: 180, pump: 2900 });
const WIRING = buildWiring(PROJECT);

function renderText(overrides: Partial<Project>, localizer = buildLocalizer()): string {
  return extractText(renderReport({ project: { ...PROJECT, ...overrides } }, localizer));
}

describe('the materials page', () => {
  it('is absent without wiring or a quote', () => {
    expect(renderText({})).not.toContain('Materials');
  });

  it('is absent outside the preliminary range', () => {
    const project = buildProject({ demands: [buildDirectDemand(40)], staticHeadM: 250 });

    expect(renderText({ ...project, quote: QUOTE, wiring: WIRING })).not.toContain('Materials');
  });

  it('is between the summary and the calculation', () => {
    expect(renderText({ quote: QUOTE })).toMatch(
      /Made with Noria\. Materials and quote .* Calculation details/,
    );
  });

  it('has no price columns while no line has a price', () => {
    expect(renderText({ wiring: WIRING })).toContain('Item Quantity Solar panel, 400 W 2 Mounting');
  });

  it.each(ALL_LOCALE_SETTINGS)('has no missing value or translation for %j', (settings) => {
    const text = renderText({ quote: QUOTE, wiring: WIRING }, buildLocalizer(settings));

    expect(text).not.toMatch(/NaN|undefined|null|\[missing|%\{/);
  });
});

describe('the quote', () => {
  it('prints the quantity, unit price and amount of a line', () => {
    expect(renderText({ quote: QUOTE })).toContain('Solar panel, 400 W 2 R$ 180.00 R$ 360.00');
  });

  it('counts the unpriced lines under a partial total', () => {
    expect(renderText({ quote: QUOTE })).toContain('Total so far R$ 3,260.00 8 lines have no price');
  });

  it('omits an excluded line', () => {
    expect(renderText({ quote: { ...QUOTE, excludedIds: ['floatSwitch'] } })).not.toContain('Float switch');
  });

  it('marks a stale price', () => {
    expect(renderText({ ...buildProject({ staticHeadM: 40 }), quote: QUOTE })).toContain(
      'Check this price 1 R$ 2,900.00',
    );
  });

  it.each<[string, Partial<Quote>]>([
    ['clientName', { clientName: MARKUP_TEXT }],
    ['notes', { notes: MARKUP_TEXT }],
    ['currencySymbol', { currencySymbol: MARKUP_TEXT }],
    [
      'a line description',
      { customLines: [{ id: '1', description: MARKUP_TEXT, quantity: 1, unitPriceMinor: null }] },
    ],
  ])('prints markup in %s as typed', (_, overrides) => {
    expect(renderText({ quote: { ...QUOTE, ...overrides } })).toContain(MARKUP_TEXT);
  });
});

describe('the wiring', () => {
  it('names the cable size in the materials', () => {
    expect(renderText({ wiring: WIRING, quote: EMPTY_QUOTE })).toContain('Submersible cable, 4 mm² 50 m');
  });

  it('prints the layout with its cold voltage', () => {
    // 2 × 45.9 V × 1.12 at −5 °C
    expect(renderText({ wiring: WIRING })).toContain('1 string of 2 panels. Up to 103 V on a cold morning');
  });

  it('prints the reason instead of a layout when there is none', () => {
    const project = buildProject({ equipment: buildEquipment({ panelCount: 5 }) });

    expect(renderText({ ...project, wiring: WIRING })).toContain(
      'Panel strings No safe way to connect 5 panels',
    );
  });

  it('is marked when it is stale', () => {
    expect(renderText({ ...buildProject({ panelWp: 550 }), wiring: WIRING })).toContain(
      'Check the wiring figures',
    );
  });

  it('defers to local rules and the manual', () => {
    expect(renderText({ wiring: WIRING })).toContain(
      'Local electrical rules and the maker’s manual come first.',
    );
  });
});
