import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { DetailList } from '@/components/ui/DetailList';
import { ErrorMessage } from '@/components/ui/ErrorMessage';
import { NumberField } from '@/components/ui/NumberField';
import { Sheet } from '@/components/ui/Sheet';
import { INPUT_RANGES } from '@/constants/limits';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { isWithinRange } from '@/domain/math/ranges';
import type { WellHeads } from '@/domain/hydraulics/wellLevels';
import type { Localizer } from '@/i18n/localizer';
import type { SourceType } from '@/types/project';
import { buildWellLevelsSchema, type WellLevelsValues } from '@/draft/wellLevelsSchema';
import type { Detail } from '@/presenters/detail';

const EMPTY_ENTRY = { text: '', originalValue: null };
const EMPTY_VALUES: WellLevelsValues = {
  waterDepthM: EMPTY_ENTRY,
  tankHeightM: EMPTY_ENTRY,
  pumpingDepthM: EMPTY_ENTRY,
};

function describeHeadsError(
  { staticHeadM, drawdownM }: WellHeads,
  { t, formatQuantity }: Localizer,
): string | null {
  if (!isWithinRange(staticHeadM, INPUT_RANGES.staticHeadM)) {
    return t('staticHead.tooHigh', { max: formatQuantity(INPUT_RANGES.staticHeadM.max, 'length') });
  }
  if (drawdownM !== null && !isWithinRange(drawdownM, INPUT_RANGES.drawdownM)) {
    return t('staticHead.invalidDrawdown', { max: formatQuantity(INPUT_RANGES.drawdownM.max, 'length') });
  }
  return null;
}

function describeHeads({ staticHeadM, drawdownM }: WellHeads, { t, formatQuantity }: Localizer): Detail[] {
  const details = [{ label: t('head.static'), value: formatQuantity(staticHeadM, 'length') }];
  if (drawdownM !== null)
    details.push({ label: t('head.drawdown'), value: formatQuantity(drawdownM, 'length') });
  return details;
}

type Props = { sourceType: SourceType; onConfirm: (heads: WellHeads) => void; onClose: () => void };

/** Derives the static head and the drawdown from the depths that people measure. */
export function StaticHeadSheet({ sourceType, onConfirm, onClose }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, inputFormat } = localizer;
  const schema = useMemo(() => buildWellLevelsSchema(inputFormat), [inputFormat]);
  const form = useForm({ defaultValues: EMPTY_VALUES, resolver: zodResolver(schema), mode: 'onTouched' });
  const heads = schema.safeParse(useWatch({ control: form.control })).data;
  const error = heads && describeHeadsError(heads, localizer);

  const footer = (
    <>
      {error && <ErrorMessage message={error} isOnCard />}
      <Button
        label={t('staticHead.confirm')}
        isDisabled={Boolean(error)}
        onPress={form.handleSubmit(onConfirm)}
      />
    </>
  );

  return (
    <Sheet title={t('staticHead.title')} footer={footer} onClose={onClose}>
      <FormProvider {...form}>
        <NumberField field="waterDepthM" isOnCard />
        <NumberField field="tankHeightM" isOnCard />
        {sourceType === 'borehole' && <NumberField field="pumpingDepthM" isOnCard />}
      </FormProvider>
      {heads && !error && (
        <>
          <Divider />
          <DetailList details={describeHeads(heads, localizer)} />
        </>
      )}
    </Sheet>
  );
}
