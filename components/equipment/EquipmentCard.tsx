import type { ReactElement, ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { TextButton } from '@/components/ui/TextButton';
import { spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { createNumberEntry, isEntryEmpty } from '@/utils/numberEntry';
import type { EquipmentValues } from './equipmentForm';

type Props = {
  title: string;
  /** The fields that Reset makes automatic. */
  fields: (keyof EquipmentValues)[];
  children: ReactNode;
};

/** One part of the system, which is automatic until one of its `fields` is set. */
export function EquipmentCard({ title, fields, children }: Props): ReactElement {
  const { t, inputFormat } = useLocalizer();
  const { control, setValue } = useFormContext<EquipmentValues>();
  const isAutomatic = useWatch({
    control,
    compute: (values) =>
      fields.every((field) =>
        field === 'pumpClass' ? values.pumpClass === null : isEntryEmpty(values[field]),
      ),
  });

  function resetFields(): void {
    for (const field of fields)
      setValue(field, field === 'pumpClass' ? null : createNumberEntry(null, field, inputFormat));
  }

  const trailing = isAutomatic ? (
    <Badge tone="neutral" label={t('equipment.automatic')} />
  ) : (
    <TextButton
      label={t('equipment.reset')}
      accessibilityLabel={t('equipment.resetPart', { part: title })}
      onPress={resetFields}
      style={styles.reset}
    />
  );

  return (
    <Card>
      <CardHeader title={title} trailing={trailing} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  reset: { marginVertical: -spacing.gap },
});
