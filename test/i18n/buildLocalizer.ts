import { createLocalizer, type Localizer } from '@/i18n/localizer';
import { UNIT_SYSTEMS, type DecimalSeparator, type Language, type UnitSystem } from '@/types/settings';
import { selectSeparators } from '@/utils/formatNumber';

type LocaleSettings = { language: Language; unitSystem: UnitSystem; deviceSeparator: DecimalSeparator };

/** Each language in each unit system. Spanish appears twice, because it follows `deviceSeparator`. */
export const ALL_LOCALE_SETTINGS = UNIT_SYSTEMS.flatMap((unitSystem): LocaleSettings[] => [
  { language: 'en', unitSystem, deviceSeparator: '.' },
  { language: 'es', unitSystem, deviceSeparator: '.' },
  { language: 'es', unitSystem, deviceSeparator: ',' },
  { language: 'pt', unitSystem, deviceSeparator: ',' },
]);

export function buildLocalizer({
  language = 'en',
  unitSystem = 'metric',
  deviceSeparator = '.',
}: Partial<LocaleSettings> = {}): Localizer {
  return createLocalizer({ language, unitSystem, ...selectSeparators(language, deviceSeparator) });
}

/** Replaces each run of whitespace, no-break spaces included, with one plain space. */
export function normalizeSpaces(text: string): string {
  return text.replace(/\s+/g, ' ');
}
