import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useDraftStore } from '@/contexts/DraftContext';
import type { Project, ProjectInput } from '@/types/project';
import { reviseDraft } from '@/draft/reviseDraft';
import { sizeProject } from '@/utils/projects';
import { useSaveProject } from './projectQueries';

/** Changes some inputs of a saved project outside the three steps, then recalculates and saves it. */
export function useProjectRevision(
  project: Project,
  onSaved: (revisedProject: Project) => void,
): UseMutationResult<void, Error, Partial<ProjectInput>> {
  const draftStore = useDraftStore();
  const saveMutation = useSaveProject(onSaved);

  return useMutation({
    mutationFn: async (changes) => {
      const revisedProject = sizeProject({ ...project, input: { ...project.input, ...changes } });
      await saveMutation.mutateAsync(revisedProject);

      // Otherwise, finishing an older edit of this project would undo the revision.
      const { draft, hasChanges, updateDraft } = draftStore.getState();
      if (hasChanges && draft?.projectId === project.id) {
        updateDraft(reviseDraft(draft, revisedProject, Object.keys(changes)));
      }
    },
  });
}
