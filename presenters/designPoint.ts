import type { QuantityKind } from '@/constants/units';
import type { DesignDemand } from '@/domain/demand/designDemand';
import type { Localizer } from '@/i18n/localizer';
import type { SizingResult } from '@/types/sizingResult';
import type { Detail } from './detail';

export type KeyFigure = {
  name: 'flow' | 'velocity' | 'energy' | 'dailyWater';
  value: number;
  kind: QuantityKind;
};

export function listKeyFigures(result: SizingResult): KeyFigure[] {
  return [
    { name: 'flow', value: result.flowM3h, kind: 'flow' },
    { name: 'velocity', value: result.velocityMs, kind: 'velocity' },
    { name: 'energy', value: result.energyKwhDay, kind: 'dailyEnergy' },
    { name: 'dailyWater', value: result.dailyVolumeM3, kind: 'volumeInLitres' },
  ];
}

export function describeEt0(et0MmDay: number | null, { t, formatQuantity }: Localizer): Detail {
  return {
    label: t('figures.et0'),
    value: et0MmDay === null ? t('common.noData') : formatQuantity(et0MmDay, 'evapotranspiration'),
  };
}

export function describeClimate(demand: DesignDemand, localizer: Localizer): Detail[] {
  const { t, formatQuantity } = localizer;
  return [
    { label: t('figures.psh'), value: formatQuantity(demand.psh, 'sunHours') },
    describeEt0(demand.et0MmDay, localizer),
  ];
}
