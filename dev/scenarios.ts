import { NewerSchemaError } from '@/services/ProjectStore';
import type { Services } from '@/services/Services';
import { createFakeProjectStore } from '@/test/fakes/createFakeProjectStore';
import type { Project } from '@/types/project';
import { duplicateProject } from '@/utils/projects';
import { buildSampleProjects } from './sampleProjects';

const LONG_LIST_LENGTH = 1000;

/** Saves the projects that `buildProjects` derives from the samples, when the database is empty. */
function seedProjects({ projectStore }: Services, buildProjects: (samples: Project[]) => Project[]): void {
  const store = { ...projectStore };
  projectStore.open = async () => {
    await store.open();
    if ((await store.listProjects()).summaries.length > 0) return;
    for (const project of buildProjects(await buildSampleProjects())) await store.saveProject(project);
  };
}

function buildNumberedCopies(samples: Project[]): Project[] {
  return Array.from({ length: LONG_LIST_LENGTH }, (_, index) =>
    duplicateProject(samples[index % samples.length], {
      copyId: `copy-${index + 1}`,
      nameSuffix: String(index + 1),
    }),
  );
}

/** Each scenario mutates `services` to produce a state that the UI cannot reach directly. */
export const SCENARIOS: Record<string, (services: Services) => void> = {
  samples: (services) => seedProjects(services, (samples) => samples),

  /** Holds its projects in memory, because saving them to the browser's SQLite takes a minute. */
  longList(services) {
    services.projectStore = createFakeProjectStore();
    seedProjects(services, buildNumberedCopies);
  },

  missingEt0({ regionRepository }) {
    const { listRegions } = regionRepository;
    regionRepository.listRegions = async (countryCode) =>
      (await listRegions(countryCode)).map((region) => ({ ...region, et0: [] }));
  },

  newerDatabase({ projectStore }) {
    projectStore.open = () => Promise.reject(new NewerSchemaError(3, 2));
  },

  unreadableRow({ projectStore }) {
    const { listProjects } = projectStore;
    projectStore.listProjects = async () => ({ ...(await listProjects()), unreadableCount: 1 });
  },

  /** Reaches the error boundary through a date that cannot be formatted. It needs at least one project. */
  renderError({ projectStore }) {
    const { listProjects } = projectStore;
    projectStore.listProjects = async () => {
      const { summaries } = await listProjects();
      return { summaries: summaries.map((summary) => ({ ...summary, updatedAt: '' })), unreadableCount: 0 };
    };
  },
};
