import { I18n } from 'i18n-js';
import type { Language } from '@/types/settings';
import { en } from './en';
import { es } from './es';
import { pt } from './pt';

type PluralForms = { one: string; other: string };

/** The dotted path of every message in `Messages`. */
type MessagePath<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends string | PluralForms
    ? Key
    : `${Key}.${MessagePath<Messages[Key]>}`;
}[keyof Messages & string];

/** A message with plural forms takes a numeric `count` among its `values`. */
export type Translate = (key: MessagePath<typeof en>, values?: Record<string, string | number>) => string;

export const i18n = new I18n({ en, es, pt });

export function createTranslate(language: Language): Translate {
  return (key, values) => i18n.t(key, { ...values, locale: language });
}
