import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash-2';
import { memo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { TouchableRipple } from 'react-native-paper';
import { AppText } from '@/components/ui/AppText';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import type { ProjectSummary } from '@/types/project';
import { DeleteProjectDialog } from './DeleteProjectDialog';
import { ProjectCard } from './ProjectCard';

type Props = { summary: ProjectSummary; onDelete: (id: string) => void };

/** Adds swipe-to-delete to a project's card. */
export const ProjectRow = memo(function ProjectRow({ summary, onDelete }: Props): ReactElement {
  const { t } = useLocalizer();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  function pressCard(): void {
    // A drag also ends in a press, which must not open the project.
    if (!isSwiped) router.navigate(`/projects/${summary.id}`);
  }

  function closeDialog(): void {
    setIsConfirming(false);
    swipeableRef.current?.close();
  }

  function confirmDeletion(): void {
    closeDialog();
    onDelete(summary.id);
  }

  function renderDeleteAction(): ReactElement {
    return (
      <TouchableRipple
        role="button"
        accessibilityLabel={t('common.delete')}
        aria-hidden={!isSwiped}
        onPress={() => setIsConfirming(true)}
        rippleColor={colors.rippleOnDark}
        style={styles.deleteAction}
      >
        <View style={styles.deleteContent}>
          <Trash size={sizes.iconLarge} color={colors.text} />
          <AppText variant="badge">{t('common.delete')}</AppText>
        </View>
      </TouchableRipple>
    );
  }

  return (
    <>
      <Swipeable
        ref={swipeableRef}
        renderRightActions={renderDeleteAction}
        overshootRight={false}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableClose={() => setIsSwiped(false)}
        containerStyle={[styles.swipeable, isSwiped && styles.swiped]}
      >
        <ProjectCard summary={summary} onPress={pressCard} onDeleteAction={() => setIsConfirming(true)} />
      </Swipeable>
      {isConfirming && (
        <DeleteProjectDialog name={summary.name} onConfirm={confirmDeletion} onCancel={closeDialog} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  swipeable: { borderRadius: radii.control },
  swiped: { backgroundColor: colors.destructive },
  deleteAction: { minWidth: 88, justifyContent: 'center', paddingHorizontal: spacing.gap },
  deleteContent: { alignItems: 'center', gap: spacing.tiny },
});
