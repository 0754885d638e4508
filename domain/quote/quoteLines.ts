import { UNITS } from '../../constants/units';
import type { CustomLine, MaterialPrice, Quote } from '../../types/quote';
import type { UnitSystem } from '../../types/settings';
import { roundUpToMultiple } from '../math/rounding';
import type { Material } from './materials';

/** A quantity has at most two decimals. */
const QUANTITY_SCALE = 100;

/** Amounts are `bigint`, because a product of the largest price and quantity exceeds `Number.MAX_SAFE_INTEGER`. */
type LineFigures = { quantity: number; unitPriceMinor: number | null; amountMinor: bigint | null };

export type MaterialLine = LineFigures & {
  lineType: 'material';
  id: Material['id'];
  material: Material;
  price: MaterialPrice | undefined;
  /** The unit of a length. A priced line keeps the one in which it was priced, so that its amount does not change. */
  unitSystem: UnitSystem;
  isPriceStale: boolean;
  isExcluded: boolean;
};

export type QuoteLine = MaterialLine | (LineFigures & CustomLine & { lineType: 'custom' });

export type QuoteTotal = {
  totalMinor: bigint;
  pricedCount: number;
  unpricedCount: number;
  stalePriceCount: number;
  /** Null until every line has a current price and `monthlyCostMinor` is above 0. */
  paybackMonths: number | null;
};

export function isValidQuantity(quantity: number): boolean {
  return Math.round(quantity * QUANTITY_SCALE) / QUANTITY_SCALE === quantity;
}

/** Rounded half up to a minor unit. */
function computeAmountMinor(quantity: number, unitPriceMinor: number | null): bigint | null {
  if (unitPriceMinor === null) return null;
  const scaledAmount = BigInt(Math.round(quantity * QUANTITY_SCALE)) * BigInt(unitPriceMinor);
  return (scaledAmount + BigInt(QUANTITY_SCALE / 2)) / BigInt(QUANTITY_SCALE);
}

function buildMaterialLine(material: Material, quote: Quote, defaultUnitSystem: UnitSystem): MaterialLine {
  const price = quote.prices[material.id];
  const unitSystem = price?.unitSystem ?? defaultUnitSystem;
  const unitPriceMinor = price?.unitPriceMinor ?? null;
  const quantity = roundUpToMultiple(
    material.quantity * (material.isLength ? UNITS.length[unitSystem].factor : 1),
    1,
  );
  return {
    lineType: 'material',
    id: material.id,
    material,
    price,
    unitSystem,
    quantity,
    unitPriceMinor,
    amountMinor: computeAmountMinor(quantity, unitPriceMinor),
    isPriceStale: price !== undefined && price.fingerprint !== material.fingerprint,
    isExcluded: quote.excludedIds.includes(material.id),
  };
}

function buildCustomLine(line: CustomLine): QuoteLine {
  return { ...line, lineType: 'custom', amountMinor: computeAmountMinor(line.quantity, line.unitPriceMinor) };
}

/** The materials, then the custom lines. Lengths are rounded up to whole metres or feet. */
export function listQuoteLines(materials: Material[], quote: Quote, unitSystem: UnitSystem): QuoteLine[] {
  return [
    ...materials.map((material) => buildMaterialLine(material, quote, unitSystem)),
    ...quote.customLines.map(buildCustomLine),
  ];
}

export function isLineIncluded(line: QuoteLine): boolean {
  return line.lineType === 'custom' || !line.isExcluded;
}

export function hasStalePrice(line: QuoteLine): boolean {
  return line.lineType === 'material' && line.isPriceStale;
}

export function computeQuoteTotal(lines: QuoteLine[], { monthlyCostMinor }: Quote): QuoteTotal {
  const includedLines = lines.filter(isLineIncluded);
  const amountsMinor = includedLines.flatMap((line) => line.amountMinor ?? []);
  const totalMinor = amountsMinor.reduce((sum, amountMinor) => sum + amountMinor, 0n);
  const unpricedCount = includedLines.length - amountsMinor.length;
  const stalePriceCount = includedLines.filter(hasStalePrice).length;
  const hasPayback = unpricedCount === 0 && stalePriceCount === 0 && totalMinor > 0n && monthlyCostMinor;
  return {
    totalMinor,
    pricedCount: amountsMinor.length,
    unpricedCount,
    stalePriceCount,
    paybackMonths: hasPayback ? Number(totalMinor) / monthlyCostMinor : null,
  };
}
