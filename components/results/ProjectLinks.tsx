import { router } from 'expo-router';
import Cable from 'lucide-react-native/icons/cable';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { RowsCard } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { isCrop } from '@/domain/demand/cropDemand';
import { getInstallationPlan } from '@/domain/plan/supplyStatus';
import { formatEquipmentOverrides } from '@/presenters/equipment';
import { summarizeQuote } from '@/presenters/quote';
import { describeWiringProblem, summarizeWiring } from '@/presenters/wiring';
import type { Project } from '@/types/project';
import { capitalizeFirstLetter } from '@/utils/text';

type Props = { project: Project };

export function ProjectLinks({ project }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { id, input, result } = project;
  const plan = getInstallationPlan(result);
  const overrides = capitalizeFirstLetter(formatEquipmentOverrides(input, localizer));

  return (
    <RowsCard>
      <InfoRow
        icon={SlidersHorizontal}
        title={t(overrides ? 'equipment.own' : 'equipment.link')}
        description={
          overrides ||
          t(input.outletType === 'tank' ? 'equipment.description' : 'equipment.descriptionWithoutTank')
        }
        onPress={() => router.navigate(`/projects/${id}/equipment`)}
      />
      <InfoRow
        icon={GitCompareArrows}
        title={t('compare.title')}
        description={t(input.demands.some(isCrop) ? 'compare.cropDescription' : 'compare.description')}
        onPress={() => router.navigate(`/projects/${id}/compare`)}
      />
      {plan && (
        <InfoRow
          icon={Cable}
          title={t('wiring.title')}
          description={summarizeWiring(project, localizer) || t('wiring.description')}
          warning={describeWiringProblem(project, localizer)}
          onPress={() => router.navigate(`/projects/${id}/wiring`)}
        />
      )}
      {plan && (
        <InfoRow
          icon={ReceiptText}
          title={t('quote.title')}
          description={summarizeQuote(project, plan, localizer) || t('quote.description')}
          onPress={() => router.navigate(`/projects/${id}/quote`)}
        />
      )}
    </RowsCard>
  );
}
