import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Columns, SHORT_FIELD_WIDTH } from '@/components/ui/Columns';
import { NumberField } from '@/components/ui/NumberField';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { CollapsibleMonthsField } from './MonthsField';

type Props = { index: number };

export function PeopleFields({ index }: Props): ReactElement {
  const { t, inputFormat } = useLocalizer();
  const path = `demands.${index}.people` as const;

  return (
    <>
      <Columns minColumnWidth={SHORT_FIELD_WIDTH}>
        <NumberField parentPath={path} field="personCount" showsHelp={false} />
        <NumberField parentPath={path} field="litresPerPerson" showsHelp={false} />
      </Columns>
      <AppText variant="help" tone="secondary">
        {t(`demand.people.guide.${inputFormat.unitSystem}`)}
      </AppText>
      <CollapsibleMonthsField name={`${path}.activeMonths`} />
    </>
  );
}
