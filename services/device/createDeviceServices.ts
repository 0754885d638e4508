import { openDatabaseAsync } from 'expo-sqlite';

import type { Services } from '@/services/Services';

import { createDraftStorage } from './createDraftStorage';
import { createErrorLog } from './createErrorLog';
import { createProjectStore } from './createProjectStore';
import { createRegionRepository } from './createRegionRepository';
import { createReportExporter } from './createReportExporter';
import { createSettingsStore } from './createSettingsStore';

const DATABASE_NAME = 'noria.db';

/** Makes no native call, so a storage failure rejects a service method instead of crashing the launch. */
export function createDeviceServices(): Services {
  const errorLog = createErrorLog();
  return {
    errorLog,
    projectStore: createProjectStore(() => openDatabaseAsync(DATABASE_NAME), errorLog),
    regionRepository: createRegionRepository(),
    settingsStore: createSettingsStore(errorLog),
    draftStorage: createDraftStorage(),
    reportExporter: createReportExporter(),
  };
}
