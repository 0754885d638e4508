import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash-2';
import { memo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { TouchableRipple } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { AppText } from '@/components/ui/AppText';
import { colors, MOTION_DURATION_MS, radii, sizes, spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import type { ProjectSummary } from '@/types/project';
import { DeleteProjectDialog } from './DeleteProjectDialog';
import { ProjectCard } from './ProjectCard';

const TIMING = { duration: MOTION_DURATION_MS };

type Props = { summary: ProjectSummary; isRemoving: boolean; onDelete: (id: string) => void };

/** Adds swipe-to-delete and the removal animation to a project's card. */
export const ProjectRow = memo(function ProjectRow({ summary, isRemoving, onDelete }: Props): ReactElement {
  const { t } = useLocalizer();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const rowHeight = useSharedValue(0);
  const removalStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isRemoving ? 0 : 1, TIMING),
    marginBottom: withTiming(isRemoving ? -rowHeight.get() : spacing.gap, TIMING),
  }));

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
    <Animated.View style={removalStyle} onLayout={(event) => rowHeight.set(event.nativeEvent.layout.height)}>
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
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  swipeable: { borderRadius: radii.control },
  swiped: { backgroundColor: colors.destructive },
  deleteAction: { minWidth: 88, justifyContent: 'center', paddingHorizontal: spacing.gap },
  deleteContent: { alignItems: 'center', gap: spacing.tiny },
});
