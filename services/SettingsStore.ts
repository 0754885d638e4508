import type { AppSettings } from '@/types/settings';

export interface SettingsStore {
  /** Resolves to null when no valid settings are stored, and rejects when the storage cannot be read. */
  loadSettings(): Promise<AppSettings | null>;
  saveSettings(settings: AppSettings): Promise<void>;
}
