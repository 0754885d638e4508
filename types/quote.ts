import type { UnitSystem } from './settings';

// prettier-ignore
export const MATERIAL_IDS = [
  'panel', 'mounting', 'pump', 'riserPipe', 'pipe', 'cable', 'stringFuse', 'safetyRope', 'dryRunProbe', 'checkValve',
  'tank', 'floatSwitch',
] as const;
export type MaterialId = (typeof MATERIAL_IDS)[number];

/** An amount whose name ends in `Minor` is an integer number of hundredths of the currency unit. */
export type MaterialPrice = {
  unitPriceMinor: number;
  /** Whether the price of a length is per metre or per foot. */
  unitSystem: UnitSystem;
  /** The `fingerprint` of the material for which the price was entered or last confirmed. */
  fingerprint: string;
};

export type CustomLine = { id: string; description: string; quantity: number; unitPriceMinor: number | null };

/** Holds no quantity of a material. Those are derived from the project. */
export type Quote = {
  clientName: string;
  notes: string;
  /** Null for the symbol of the project's country. */
  currencySymbol: string | null;
  /** The client's current cost of pumping. */
  monthlyCostMinor: number | null;
  prices: Partial<Record<MaterialId, MaterialPrice>>;
  excludedIds: MaterialId[];
  customLines: CustomLine[];
};
