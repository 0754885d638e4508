/** One labelled line of a card or of a report table. `color` adds a legend swatch. */
export type Detail = { label: string; value: string; color?: string };

export function joinPhrases(phrases: (string | null)[]): string {
  return phrases.filter(Boolean).join(' · ');
}
