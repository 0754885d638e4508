import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { AppText } from '@/components/ui/AppText';
import { DEFAULT_HYDRAULICS, DEFAULT_STORAGE_DAYS } from '@/constants/defaults';
import { NUMBER_FIELDS } from '@/constants/numberFields';
import { colors } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import type { HydraulicsField } from '@/types/draft';
import type { HydraulicsInput } from '@/types/project';
import { getValidValue } from '@/utils/numberEntry';
import { useDraftForm } from '@/draft/useDraftForm';

type Props = { fields: HydraulicsField[] };

/** Lists the `fields` that differ from their default, so that a collapsed section hides nothing that changes the result. */
export function AdvancedSummary({ fields }: Props): ReactElement {
  const { t, inputFormat, formatEnteredQuantity } = useLocalizer();
  const { control } = useDraftForm();
  const [hydraulics, demandMethod] = useWatch({ control, name: ['hydraulics', 'demand.demandMethod'] });
  const defaults: Partial<HydraulicsInput> = {
    ...DEFAULT_HYDRAULICS,
    storageDays: DEFAULT_STORAGE_DAYS[demandMethod],
  };

  function renderChange(field: HydraulicsField): ReactElement | null {
    const value = getValidValue(hydraulics[field], field, inputFormat);
    if (value === null || value === defaults[field]) return null;
    return (
      <AppText key={field} variant="caption" color={colors.textSecondary}>
        {t(`fields.${field}.label`)}: {formatEnteredQuantity(value, NUMBER_FIELDS[field].kind)}
      </AppText>
    );
  }

  return <>{fields.map(renderChange)}</>;
}
