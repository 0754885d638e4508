import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { RowsCard } from '@/components/ui/Card';
import { getDemandIcon } from '@/components/ui/icons';
import { InfoRow } from '@/components/ui/InfoRow';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { useDraftForm, useDraftSchemas } from '@/draft/useDraftForm';
import { formatDemandTitle, formatDemandVolumes } from '@/presenters/demand';
import type { DemandValues } from '@/types/draft';
import type { Region } from '@/types/region';

type Props = { region: Region; openIndex: number; onOpen: (index: number) => void };

/** One summary row for each demand except the open one. Their values do not change while they are collapsed. */
export function CollapsedDemands({ region, openIndex, onOpen }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { getValues } = useDraftForm();
  const schemas = useDraftSchemas();

  function renderRow(values: DemandValues, index: number): ReactElement | null {
    if (index === openIndex) return null;

    const { data: demand } = schemas.demand.safeParse(values);
    return (
      <InfoRow
        key={values.id}
        icon={getDemandIcon(values.demandMethod, values.livestock.livestockLines[0]?.animalType)}
        title={demand ? formatDemandTitle(demand, localizer) : t(`demandMethods.${values.demandMethod}`)}
        description={demand ? formatDemandVolumes(demand, region, localizer) : t('demand.incomplete')}
        actionIcon={Pencil}
        onPress={() => onOpen(index)}
      />
    );
  }

  return <RowsCard>{getValues('demands').map(renderRow)}</RowsCard>;
}
