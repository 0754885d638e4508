import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useDraftStore } from '@/contexts/DraftContext';
import { useServices } from '@/contexts/ServicesContext';
import type { ProjectList } from '@/services/ProjectStore';
import type { Project } from '@/types/project';

const PROJECT_LIST_KEY = ['projectList'];

function buildProjectKey(id: string): string[] {
  return ['project', id];
}

export function useProjectList(): UseQueryResult<ProjectList> {
  const { projectStore } = useServices();
  return useQuery({ queryKey: PROJECT_LIST_KEY, queryFn: () => projectStore.listProjects() });
}

export function useProject(id: string): UseQueryResult<Project | null> {
  const { projectStore } = useServices();
  return useQuery({ queryKey: buildProjectKey(id), queryFn: () => projectStore.getProject(id) });
}

/** Returns a function that saves a project and updates the queries that show it. */
export function useProjectWriter(): (project: Project) => Promise<void> {
  const { projectStore } = useServices();
  const queryClient = useQueryClient();
  return async (project) => {
    await projectStore.saveProject(project);
    queryClient.setQueryData(buildProjectKey(project.id), project);
    void queryClient.invalidateQueries({ queryKey: PROJECT_LIST_KEY });
  };
}

/**
 * Like `useProjectWriter`, but updates the queries only on unmount, so that a save does not re-render covered screens.
 * Until the refetch, which waits for every pending save, the queries show the last project that was passed.
 */
export function useDeferredProjectWriter(): (project: Project) => Promise<void> {
  const { projectStore } = useServices();
  const queryClient = useQueryClient();
  const latestProjectRef = useRef<Project>(null);

  useEffect(
    () => () => {
      const project = latestProjectRef.current;
      if (!project) return;
      queryClient.setQueryData(buildProjectKey(project.id), project);
      void queryClient.invalidateQueries({ queryKey: buildProjectKey(project.id) });
      void queryClient.invalidateQueries({ queryKey: PROJECT_LIST_KEY });
    },
    [queryClient],
  );

  return (project) => {
    latestProjectRef.current = project;
    return projectStore.saveProject(project);
  };
}

export function useDeleteProject(): UseMutationResult<void, Error, string> {
  const { projectStore } = useServices();
  const queryClient = useQueryClient();
  const draftStore = useDraftStore();
  return useMutation({
    mutationKey: ['deleteProject'],
    mutationFn: (id) => projectStore.deleteProject(id),
    onSuccess: async (_, id) => {
      const { draft, discardDraft } = draftStore.getState();
      if (draft?.projectId === id) discardDraft();
      await queryClient.invalidateQueries({ queryKey: PROJECT_LIST_KEY });
      await queryClient.invalidateQueries({ queryKey: buildProjectKey(id), refetchType: 'none' });
    },
  });
}
