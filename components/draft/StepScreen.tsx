import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlertBanner } from '@/components/ui/AlertBanner';
import { AppText } from '@/components/ui/AppText';
import { BackButton, Header, HEADER_MAX_FONT_SCALE } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { colors, spacing } from '@/constants/theme';
import { useDraftState } from '@/contexts/DraftContext';
import { useLocalizer } from '@/contexts/LocalizerContext';

const STEPS = ['site', 'demand', 'hydraulics'] as const;

type Props = { step: (typeof STEPS)[number]; children: ReactNode; footer: ReactNode };

export function StepScreen({ step, children, footer }: Props): ReactElement {
  const { t } = useLocalizer();
  const hasSaveFailed = useDraftState((state) => state.failedOperation === 'save');
  const stepIndex = STEPS.indexOf(step);

  const header = (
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
        <AppText
          variant="help"
          color={colors.textSecondary}
          maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
          style={styles.stepCount}
        >
          {t('draft.step', { step: stepIndex + 1, total: STEPS.length })}
        </AppText>
      }
      rule={
        <View style={styles.progressBar}>
          {STEPS.map((name, index) => (
            <View key={name} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
          ))}
        </View>
      }
    />
  );

  return (
    <Screen header={header} footer={footer}>
      {hasSaveFailed && <AlertBanner severity="warning" message={t('errors.draft.save')} />}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stepCount: { paddingRight: spacing.gap },
  progressBar: { flexDirection: 'row', gap: spacing.tiny },
  segment: { flex: 1, height: 3, backgroundColor: colors.surfaceBorder },
  reachedSegment: { backgroundColor: colors.accent },
});
