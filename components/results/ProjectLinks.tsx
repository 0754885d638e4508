import { router } from 'expo-router';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { RowsCard } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { isCrop } from '@/domain/demand/cropDemand';
import { formatEquipmentOverrides } from '@/presenters/equipment';
import type { Project } from '@/types/project';
import { capitalizeFirstLetter } from '@/utils/text';

type Props = { project: Project };

export function ProjectLinks({ project: { id, input } }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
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
    </RowsCard>
  );
}
