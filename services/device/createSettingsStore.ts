import AsyncStorage from '@react-native-async-storage/async-storage';

import type { ErrorLog } from '@/services/ErrorLog';
import type { SettingsStore } from '@/services/SettingsStore';

import { jsonTextSchema } from './schemas/jsonText';
import { settingsSchema } from './schemas/settings';

const STORAGE_KEY = 'settings';

export function createSettingsStore(errorLog: ErrorLog): SettingsStore {
  return {
    async loadSettings() {
      const text = await AsyncStorage.getItem(STORAGE_KEY);
      if (text === null) return null;

      const { data: settings, error } = jsonTextSchema.pipe(settingsSchema).safeParse(text);
      if (error) errorLog.logError('parseSettings', error);
      return settings ?? null;
    },
    saveSettings: (settings) => AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(settings)),
  };
}
