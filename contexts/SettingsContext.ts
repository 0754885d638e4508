import createContextHook from '@nkzw/create-context-hook';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useLocales, type Locale } from 'expo-localization';
import { useState } from 'react';
import { LANGUAGES, type AppSettings } from '@/types/settings';
import { useServices } from './ServicesContext';

type SettingsState = {
  settings: AppSettings;
  /** True once the stored settings have loaded or failed to. */
  isReady: boolean;
  isLoaded: boolean;
  failedOperation: 'load' | 'save' | null;
  /** Applies `changes` at once, and then stores them. */
  updateSettings: (changes: Partial<AppSettings>) => void;
  retryFailedOperation: () => void;
};

function buildDefaultSettings(deviceLocales: Locale[]): AppSettings {
  const [language = 'en'] = deviceLocales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((code) => code === languageCode),
  );
  return { language, unitSystem: 'metric', reportAuthor: { businessName: '', phone: '' } };
}

export const [SettingsProvider, useSettings] = createContextHook((): SettingsState => {
  const { settingsStore } = useServices();
  const defaultSettings = buildDefaultSettings(useLocales());
  const [changedSettings, setChangedSettings] = useState<AppSettings | null>(null);
  const loadQuery = useQuery({ queryKey: ['settings'], queryFn: () => settingsStore.loadSettings() });
  const saveMutation = useMutation({
    mutationKey: ['saveSettings'],
    mutationFn: (nextSettings: AppSettings) => settingsStore.saveSettings(nextSettings),
    scope: { id: 'settings' },
  });
  const settings = changedSettings ?? loadQuery.data ?? defaultSettings;

  function updateSettings(changes: Partial<AppSettings>): void {
    const nextSettings = { ...settings, ...changes };
    setChangedSettings(nextSettings);
    // After a failed load, a save would overwrite the stored settings with defaults.
    if (loadQuery.isSuccess) saveMutation.mutate(nextSettings);
  }

  function getFailedOperation(): SettingsState['failedOperation'] {
    if (loadQuery.isError) return 'load';
    return saveMutation.isError ? 'save' : null;
  }

  async function retryFailedOperation(): Promise<void> {
    if (loadQuery.isSuccess) return saveMutation.mutate(settings);
    const { isSuccess } = await loadQuery.refetch();
    if (isSuccess) setChangedSettings(null);
  }

  return {
    settings,
    isReady: loadQuery.isFetched,
    isLoaded: loadQuery.isSuccess,
    failedOperation: getFailedOperation(),
    updateSettings,
    retryFailedOperation,
  };
});
