import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { SwitchCard } from '@/components/ui/SettingCard';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { findHeatPeak } from '@/domain/demand/heatAllowance';
import { useDraftForm, useDraftSchemas } from '@/draft/useDraftForm';
import type { Region } from '@/types/region';

type Props = { index: number; region: Region };

export function HeatAllowanceField({ index, region }: Props): ReactElement {
  const { t, formatMonth, formatQuantity } = useLocalizer();
  const { control, setValue } = useDraftForm();
  const values = useWatch({ control, name: `demands.${index}` });
  const { data: demand } = useDraftSchemas().demand.safeParse(values);
  const isOn = values.livestock.hasHeatAllowance;

  function describeAllowance(): string {
    if (!isOn) return t('demand.heat.off');
    if (!demand || !region.monthlyTemperatureC) return t('demand.heat.help');

    const peak = findHeatPeak([demand], region);
    if (!peak) return t('demand.heat.none');
    return t('demand.heat.peak', {
      volume: formatQuantity(peak.dailyVolumeM3, 'dailyVolume'),
      month: formatMonth(peak.month),
    });
  }

  return (
    <SwitchCard
      icon={ThermometerSun}
      title={t('demand.heat.label')}
      summary={describeAllowance()}
      isOn={isOn}
      onToggle={() => setValue(`demands.${index}.livestock.hasHeatAllowance`, !isOn)}
    />
  );
}
