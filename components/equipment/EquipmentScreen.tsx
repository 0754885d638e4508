import { router } from 'expo-router';
import { memo, useDeferredValue, useEffect, useState, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ProjectLoader } from '@/components/results/ProjectLoader';
import { SupplyCard } from '@/components/results/SupplyCard';
import { AlertBanner } from '@/components/ui/AlertBanner';
import { Button } from '@/components/ui/Button';
import { BackButton, Header } from '@/components/ui/Header';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { OperationErrorBanner } from '@/components/ui/OperationErrorBanner';
import { Screen } from '@/components/ui/Screen';
import { StatusLine } from '@/components/ui/StatusLine';
import { spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { listAddedWarnings } from '@/domain/warnings';
import { useProjectRevision } from '@/hooks/useProjectRevision';
import { describeMainProblem, describeSupplyStatus, type StatusLabel } from '@/presenters/supplyStatus';
import { describeWarnings } from '@/presenters/warnings';
import type { Project } from '@/types/project';
import {
  createEquipmentValues,
  parseEquipment,
  type EquipmentValues,
  type ParsedEquipment,
} from './equipmentForm';
import { PanelFields, PumpFields, TankFields } from './EquipmentFields';
import { useEquipmentPreview } from './useEquipmentPreview';

type ViewProps = { project: Project; parsed: ParsedEquipment; form: UseFormReturn<EquipmentValues> };

const EquipmentView = memo(function EquipmentView({ project, parsed, form }: ViewProps): ReactElement {
  const localizer = useLocalizer();
  const { t, inputFormat } = localizer;
  const { changes, invalidField, powerError } = parsed;
  const [initialChanges] = useState(changes);
  const system = useEquipmentPreview(project, changes);
  const revision = useProjectRevision(project);
  const { result } = system;
  const plan = result.installationPlan;
  const warningCodes = plan ? listAddedWarnings(result, project.result) : result.warnings.slice(0, 1);

  // In an effect, so that LeaveGuard is inactive before the screen closes.
  useEffect(() => {
    if (revision.isSuccess) router.dismissTo(`/projects/${project.id}`);
  }, [revision.isSuccess, project.id]);

  function submitEquipment(): void {
    Keyboard.dismiss();
    // `parsed` is deferred, and can lack the last keystroke.
    const latest = parseEquipment(form.getValues(), project, inputFormat);
    if (latest.changes) revision.mutate(latest.changes);
    else if (latest.invalidField) form.setFocus(latest.invalidField);
  }

  function describeStatus(): StatusLabel | null {
    if (invalidField) return { tone: 'error', label: t('equipment.invalid') };
    return (
      describeMainProblem(result, warningCodes, localizer) ??
      (plan && describeSupplyStatus(plan, result.warnings, localizer))
    );
  }

  const status = describeStatus();
  const footer = (
    <>
      {revision.isError && <OperationErrorBanner operation="reviseProject" />}
      <View style={styles.status}>{status && <StatusLine {...status} />}</View>
      <Button label={t('equipment.use')} isBusy={revision.isPending} onPress={submitEquipment} />
    </>
  );

  return (
    <Screen header={<Header title={t('equipment.title')} leading={<BackButton />} />} footer={footer}>
      {plan && (
        <View aria-hidden={!changes} style={!changes && styles.outdated}>
          <SupplyCard system={system} plan={plan} />
        </View>
      )}
      <FormProvider {...form}>
        <PumpFields
          input={project.input}
          flowM3h={result.flowM3h}
          tdhM={result.tdhM}
          pumpKw={result.pumpKw}
          powerError={powerError}
        />
        {describeWarnings(system, localizer)
          .filter(({ code }) => warningCodes.includes(code))
          .map(({ code, severity, title, message }) => (
            <AlertBanner key={code} severity={severity} title={title} message={message} />
          ))}
        <PanelFields panelCount={plan?.panelCount} tiltDeg={plan?.tiltDeg} />
        {project.input.outletType === 'tank' && <TankFields tankVolumeM3={plan?.tankVolumeM3 ?? undefined} />}
      </FormProvider>
      <LeaveGuard
        isActive={!revision.isSuccess && JSON.stringify(changes) !== JSON.stringify(initialChanges)}
        message={t('equipment.discardMessage')}
      />
    </Screen>
  );
});

/** A keystroke renders only its field. The sizing and the rest of the screen follow in a deferred render. */
function EquipmentForm({ project }: { project: Project }): ReactElement {
  const { inputFormat } = useLocalizer();
  const [initialValues] = useState(() => createEquipmentValues(project, inputFormat));
  const form = useForm({ defaultValues: initialValues });
  const parsed = useWatch({
    control: form.control,
    compute: (values) => parseEquipment(values, project, inputFormat),
  });
  return <EquipmentView project={project} parsed={useDeferredValue(parsed)} form={form} />;
}

export function EquipmentScreen(): ReactElement {
  return <ProjectLoader renderProject={(project) => <EquipmentForm project={project} />} />;
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', marginVertical: -spacing.tiny },
  outdated: { opacity: 0.35 },
});
