import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card, Divider } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { DetailList } from '@/components/ui/DetailList';
import { PlaceholderCard } from '@/components/ui/PlaceholderCard';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { isCrop } from '@/domain/demand/cropDemand';
import { findCriticalMonth } from '@/domain/demand/designMonth';
import { useDemandPreview } from '@/draft/useDraftForm';
import { describeCropWaterUse } from '@/presenters/demand';
import type { Region } from '@/types/region';

type Props = { index: number; region: Region };

export function CropWaterUseCard({ index, region }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, formatMonth } = localizer;
  const preview = useDemandPreview(region);
  const crop = preview?.input.demands[index];
  if (!crop || !isCrop(crop))
    return <PlaceholderCard icon={Sprout} message={t('demand.crop.waterUsePlaceholder')} />;

  const { usedMonth } = preview.designDemand;
  const isActiveInDesignMonth = crop.activeMonths.includes(usedMonth);
  const month = isActiveInDesignMonth ? usedMonth : findCriticalMonth([crop], region);
  return (
    <Card>
      <CardHeader
        title={t('demand.crop.waterUse', { month: formatMonth(month) })}
        trailing={isActiveInDesignMonth && <Badge tone="accent" label={t('designMonth.label')} />}
      />
      <Divider />
      <DetailList details={describeCropWaterUse({ crop, region, month }, localizer)} />
      <AppText variant="caption" tone="secondary">
        {t('demand.crop.assumptions')} {t('demand.crop.et0Note')}
      </AppText>
    </Card>
  );
}
