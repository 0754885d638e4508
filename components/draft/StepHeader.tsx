import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useHasLargeText } from '@/components/ui/FontScaleLimit';
import { BackButton, Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { colors, spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { DRAFT_STEPS, type DraftStep } from '@/types/draft';

type Props = { step: DraftStep };

export function StepHeader({ step }: Props): ReactElement {
  const { t } = useLocalizer();
  const stepIndex = DRAFT_STEPS.indexOf(step);
  const stepLabel = t('draft.step', { step: stepIndex + 1, total: DRAFT_STEPS.length });
  const hasLargeText = useHasLargeText();

  return (
    <Header
      title={t(`${step}.title`)}
      leading={
        stepIndex === 0 ? (
          <IconButton label={t('common.close')} icon={X} onPress={router.back} />
        ) : (
          <BackButton />
        )
      }
      trailing={
        <AppText variant="help" tone="secondary" accessibilityLabel={stepLabel} style={styles.stepCount}>
          {hasLargeText ? `${stepIndex + 1}/${DRAFT_STEPS.length}` : stepLabel}
        </AppText>
      }
      rule={
        <View style={styles.progressBar}>
          {DRAFT_STEPS.map((name, index) => (
            <View key={name} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
          ))}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  stepCount: { paddingRight: spacing.gap },
  progressBar: { flexDirection: 'row', gap: spacing.tiny },
  segment: { flex: 1, height: 3, backgroundColor: colors.surfaceBorder },
  reachedSegment: { backgroundColor: colors.accent },
});
