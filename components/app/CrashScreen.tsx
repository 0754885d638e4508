import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { BrandHeader } from './BrandHeader';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useLocalizer();
  // A crash during launch unmounts LaunchGate before it hides the splash screen.
  useEffect(() => hideSplashScreen(), []);

  return (
    <Screen header={<BrandHeader />}>
      <ErrorState title={t('errors.crash.title')} message={t('errors.crash.message')} onRetry={retry} />
    </Screen>
  );
}
