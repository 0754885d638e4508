import type { ReactElement, ReactNode } from 'react';
import { AlertBanner } from '@/components/ui/AlertBanner';
import { Screen } from '@/components/ui/Screen';
import { useDraftState } from '@/contexts/DraftContext';
import { useLocalizer } from '@/contexts/LocalizerContext';
import type { DraftStep } from '@/types/draft';
import { StepHeader } from './StepHeader';

type Props = { step: DraftStep; children: ReactNode; footer: ReactNode };

export function StepScreen({ step, children, footer }: Props): ReactElement {
  const { t } = useLocalizer();
  const hasSaveFailed = useDraftState((state) => state.failedOperation === 'save');

  return (
    <Screen header={<StepHeader step={step} />} footer={footer}>
      {hasSaveFailed && <AlertBanner severity="warning" message={t('errors.draft.save')} />}
      {children}
    </Screen>
  );
}
