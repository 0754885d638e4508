import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useDraftStore } from '@/contexts/DraftContext';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSettings } from '@/contexts/SettingsContext';
import { NewerSchemaError } from '@/services/ProjectStore';
import { FatalErrorScreen } from './FatalErrorScreen';

type Props = { children: ReactNode };

/** Keeps the splash screen visible until the fonts, the settings, the database and the draft are ready. */
export function LaunchGate({ children }: Props): ReactNode {
  const { t } = useLocalizer();
  const { projectStore, errorLog } = useServices();
  const draftStore = useDraftStore();
  const { isReady: areSettingsReady } = useSettings();
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    Inter_700Bold,
  });
  const storageQuery = useQuery({
    queryKey: ['storageOpened'],
    queryFn: () => Promise.all([projectStore.open(), draftStore.getState().restoreDraft()]),
  });
  const isSettled = (areFontsLoaded || fontError !== null) && areSettingsReady && !storageQuery.isPending;

  useEffect(() => {
    if (isSettled) hideSplashScreen();
  }, [isSettled]);

  useEffect(() => {
    if (fontError) errorLog.logError('loadFonts', fontError);
  }, [errorLog, fontError]);

  if (!isSettled) return null;
  if (storageQuery.isSuccess) return children;

  const failure = storageQuery.error instanceof NewerSchemaError ? 'newerDatabase' : 'openDatabase';
  return (
    <FatalErrorScreen
      title={t(`errors.${failure}.title`)}
      message={t(`errors.${failure}.message`)}
      onRetry={storageQuery.refetch}
    />
  );
}
