import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { SelectField } from '@/components/ui/SelectField';
import { MONTHS } from '@/constants/months';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { useDraftForm } from '@/draft/useDraftForm';

export function DesignMonthField(): ReactElement {
  const { t, formatMonthLabel } = useLocalizer();
  const { control, setValue } = useDraftForm();
  const [mode, fixedMonth] = useWatch({ control, name: ['site.designMonthMode', 'site.designMonth'] });

  const options = [
    { value: 'lowest', label: t('designMonth.defaultOption') },
    { value: 'critical', label: t('designMonth.critical.name') },
    ...MONTHS.map((month) => ({ value: String(month), label: formatMonthLabel(month) })),
  ];

  function selectOption(value: string): void {
    // The order of the writes keeps `fixed` from ever being stored without its month.
    if (value === 'lowest' || value === 'critical') {
      setValue('site.designMonthMode', value);
      setValue('site.designMonth', null);
    } else {
      setValue('site.designMonth', Number(value));
      setValue('site.designMonthMode', 'fixed');
    }
  }

  return (
    <SelectField
      label={t('designMonth.label')}
      help={t(`designMonth.${mode}.help`)}
      options={options}
      value={mode === 'fixed' ? String(fixedMonth) : mode}
      onChange={selectOption}
    />
  );
}
