import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useDraftState } from '@/contexts/DraftContext';
import { useLocalizer } from '@/contexts/LocalizerContext';

/** Asks what to do with a changed draft when the user leaves the steps from the screen that renders this. */
export function ExitGuard(): ReactElement | null {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const hasChanges = useDraftState((state) => state.hasChanges);
  const discardDraft = useDraftState((state) => state.discardDraft);
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isFocused && hasChanges, ({ data }) => setExitAction(data.action));
  if (!exitAction) return null;

  function discardAndExit(action: NavigationAction): void {
    navigation.dispatch(action);
    discardDraft();
  }

  return (
    <ConfirmDialog
      title={t('draft.exit.title')}
      message={t('draft.exit.message')}
      alternative={{ label: t('draft.exit.finishLater'), onPress: () => navigation.dispatch(exitAction) }}
      confirm={{ label: t('draft.discard'), onPress: () => discardAndExit(exitAction) }}
      cancel={{ label: t('common.cancel'), onPress: () => setExitAction(null) }}
    />
  );
}
