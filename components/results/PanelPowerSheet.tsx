import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { NumberField } from '@/components/ui/NumberField';
import { OperationErrorBanner } from '@/components/ui/OperationErrorBanner';
import { Sheet } from '@/components/ui/Sheet';
import { useLocalizer } from '@/contexts/LocalizerContext';
import type { Project } from '@/types/project';
import { buildNumberSchema, createNumberEntry } from '@/utils/draft/numberEntry';
import { useSaveProject } from '@/utils/hooks/projectQueries';
import { reviseProject } from '@/utils/projects';

type Props = { project: Project; onClose: () => void };

export function PanelPowerSheet({ project, onClose }: Props): ReactElement {
  const { t, inputFormat } = useLocalizer();
  const saveMutation = useSaveProject(onClose);
  const form = useForm({
    defaultValues: { panelWp: createNumberEntry(project.input.panelWp, 'panelWp', inputFormat) },
    resolver: zodResolver(z.object({ panelWp: buildNumberSchema('panelWp', inputFormat) })),
    mode: 'onChange',
  });
  const savePanelPower = form.handleSubmit((changes) => saveMutation.mutate(reviseProject(project, changes)));

  return (
    <Sheet
      title={t('plan.changePanel')}
      onClose={onClose}
      footer={
        <Button label={t('plan.recalculate')} isBusy={saveMutation.isPending} onPress={savePanelPower} />
      }
    >
      <FormProvider {...form}>
        <NumberField field="panelWp" isOnCard />
      </FormProvider>
      {saveMutation.isError && <OperationErrorBanner operation="reviseProject" />}
    </Sheet>
  );
}
