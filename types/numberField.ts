import type { QuantityKind, UnitSymbol } from '../constants/units';

export type Range = { min: number; max: number; isMinExclusive?: boolean };

export type NumberFieldSpec = {
  kind: QuantityKind;
  /** In the metric unit that the value is stored in, as is `defaultValue`. */
  range: Range;
  defaultValue?: number;
  /** Empty text is valid, and is stored as null. */
  isOptional?: boolean;
  /** An empty metric field starts with no unit selected. */
  requiresUnitSelection?: boolean;
};

/** The stored values of a table of `NumberFieldSpec`. */
export type NumberValues<Fields> = {
  [Name in keyof Fields]: Fields[Name] extends { isOptional: true } ? number | null : number;
};

/** The form state of one numeric field. */
export type NumberEntry = {
  text: string;
  /** The unit of `text`, for a field that offers several. Null until one is selected. */
  unitSymbol: UnitSymbol | null;
  /** The metric value that prefilled `text`. While `text` is unchanged, it is used instead of the rounded text. */
  originalValue: number | null;
  /** True for a default or derived value, which the app may replace. An edit by the user clears it. */
  isAutomatic: boolean;
};

export type NumberEntries<Fields> = Record<keyof Fields, NumberEntry>;
