import { router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { OperationErrorBanner } from '@/components/ui/OperationErrorBanner';
import { TextButton } from '@/components/ui/TextButton';
import { colors, spacing } from '@/constants/theme';
import { useDraftStore } from '@/contexts/DraftContext';
import { useLocalizer } from '@/contexts/LocalizerContext';
import type { HydraulicsField } from '@/types/draft';
import type { Project } from '@/types/project';
import type { ValidDraft } from '@/draft/draftSchema';
import { playLightHaptic } from '@/utils/haptics';
import { useSaveProject } from '@/hooks/projectQueries';
import { useDraftForm, useDraftSchemas } from '@/draft/useDraftForm';
import { sizeProject } from '@/utils/projects';

type Props = { onRevealField: (field: HydraulicsField) => void };

function useFirstIssue(): { field: HydraulicsField; isEmpty: boolean } | null {
  const { control } = useDraftForm();
  const { error } = useDraftSchemas().hydraulics.safeParse(useWatch({ control, name: 'hydraulics' }));
  if (!error) return null;
  const [{ path, message }] = error.issues;
  return { field: path[0] as HydraulicsField, isEmpty: message === 'empty' };
}

/** An earlier step can be invalid only when a link opened this one directly. */
function returnToSite(): void {
  router.dismissTo('/draft/site');
}

export function CalculateFooter({ onRevealField }: Props): ReactElement {
  const { t } = useLocalizer();
  const { handleSubmit } = useDraftForm();
  const draftStore = useDraftStore();
  const saveMutation = useSaveProject(openResults);
  const firstIssue = useFirstIssue();

  function openResults(project: Project): void {
    const { draft, discardDraft } = draftStore.getState();
    // After a double tap, the first save has already closed the draft.
    if (!draft) return;

    playLightHaptic();
    // Returns to Results after an edit; otherwise Results replaces the steps.
    router.dismissTo(`/projects/${project.id}`);
    discardDraft();
  }

  function saveDraft(validDraft: ValidDraft): void {
    const { draft } = draftStore.getState();
    Keyboard.dismiss();
    if (draft)
      saveMutation.mutate(sizeProject({ ...validDraft, id: draft.projectId, createdAt: draft.createdAt }));
  }

  return (
    <>
      {saveMutation.isError && <OperationErrorBanner operation="saveProject" />}
      {firstIssue && (
        <TextButton
          label={t(firstIssue.isEmpty ? 'hydraulics.enterField' : 'hydraulics.checkField', {
            field: t(`fields.${firstIssue.field}.label`),
          })}
          color={firstIssue.isEmpty ? colors.textSecondary : colors.textError}
          isCentered
          onPress={() => onRevealField(firstIssue.field)}
          style={styles.invalidFieldLine}
        />
      )}
      <Button
        label={t(saveMutation.isPending ? 'hydraulics.saving' : 'hydraulics.calculate')}
        icon={Calculator}
        isDisabled={firstIssue !== null}
        isBusy={saveMutation.isPending}
        onPress={handleSubmit(saveDraft, returnToSite)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  invalidFieldLine: { marginVertical: -spacing.gap },
});
