import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SettingsStore } from '@/services/SettingsStore';

import { jsonTextSchema } from './schemas/jsonText';
import { settingsSchema } from './schemas/settings';

const STORAGE_KEY = 'settings';

export function createSettingsStore(): SettingsStore {
  return {
    async loadSettings() {
      const text = await AsyncStorage.getItem(STORAGE_KEY);
      return jsonTextSchema.pipe(settingsSchema).safeParse(text).data ?? null;
    },
    saveSettings: (settings) => AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(settings)),
  };
}
