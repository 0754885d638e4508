import type { ReactElement } from 'react';
import { QuestionSheet } from '@/components/ui/QuestionSheet';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { computeTotalVolumeM3 } from '@/domain/demand/dailyVolume';
import { findCriticalMonth, findLowestSunMonth } from '@/domain/demand/designMonth';
import type { Demand } from '@/types/demand';
import type { DesignMonthMode } from '@/types/project';
import type { Region } from '@/types/region';

const MODES = ['critical', 'lowest'] as const;

type Props = {
  demands: Demand[];
  region: Region;
  onConfirm: (mode: DesignMonthMode) => void;
  onClose: () => void;
};

export function CriticalMonthSheet({ demands, region, onConfirm, onClose }: Props): ReactElement {
  const { t, formatMonth, formatQuantity } = useLocalizer();
  const months = { critical: findCriticalMonth(demands, region), lowest: findLowestSunMonth(region) };
  const monthNames = { critical: formatMonth(months.critical), lowest: formatMonth(months.lowest) };
  const options = MODES.map((mode) => ({
    value: mode,
    title: t(`criticalMonth.${mode}.title`, monthNames),
    description: t(`criticalMonth.${mode}.description`, {
      volume: formatQuantity(computeTotalVolumeM3(demands, region, months[mode]), 'dailyVolume'),
    }),
  }));

  return (
    <QuestionSheet
      title={t('criticalMonth.title', monthNames)}
      message={t('criticalMonth.message', monthNames)}
      options={options}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
