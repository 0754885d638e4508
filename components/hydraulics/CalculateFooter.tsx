import Calculator from 'lucide-react-native/icons/calculator';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { OperationErrorBanner } from '@/components/ui/OperationErrorBanner';
import { QuestionSheet } from '@/components/ui/QuestionSheet';
import { TextButton } from '@/components/ui/TextButton';
import { alertColors, colors, spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { EQUIPMENT_CHOICES } from '@/draft/applyEquipmentChoice';
import { useCalculate } from '@/draft/useCalculate';
import { useDraftForm, useDraftSchemas } from '@/draft/useDraftForm';
import { usePipePreview, type PipePreview } from '@/draft/usePipePreview';
import type { HydraulicsField } from '@/types/draft';
import type { Region } from '@/types/region';

type Props = { region: Region; onRevealField: (field: HydraulicsField) => void };

function useFirstIssue({ diameterMm }: PipePreview): { field: HydraulicsField; isEmpty: boolean } | null {
  const { control } = useDraftForm();
  const { error } = useDraftSchemas().hydraulics.safeParse(useWatch({ control, name: 'hydraulics' }));
  if (!error) return diameterMm === null ? { field: 'pipeDiameterMm', isEmpty: true } : null;

  const [{ path, message }] = error.issues;
  return { field: path[0] as HydraulicsField, isEmpty: message === 'empty' };
}

export function CalculateFooter({ region, onRevealField }: Props): ReactElement {
  const { t, formatQuantity } = useLocalizer();
  const { submitDraft, isSaving, hasFailed, needsEquipmentChoice, cancelEquipmentChoice } = useCalculate();
  const preview = usePipePreview(region);
  const firstIssue = useFirstIssue(preview);

  function renderStatusLine({ duty, assessment }: PipePreview): ReactElement | null {
    if (firstIssue) {
      const { field, isEmpty } = firstIssue;
      return (
        <TextButton
          label={t(isEmpty ? 'hydraulics.enterField' : 'hydraulics.checkField', {
            field: t(`fields.${field}.label`),
          })}
          color={isEmpty ? colors.textSecondary : colors.textError}
          isCentered
          onPress={() => onRevealField(field)}
          style={styles.statusButton}
        />
      );
    }
    if (duty && duty.pipeLengthM < duty.staticHeadM) {
      return (
        <TextButton
          label={t('hydraulics.shortPipe', { length: formatQuantity(duty.pipeLengthM, 'length') })}
          icon={TriangleAlert}
          color={alertColors.warning.text}
          isCentered
          onPress={() => onRevealField('pipeLengthM')}
          style={styles.statusButton}
        />
      );
    }
    return (
      assessment && (
        <AppText variant="label" tone="secondary" style={styles.totalHead}>
          {t('hydraulics.totalHead', { head: formatQuantity(assessment.tdhM, 'head') })}
        </AppText>
      )
    );
  }

  return (
    <>
      {hasFailed && <OperationErrorBanner operation="saveProject" />}
      {renderStatusLine(preview)}
      <Button
        label={t(isSaving ? 'hydraulics.saving' : 'hydraulics.calculate')}
        icon={Calculator}
        isDisabled={firstIssue !== null}
        isBusy={isSaving}
        onPress={submitDraft}
      />
      {needsEquipmentChoice && (
        <QuestionSheet
          title={t('equipment.question.title')}
          message={t('equipment.question.message')}
          options={EQUIPMENT_CHOICES.map((value) => ({
            value,
            title: t(`equipment.question.${value}.title`),
            description: t(`equipment.question.${value}.description`),
          }))}
          onConfirm={submitDraft}
          onClose={cancelEquipmentChoice}
        />
      )}
    </>
  );
}

// Both lines take the same height, so that the footer does not move when one replaces the other.
const styles = StyleSheet.create({
  statusButton: { marginVertical: -spacing.gap },
  totalHead: { paddingVertical: 2, textAlign: 'center' },
});
