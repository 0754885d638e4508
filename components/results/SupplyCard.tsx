import { memo, type ReactElement } from 'react';
import { ChartCard } from '@/components/ui/ChartCard';
import { StatusBox } from '@/components/ui/StatusLine';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { buildSupplyChart } from '@/graphics/monthlyCharts';
import { describeSupplyStatus, explainSupplyStatus } from '@/presenters/supplyStatus';
import type { SizedSystem } from '@/types/project';
import type { InstallationPlan } from '@/types/sizingResult';

type Props = { system: SizedSystem; plan: InstallationPlan };

export const SupplyCard = memo(function SupplyCard({ system, plan }: Props): ReactElement {
  const localizer = useLocalizer();
  const { usedMonth, warnings } = system.result;

  return (
    <ChartCard
      title={localizer.t('supply.title')}
      height={136}
      buildChart={(frame) => buildSupplyChart({ plan, designMonth: usedMonth }, frame, localizer)}
    >
      <StatusBox
        {...describeSupplyStatus(plan, warnings, localizer)}
        explanation={explainSupplyStatus(system, plan, localizer)}
      />
    </ChartCard>
  );
});
