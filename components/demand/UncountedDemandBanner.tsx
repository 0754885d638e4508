import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { AlertBanner } from '@/components/ui/AlertBanner';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { hasEt0 } from '@/domain/demand/cropDemand';
import { useDraftForm, useDraftSchemas } from '@/draft/useDraftForm';
import { formatDemandTitle } from '@/presenters/demand';
import { DEMAND_METHODS, type DemandMethod } from '@/types/demand';
import type { Region } from '@/types/region';

type Props = { index: number; region: Region; onExtract?: (method: DemandMethod) => void };

/** While the selected tab and another both hold a valid demand, offers `onExtract` for the other one. */
export function UncountedDemandBanner({ index, region, onExtract }: Props): ReactElement | null {
  const localizer = useLocalizer();
  const { t, formatQuantity } = localizer;
  const schemas = useDraftSchemas();
  const values = useWatch({ control: useDraftForm().control, name: `demands.${index}` });
  const [demand] = DEMAND_METHODS.filter(
    (method) => method !== values.demandMethod && (method !== 'crop' || hasEt0(region)),
  ).flatMap((demandMethod) => schemas.demand.safeParse({ ...values, demandMethod }).data ?? []);
  if (!demand || !schemas.demand.safeParse(values).success) return null;

  const title =
    demand.demandMethod === 'direct'
      ? formatQuantity(demand.directVolumeM3, 'dailyVolume')
      : formatDemandTitle(demand, localizer);
  return (
    <AlertBanner
      severity="info"
      message={t('demand.uncounted.message', { demand: title })}
      action={
        onExtract && { label: t('demand.uncounted.action'), onPress: () => onExtract(demand.demandMethod) }
      }
    />
  );
}
