import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { useServices } from '@/contexts/ServicesContext';
import { FatalErrorScreen } from './FatalErrorScreen';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useLocalizer();
  const { errorLog } = useServices();
  useEffect(() => errorLog.logError('render', error), [errorLog, error]);
  // A crash during launch unmounts LaunchGate before it hides the splash screen.
  useEffect(() => hideSplashScreen(), []);

  return (
    <FatalErrorScreen title={t('errors.crash.title')} message={t('errors.crash.message')} onRetry={retry} />
  );
}
