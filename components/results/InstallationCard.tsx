import Compass from 'lucide-react-native/icons/compass';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Ruler from 'lucide-react-native/icons/ruler';
import SolarPanel from 'lucide-react-native/icons/solar-panel';
import type { ReactElement } from 'react';
import { Card, Divider } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { useLocalizer } from '@/contexts/LocalizerContext';
import type { ProjectInput } from '@/types/project';
import type { InstallationPlan } from '@/types/sizingResult';
import { describeInstallation } from '@/presenters/plan';

type Props = { input: ProjectInput; plan: InstallationPlan };

export function InstallationCard({ input, plan }: Props): ReactElement {
  const { panels, orientation, tank, pipe } = describeInstallation(input, plan, useLocalizer());
  return (
    <Card variant="rows">
      <InfoRow icon={SolarPanel} {...panels} />
      <Divider isInset />
      <InfoRow icon={Compass} {...orientation} />
      <Divider isInset />
      <InfoRow icon={Cylinder} {...tank} />
      <Divider isInset />
      <InfoRow icon={Ruler} {...pipe} />
    </Card>
  );
}
