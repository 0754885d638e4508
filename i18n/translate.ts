import { I18n } from 'i18n-js';
import type { Language } from '@/types/settings';
import { en, es, pt } from './messages';

type PluralForms = { one: string; other: string };

/** The dotted path of every message in `Messages`. */
type MessagePath<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends string | PluralForms
    ? Key
    : `${Key}.${MessagePath<Messages[Key]>}`;
}[keyof Messages & string];

/** A message with plural forms takes a numeric `count` among its `values`, and prints it as `formattedCount`. */
export type Translate = (key: MessagePath<typeof en>, values?: Record<string, string | number>) => string;

const i18n = new I18n({ en, es, pt });

export function createTranslate(
  language: Language,
  formatCount: (count: number) => string = String,
): Translate {
  // A screen or a report looks up the same labels and units many times.
  const textsByKey = new Map<string, string>();

  return (key, values) => {
    if (values) {
      const formattedCount = typeof values.count === 'number' ? formatCount(values.count) : '';
      return i18n.t(key, { ...values, formattedCount, locale: language });
    }
    const text = textsByKey.get(key) ?? i18n.t<string>(key, { locale: language });
    textsByKey.set(key, text);
    return text;
  };
}
