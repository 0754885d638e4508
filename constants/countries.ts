import type { CountryCode, LocalizedName } from '../types/region';

export const COUNTRY_NAMES: Record<CountryCode, LocalizedName> = {
  MX: { en: 'Mexico', es: 'México', pt: 'México' },
  GT: { en: 'Guatemala', es: 'Guatemala', pt: 'Guatemala' },
  HN: { en: 'Honduras', es: 'Honduras', pt: 'Honduras' },
  SV: { en: 'El Salvador', es: 'El Salvador', pt: 'El Salvador' },
  NI: { en: 'Nicaragua', es: 'Nicaragua', pt: 'Nicarágua' },
  CR: { en: 'Costa Rica', es: 'Costa Rica', pt: 'Costa Rica' },
  PA: { en: 'Panama', es: 'Panamá', pt: 'Panamá' },
  CU: { en: 'Cuba', es: 'Cuba', pt: 'Cuba' },
  DO: { en: 'Dominican Republic', es: 'República Dominicana', pt: 'República Dominicana' },
  CO: { en: 'Colombia', es: 'Colombia', pt: 'Colômbia' },
  VE: { en: 'Venezuela', es: 'Venezuela', pt: 'Venezuela' },
  EC: { en: 'Ecuador', es: 'Ecuador', pt: 'Equador' },
  PE: { en: 'Peru', es: 'Perú', pt: 'Peru' },
  BO: { en: 'Bolivia', es: 'Bolivia', pt: 'Bolívia' },
  CL: { en: 'Chile', es: 'Chile', pt: 'Chile' },
  AR: { en: 'Argentina', es: 'Argentina', pt: 'Argentina' },
  PY: { en: 'Paraguay', es: 'Paraguay', pt: 'Paraguai' },
  UY: { en: 'Uruguay', es: 'Uruguay', pt: 'Uruguai' },
  BR: { en: 'Brazil', es: 'Brasil', pt: 'Brasil' },
  AU: { en: 'Australia', es: 'Australia', pt: 'Austrália' },
  US: { en: 'United States', es: 'Estados Unidos', pt: 'Estados Unidos' },
};

/** Other forms of a country's name with which an address ends. */
export const COUNTRY_ALIASES: Partial<Record<CountryCode, string[]>> = {
  AU: ['AU', 'AUS'],
  BR: ['BR'],
  DO: ['RD', 'Rep. Dom.', 'Rep. Dominicana'],
  MX: ['MX'],
  US: ['US', 'USA', 'United States of America', 'EE. UU.', 'EUA', 'Estados Unidos de América'],
};
