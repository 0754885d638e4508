import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import type { ReactElement } from 'react';
import { BackButton, Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { getInstallationPlan } from '@/domain/plan/supplyStatus';
import type { Project } from '@/types/project';
import type { InstallationPlan } from '@/types/sizingResult';
import { ProjectLoader } from './ProjectLoader';

type Props = { title: string; renderPlan: (project: Project, plan: InstallationPlan) => ReactElement };

/** A `ProjectLoader` for a screen that needs an installation plan. */
export function PlanLoader({ title, renderPlan }: Props): ReactElement {
  const { t } = useLocalizer();

  function renderProject(project: Project): ReactElement {
    const plan = getInstallationPlan(project.result);
    if (plan) return renderPlan(project, plan);
    return (
      <Screen header={<Header title={title} leading={<BackButton />} />}>
        <StatusMessage
          icon={OctagonAlert}
          title={t('quote.unavailable.title')}
          message={t('quote.unavailable.message')}
        />
      </Screen>
    );
  }

  return <ProjectLoader renderProject={renderProject} />;
}
