import { memo, type ReactElement } from 'react';
import { SelectField } from '@/components/ui/SelectField';
import { useLocalizer } from '@/contexts/LocalizerContext';
import type { Division } from '@/types/region';

const ALL_DIVISIONS = 'all';

type Props = {
  divisions: Division[];
  divisionId: string | null;
  onChange: (divisionId: string | null) => void;
};

export const DivisionField = memo(function DivisionField({
  divisions,
  divisionId,
  onChange,
}: Props): ReactElement {
  const { t, language } = useLocalizer();
  const options = divisions.map(({ id, name }) => ({ value: id, label: name[language] }));
  return (
    <SelectField
      label={t('region.division')}
      options={[{ value: ALL_DIVISIONS, label: t('region.allDivisions') }, ...options]}
      value={divisionId ?? ALL_DIVISIONS}
      onChange={(value) => onChange(value === ALL_DIVISIONS ? null : value)}
    />
  );
});
