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
import { buildNumberSchema, createNumberEntry } from '@/utils/numberEntry';
import { useProjectRevision } from '@/hooks/useProjectRevision';

type Props = { project: Project; onClose: () => void };

export function PanelPowerSheet({ project, onClose }: Props): ReactElement {
  const { t, inputFormat } = useLocalizer();
  const revision = useProjectRevision(project, onClose);
  const form = useForm({
    defaultValues: { panelWp: createNumberEntry(project.input.panelWp, 'panelWp', inputFormat) },
    resolver: zodResolver(z.object({ panelWp: buildNumberSchema('panelWp', inputFormat) })),
    mode: 'onTouched',
  });
  const savePanelPower = form.handleSubmit((changes) => revision.mutate(changes));

  return (
    <Sheet
      title={t('plan.changePanel')}
      onClose={onClose}
      footer={<Button label={t('plan.recalculate')} isBusy={revision.isPending} onPress={savePanelPower} />}
    >
      <FormProvider {...form}>
        <NumberField field="panelWp" isOnCard />
      </FormProvider>
      {revision.isError && <OperationErrorBanner operation="reviseProject" />}
    </Sheet>
  );
}
