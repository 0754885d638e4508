import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import type { Project } from '@/types/project';
import { useDeferredProjectWriter } from './projectQueries';

export type AutosavedFields = Pick<Project, 'wiring'> | Pick<Project, 'quote'>;

type Autosave = { saveAndClose: () => void; hasFailed: boolean };

/** Saves `project` with `fields` whenever their content changes. With `shouldClose`, that save also closes the screen. */
export function useAutosave(project: Project, fields: AutosavedFields, shouldClose = false): Autosave {
  const writeProject = useDeferredProjectWriter();
  const { mutate, isError, isSuccess, variables } = useMutation<void, Error, { shouldClose: boolean }>({
    mutationKey: ['autosave'],
    mutationFn: () => writeProject({ ...project, ...fields, updatedAt: new Date().toISOString() }),
  });

  const content = JSON.stringify(fields);
  const previousContentRef = useRef(content);
  useEffect(() => {
    if (content !== previousContentRef.current) mutate({ shouldClose });
    previousContentRef.current = content;
  }, [content, shouldClose, mutate]);

  // In an effect, so that a LeaveGuard for a failed save is inactive before the screen closes.
  useEffect(() => {
    if (isSuccess && variables.shouldClose) router.dismissTo(`/projects/${project.id}`);
  }, [isSuccess, variables, project.id]);

  return { saveAndClose: () => mutate({ shouldClose: true }), hasFailed: isError };
}
