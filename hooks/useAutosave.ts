import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { Project } from '@/types/project';
import { useRefetchOnUnmount } from './projectQueries';

export type AutosavedFields = Pick<Project, 'wiring'> | Pick<Project, 'quote'>;

type Autosave = { saveAndClose: () => void; hasFailed: boolean };

/** Saves `project` with `fields` whenever their content changes. */
export function useAutosave(project: Project, fields: AutosavedFields): Autosave {
  const { projectStore } = useServices();
  const { mutate, isError, isSuccess, variables } = useMutation<void, Error, { shouldClose: boolean }>({
    mutationKey: ['autosave'],
    mutationFn: () =>
      projectStore.saveProject({ ...project, ...fields, updatedAt: new Date().toISOString() }),
  });
  // Updating the queries on each save would re-render the covered screens on each keystroke.
  useRefetchOnUnmount(project.id);

  const content = JSON.stringify(fields);
  const previousContentRef = useRef(content);
  useEffect(() => {
    if (content !== previousContentRef.current) mutate({ shouldClose: false });
    previousContentRef.current = content;
  }, [content, mutate]);

  // In an effect, so that a LeaveGuard for a failed save is inactive before the screen closes.
  useEffect(() => {
    if (isSuccess && variables.shouldClose) router.dismissTo(`/projects/${project.id}`);
  }, [isSuccess, variables, project.id]);

  return { saveAndClose: () => mutate({ shouldClose: true }), hasFailed: isError };
}
