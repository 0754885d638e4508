import { useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { NumberField } from '@/components/ui/NumberField';
import { Sheet } from '@/components/ui/Sheet';
import { HYDRAULICS_FIELDS } from '@/constants/numberFields';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { createNumberEntry, getValidValue } from '@/utils/numberEntry';

const MAX_STATIC_HEAD_M = HYDRAULICS_FIELDS.staticHeadM.range.max;

type Props = { waterDepthM: number; onConfirm: (heightM: number) => void; onClose: () => void };

/** Asks for the height of the field, which replaces that of the tank inlet. */
export function FieldHeightSheet({ waterDepthM, onConfirm, onClose }: Props): ReactElement {
  const { t, inputFormat, formatQuantity } = useLocalizer();
  const form = useForm({
    defaultValues: { tankHeightM: createNumberEntry(null, 'tankHeightM', inputFormat) },
  });
  const [isRejected, setIsRejected] = useState(false);

  function submitHeight(): void {
    const heightM = getValidValue(form.getValues('tankHeightM'), 'tankHeightM', inputFormat);
    if (heightM !== null && waterDepthM + heightM <= MAX_STATIC_HEAD_M) onConfirm(heightM);
    else setIsRejected(true);
  }

  return (
    <Sheet
      title={t('outlet.fieldTitle')}
      footer={<Button label={t('common.continue')} onPress={submitHeight} />}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <NumberField
          field="tankHeightM"
          label={t('emitterFields.tankHeightM.label')}
          help={t('emitterFields.tankHeightM.help')}
          isSubmitted={isRejected}
          error={
            isRejected
              ? t('well.errors.staticHeadM', { max: formatQuantity(MAX_STATIC_HEAD_M, 'length') })
              : undefined
          }
          onEdit={() => setIsRejected(false)}
          autoFocus
        />
      </FormProvider>
    </Sheet>
  );
}
