import Compass from 'lucide-react-native/icons/compass';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Ruler from 'lucide-react-native/icons/ruler';
import SolarPanel from 'lucide-react-native/icons/solar-panel';
import type { ReactElement } from 'react';
import { RowsCard } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { describeInstallation } from '@/presenters/plan';
import type { Project } from '@/types/project';
import type { InstallationPlan } from '@/types/sizingResult';

const ICONS = { panels: SolarPanel, orientation: Compass, tank: Cylinder, pipe: Ruler };

type Props = { project: Project; plan: InstallationPlan };

export function InstallationCard({ project, plan }: Props): ReactElement {
  return (
    <RowsCard>
      {describeInstallation(project, plan, useLocalizer()).map(({ part, ...texts }) => (
        <InfoRow key={part} icon={ICONS[part]} {...texts} />
      ))}
    </RowsCard>
  );
}
