import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card, Divider } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { DetailList } from '@/components/ui/DetailList';
import { PlaceholderCard } from '@/components/ui/PlaceholderCard';
import { colors } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import type { Region } from '@/types/region';
import { useDemandPreview } from '@/draft/useDraftForm';
import { describeCropWaterUse } from '@/presenters/designPoint';

type Props = { region: Region };

export function CropWaterUseCard({ region }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, formatMonth } = localizer;
  const preview = useDemandPreview(region);
  if (!preview) return <PlaceholderCard icon={Sprout} message={t('demand.crop.waterUsePlaceholder')} />;

  return (
    <Card>
      <CardHeader
        title={t('demand.crop.waterUse', { month: formatMonth(preview.designDemand.usedMonth) })}
        trailing={<Badge tone="accent" label={t('designMonth.label')} />}
      />
      <Divider />
      <DetailList details={describeCropWaterUse(preview.input, preview.designDemand, localizer)} />
      <AppText variant="caption" color={colors.cardTextSecondary}>
        {t('demand.crop.assumptions')}
      </AppText>
    </Card>
  );
}
