import type { DraftStorage } from './DraftStorage';
import type { ErrorLog } from './ErrorLog';
import type { ProjectStore } from './ProjectStore';
import type { RegionRepository } from './RegionRepository';
import type { ReportExporter } from './ReportExporter';
import type { SettingsStore } from './SettingsStore';

/** The app's only access to storage, files, printing and sharing. An entry point passes it to `Root`. */
export type Services = {
  projectStore: ProjectStore;
  regionRepository: RegionRepository;
  settingsStore: SettingsStore;
  draftStorage: DraftStorage;
  reportExporter: ReportExporter;
  errorLog: ErrorLog;
};
