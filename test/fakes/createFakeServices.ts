import type { Services } from '@/services/Services';
import { buildRegion } from '@/test/fixtures/builders';

import { createFakeDraftStorage } from './createFakeDraftStorage';
import { createFakeErrorLog, type FakeErrorLog } from './createFakeErrorLog';
import { createFakeProjectStore } from './createFakeProjectStore';
import { createFakeRegionRepository } from './createFakeRegionRepository';
import { createFakeReportExporter, type FakeReportExporter } from './createFakeReportExporter';
import { createFakeSettingsStore } from './createFakeSettingsStore';

export type FakeServices = Services & { reportExporter: FakeReportExporter; errorLog: FakeErrorLog };

/** The services of a fresh install whose only region is `buildRegion()`. */
export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  return {
    projectStore: createFakeProjectStore(),
    regionRepository: createFakeRegionRepository([buildRegion()]),
    settingsStore: createFakeSettingsStore(),
    draftStorage: createFakeDraftStorage(),
    reportExporter: createFakeReportExporter(),
    errorLog: createFakeErrorLog(),
    ...overrides,
  };
}
