import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { AlertBanner } from '@/components/ui/AlertBanner';
import { Screen } from '@/components/ui/Screen';
import { useDraftState } from '@/contexts/DraftContext';
import { useLocalizer } from '@/contexts/LocalizerContext';
import type { DraftStep } from '@/types/draft';
import { StepHeader } from './StepHeader';

type Props = { step: DraftStep; children: ReactNode; footer: ReactNode; contentKey?: string };

export function StepScreen({ step, children, ...screenProps }: Props): ReactElement {
  const { t } = useLocalizer();
  const hasSaveFailed = useDraftState((state) => state.failedOperation === 'save');
  const setStep = useDraftState((state) => state.setStep);
  useFocusEffect(useCallback(() => setStep(step), [setStep, step]));

  return (
    <Screen header={<StepHeader step={step} />} {...screenProps}>
      {hasSaveFailed && <AlertBanner severity="warning" message={t('errors.draft.save')} />}
      {children}
    </Screen>
  );
}
