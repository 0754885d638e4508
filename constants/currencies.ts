import type { CountryCode } from '../types/region';

export const MINOR_UNITS_PER_UNIT = 100;

/** `code` is from ISO 4217. `omitsCents` marks a currency whose prices are written as whole numbers. */
type Currency = { code: string; symbol: string; omitsCents?: boolean };

export const CURRENCIES: Record<CountryCode, Currency> = {
  AR: { code: 'ARS', symbol: '$' },
  AU: { code: 'AUD', symbol: '$' },
  BO: { code: 'BOB', symbol: 'Bs' },
  BR: { code: 'BRL', symbol: 'R$' },
  CL: { code: 'CLP', symbol: '$', omitsCents: true },
  CO: { code: 'COP', symbol: '$', omitsCents: true },
  CR: { code: 'CRC', symbol: '₡' },
  CU: { code: 'CUP', symbol: '$' },
  DO: { code: 'DOP', symbol: 'RD$' },
  EC: { code: 'USD', symbol: '$' },
  GT: { code: 'GTQ', symbol: 'Q' },
  HN: { code: 'HNL', symbol: 'L' },
  MX: { code: 'MXN', symbol: '$' },
  NI: { code: 'NIO', symbol: 'C$' },
  PA: { code: 'PAB', symbol: 'B/.' },
  PE: { code: 'PEN', symbol: 'S/' },
  PY: { code: 'PYG', symbol: 'Gs.', omitsCents: true },
  SV: { code: 'USD', symbol: '$' },
  US: { code: 'USD', symbol: '$' },
  UY: { code: 'UYU', symbol: '$' },
  VE: { code: 'VES', symbol: 'Bs.' },
};
