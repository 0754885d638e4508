import { NewerSchemaError } from '@/services/ProjectStore';
import type { Services } from '@/services/Services';
import { buildSampleProjects } from './sampleProjects';

/** Each scenario changes the services in place, to reach a state that is hard to produce by hand. */
export const SCENARIOS: Record<string, (services: Services) => void> = {
  /** Saves the sample projects when the database is empty. */
  samples({ projectStore, regionRepository }) {
    const store = { ...projectStore };
    const repository = { ...regionRepository };
    projectStore.open = async () => {
      await store.open();
      if ((await store.listProjects()).summaries.length > 0) return;
      for (const project of await buildSampleProjects(repository)) await store.saveProject(project);
    };
  },

  missingEt0({ regionRepository }) {
    const { listRegions } = regionRepository;
    regionRepository.listRegions = async (countryCode) =>
      (await listRegions(countryCode)).map((region) => ({ ...region, et0: [] }));
  },

  newerDatabase({ projectStore }) {
    projectStore.open = () => Promise.reject(new NewerSchemaError(2, 1));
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
