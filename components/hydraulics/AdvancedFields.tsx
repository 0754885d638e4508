import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { NumberField } from '@/components/ui/NumberField';
import { ExpandableCard } from '@/components/ui/SettingCard';
import { NUMBER_FIELDS } from '@/constants/numberFields';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { syncWellGeometry } from '@/draft/hydraulicsUpdates';
import { useDraftForm, useHydraulicsUpdate } from '@/draft/useDraftForm';
import type { Localizer } from '@/i18n/localizer';
import { describeField } from '@/presenters/fieldText';
import type { HydraulicsField, HydraulicsValues } from '@/types/draft';
import { getValidValue } from '@/utils/numberEntry';

export const ADVANCED_FIELDS: HydraulicsField[] = [
  'efficiency',
  'derate',
  'drawdownM',
  'wellYieldM3h',
  'outletHeadM',
  'panelWp',
  'storageDays',
];

/** Null for a field at its default. */
function formatChangedValue(
  values: HydraulicsValues,
  field: HydraulicsField,
  localizer: Localizer,
): string | null {
  const { kind, defaultValue } = NUMBER_FIELDS[field];
  const value = getValidValue(values[field], field, localizer.inputFormat);
  // The default of `storageDays` depends on the demands.
  const isDefault = field === 'storageDays' ? values[field].isAutomatic : value === defaultValue;
  if (value === null || isDefault) return null;
  return `${describeField(field, values, localizer).label}: ${localizer.formatEnteredQuantity(value, kind)}`;
}

const AdvancedField = memo(function AdvancedField({
  field,
  ...texts
}: {
  field: HydraulicsField;
  label: string;
  help: string;
}): ReactElement {
  const { setValue } = useDraftForm();
  const updateHydraulics = useHydraulicsUpdate();

  function updateDependentValues(): void {
    if (field === 'drawdownM') updateHydraulics(syncWellGeometry);
    // A typed efficiency is not undone by a later reset of the pump.
    if (field === 'efficiency') setValue('equipment.replacedEfficiency', undefined);
  }

  return <NumberField parentPath="hydraulics" field={field} {...texts} onEdit={updateDependentValues} />;
});

type Props = { isOpen: boolean; onToggle: () => void };

/** While `isOpen` is false, the summary lists each value that differs from its default. */
export function AdvancedFields({ isOpen, onToggle }: Props): ReactElement {
  const localizer = useLocalizer();
  const { control } = useDraftForm();
  const [values, tankVolumeM3] = useWatch({ control, name: ['hydraulics', 'equipment.tankVolumeM3'] });
  const hasAutomaticTank = values.outletType === 'tank' && tankVolumeM3 === null;
  const fields = ADVANCED_FIELDS.filter(
    (field) =>
      field !== 'storageDays' ||
      hasAutomaticTank ||
      getValidValue(values[field], field, localizer.inputFormat) === null,
  );
  const changedValues = fields.flatMap((field) => formatChangedValue(values, field, localizer) ?? []);

  return (
    <ExpandableCard
      icon={SlidersHorizontal}
      title={localizer.t('hydraulics.advanced')}
      summary={isOpen ? undefined : changedValues.join('\n')}
      isOpen={isOpen}
      onToggle={onToggle}
    >
      {fields.map((field) => (
        <AdvancedField key={field} field={field} {...describeField(field, values, localizer)} />
      ))}
    </ExpandableCard>
  );
}
