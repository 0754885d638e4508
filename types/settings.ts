export const LANGUAGES = ['en', 'es', 'pt'] as const;
export type Language = (typeof LANGUAGES)[number];

export const UNIT_SYSTEMS = ['metric', 'us'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const DECIMAL_SEPARATORS = ['.', ','] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

/** Determines how the text of a numeric field maps to a metric value. */
export type InputFormat = { unitSystem: UnitSystem; decimalSeparator: DecimalSeparator };

/** Printed on the report as "Prepared by". An empty string means not set. */
export type ReportAuthor = { businessName: string; phone: string };

export type AppSettings = { language: Language; unitSystem: UnitSystem; reportAuthor: ReportAuthor };
