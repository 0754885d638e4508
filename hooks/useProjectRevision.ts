import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useDraftStore } from '@/contexts/DraftContext';
import { useNotice } from '@/contexts/NoticeContext';
import { reviseDraft } from '@/draft/reviseDraft';
import type { Project, ProjectInput } from '@/types/project';
import { sizeProject } from '@/utils/projects';
import { useProjectWriter } from './projectQueries';

/**
 * Changes some inputs of a saved project outside the three steps, then sizes and saves it.
 * The text that `describeRevision` returns is shown as a notice on the project's Results.
 */
export function useProjectRevision(
  project: Project,
  describeRevision?: (revisedProject: Project) => string,
): UseMutationResult<void, Error, Partial<ProjectInput>> {
  const draftStore = useDraftStore();
  const writeProject = useProjectWriter();
  const { showNotice } = useNotice();

  return useMutation({
    mutationKey: ['reviseProject'],
    mutationFn: async (changes) => {
      const revisedProject = sizeProject({ ...project, input: { ...project.input, ...changes } });
      await writeProject(revisedProject);
      if (describeRevision) showNotice(describeRevision(revisedProject), `/projects/${project.id}`);

      // Otherwise, finishing an older edit of this project would undo the revision.
      const { draft, hasChanges, updateDraft } = draftStore.getState();
      if (hasChanges && draft?.projectId === project.id) {
        updateDraft(reviseDraft(draft, { before: project, after: revisedProject }));
      }
    },
  });
}
