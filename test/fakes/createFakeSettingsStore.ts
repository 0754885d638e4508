import type { SettingsStore } from '@/services/SettingsStore';
import type { AppSettings } from '@/types/settings';

import { cloneAsJson } from './cloneAsJson';

export function createFakeSettingsStore(initialSettings: AppSettings | null = null): SettingsStore {
  let storedSettings = initialSettings;

  return {
    loadSettings: async () => cloneAsJson(storedSettings),
    async saveSettings(settings) {
      storedSettings = cloneAsJson(settings);
    },
  };
}
