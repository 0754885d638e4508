import type { ProjectStore } from '@/services/ProjectStore';
import type { Project, ProjectSummary } from '@/types/project';

import { cloneAsJson } from './cloneAsJson';

function buildSummary({ id, input, region, result, updatedAt }: Project): ProjectSummary {
  const { psh, et0, monthlyTemperatureC, ...location } = region;
  const [demand] = input.demands;
  return {
    id,
    name: input.name,
    countryCode: input.countryCode,
    location,
    demandMethod: demand.demandMethod,
    firstAnimalType: demand.demandMethod === 'livestock' ? demand.livestockLines[0].animalType : null,
    arrayWp: result.arrayWp,
    warnings: result.warnings,
    installationPlan: result.installationPlan,
    panelWp: input.panelWp,
    updatedAt,
  };
}

export function createFakeProjectStore(initialProjects: Project[] = []): ProjectStore {
  const projectsById = new Map(initialProjects.map((project) => [project.id, cloneAsJson(project)]));
  let isOpen = false;

  function assertOpen(): void {
    if (!isOpen) throw new Error('ProjectStore.open has not resolved');
  }

  return {
    async open() {
      isOpen = true;
    },
    async listProjects() {
      assertOpen();
      const summaries = [...projectsById.values()]
        .map(buildSummary)
        .reverse()
        .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
      return { summaries, unreadableCount: 0 };
    },
    async getProject(id) {
      assertOpen();
      return cloneAsJson(projectsById.get(id) ?? null);
    },
    async saveProject(project) {
      assertOpen();
      projectsById.set(project.id, cloneAsJson(project));
    },
    async deleteProject(id) {
      assertOpen();
      projectsById.delete(id);
    },
  };
}
