import { useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useDraftStore } from '@/contexts/DraftContext';
import { DRAFT_STEPS } from '@/types/draft';

/** Called by the first step. Opens the step that last had focus, with the earlier steps under it for Back. */
export function useStepRestoration(): void {
  const navigation = useNavigation();
  const draftStore = useDraftStore();
  const [storedStep] = useState(() => draftStore.getState().draft?.step ?? 'site');

  useEffect(() => {
    if (storedStep === 'site') return;
    const index = DRAFT_STEPS.indexOf(storedStep);
    navigation.dispatch((state) => {
      const routes = DRAFT_STEPS.slice(0, index + 1).map((name) => ({
        name,
        // A route that keeps its key stays mounted.
        key: state.routes.find((route) => route.name === name)?.key,
      }));
      return CommonActions.reset({ index, routes });
    });
  }, [navigation, storedStep]);
}
