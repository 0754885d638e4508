import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { ConfirmDialog } from './ConfirmDialog';

type Props = {
  isActive: boolean;
  message: string;
  /** Offers to leave without discarding. */
  keepLabel?: string;
  onDiscard?: () => void;
};

/** While `isActive`, asks for a confirmation before the screen that renders it is removed. */
export function LeaveGuard({ isActive, message, keepLabel, onDiscard }: Props): ReactElement | null {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isFocused && isActive, ({ data }) => setExitAction(data.action));
  if (!exitAction) return null;

  function discardAndExit(action: NavigationAction): void {
    navigation.dispatch(action);
    onDiscard?.();
  }

  return (
    <ConfirmDialog
      title={t('draft.exit.title')}
      message={message}
      alternative={
        keepLabel ? { label: keepLabel, onPress: () => navigation.dispatch(exitAction) } : undefined
      }
      confirm={{ label: t('draft.discard'), onPress: () => discardAndExit(exitAction) }}
      cancel={{ label: t('common.cancel'), onPress: () => setExitAction(null) }}
    />
  );
}
