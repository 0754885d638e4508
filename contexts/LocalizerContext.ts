import createContextHook from '@nkzw/create-context-hook';
import { useLocales } from 'expo-localization';
import { useMemo } from 'react';
import { createLocalizer, type Localizer } from '@/i18n/localizer';
import { selectSeparators } from '@/utils/formatNumber';
import { useSettings } from './SettingsContext';

export const [LocalizerProvider, useLocalizer] = createContextHook((): Localizer => {
  const { language, unitSystem } = useSettings().settings;
  const [{ decimalSeparator }] = useLocales();
  return useMemo(
    () => createLocalizer({ language, unitSystem, ...selectSeparators(language, decimalSeparator) }),
    [language, unitSystem, decimalSeparator],
  );
});
