import { CUSTOM_LINE_FIELDS } from '../../constants/numberFields';
import type { CustomLine, MaterialId, Quote } from '../../types/quote';
import type { MaterialLine } from './quoteLines';

export const EMPTY_QUOTE: Quote = {
  clientName: '',
  notes: '',
  currencySymbol: null,
  monthlyCostMinor: null,
  prices: {},
  excludedIds: [],
  customLines: [],
};

/** Prices the material as it is specified now. A null `unitPriceMinor` removes the price. */
export function setMaterialPrice(
  quote: Quote,
  { material, unitSystem }: Pick<MaterialLine, 'material' | 'unitSystem'>,
  unitPriceMinor: number | null,
): Quote {
  const { id, fingerprint } = material;
  const price = unitPriceMinor === null ? undefined : { unitPriceMinor, unitSystem, fingerprint };
  return { ...quote, prices: { ...quote.prices, [id]: price } };
}

/** Resets the price to the one in an earlier `MaterialLine`, stale or not. */
export function restoreMaterialPrice(quote: Quote, { id, price }: MaterialLine): Quote {
  return { ...quote, prices: { ...quote.prices, [id]: price } };
}

/** An excluded material keeps its price. */
export function setMaterialExcluded(quote: Quote, id: MaterialId, isExcluded: boolean): Quote {
  const otherIds = quote.excludedIds.filter((excludedId) => excludedId !== id);
  return { ...quote, excludedIds: isExcluded ? [...otherIds, id] : otherIds };
}

export function createCustomLine(id: string): CustomLine {
  return { id, description: '', quantity: CUSTOM_LINE_FIELDS.quantity.defaultValue, unitPriceMinor: null };
}

export function upsertCustomLine(quote: Quote, id: string, changes: Partial<CustomLine>): Quote {
  const isNew = quote.customLines.every((line) => line.id !== id);
  const lines = isNew ? [...quote.customLines, createCustomLine(id)] : quote.customLines;
  return { ...quote, customLines: lines.map((line) => (line.id === id ? { ...line, ...changes } : line)) };
}

export function removeCustomLine(quote: Quote, id: string): Quote {
  return { ...quote, customLines: quote.customLines.filter((line) => line.id !== id) };
}

export function removeEmptyCustomLines(quote: Quote): Quote {
  const customLines = quote.customLines.filter(
    (line) => line.description !== '' || line.unitPriceMinor !== null,
  );
  return customLines.length === quote.customLines.length ? quote : { ...quote, customLines };
}
