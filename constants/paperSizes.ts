import type { CountryCode } from '../types/region';

/** Page dimensions in points. The keys are the CSS `@page` size keywords. */
export const PAPER_SIZES = {
  A4: { widthPt: 595, heightPt: 842 },
  letter: { widthPt: 612, heightPt: 792 },
} as const;

export type PaperSize = keyof typeof PAPER_SIZES;

export const LETTER_PAPER_COUNTRIES: readonly CountryCode[] = ['US', 'MX'];

export const PAGE_MARGIN_PT = 36;
