import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Badge } from '@/components/ui/Badge';
import { ChartCard } from '@/components/ui/ChartCard';
import { PlaceholderCard } from '@/components/ui/PlaceholderCard';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { findLowestSunMonth } from '@/domain/demand/designMonth';
import { buildSunChart } from '@/graphics/monthlyCharts';
import { useDraftForm } from '@/draft/useDraftForm';

export function SunChartCard(): ReactElement {
  const localizer = useLocalizer();
  const { t, formatMonth } = localizer;
  const { control } = useDraftForm();
  const [region, fixedMonth] = useWatch({ control, name: ['site.region', 'site.designMonth'] });
  if (!region) return <PlaceholderCard icon={ChartColumn} message={t('site.chartPlaceholder')} />;

  return (
    <ChartCard
      title={t('figures.psh')}
      badge={
        <Badge
          tone="accent"
          label={t('site.lowestMonth', { month: formatMonth(findLowestSunMonth(region)) })}
        />
      }
      height={128}
      buildChart={(frame) => buildSunChart({ region, fixedMonth }, frame, localizer)}
    />
  );
}
