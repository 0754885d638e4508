import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ErrorMessage } from '@/components/ui/ErrorMessage';
import { Figure } from '@/components/ui/Figure';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { INPUT_RANGES } from '@/constants/limits';
import { colors } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { useNotice } from '@/contexts/NoticeContext';
import { computeDesignDemand } from '@/domain/demand/designDemand';
import { findCriticalMonth, findLowestSunMonth, resolveDesignMonthMode } from '@/domain/demand/designMonth';
import { isWithinRange } from '@/domain/math/ranges';
import type { DesignMonthMode } from '@/types/project';
import type { Region } from '@/types/region';
import { useDemandPreview, useDraftForm, type DemandPreview } from '@/draft/useDraftForm';
import { describeVolumeError } from '@/presenters/numberError';
import { CriticalMonthSheet } from './CriticalMonthSheet';

type Props = { region: Region };

/** The running total and Next, which resolves a crop's design month before it checks the total. */
export function DemandFooter({ region }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, formatMonth } = localizer;
  const { showNotice } = useNotice();
  const { getValues, setValue, trigger } = useDraftForm();
  const preview = useDemandPreview(region);
  const [isMonthSheetOpen, setIsMonthSheetOpen] = useState(false);
  const volumeError = preview && describeVolumeError(preview.designDemand, localizer);

  function continueWithMode({ input }: DemandPreview, designMonthMode: DesignMonthMode): void {
    setValue('site.designMonthMode', designMonthMode);
    const { dailyVolumeM3 } = computeDesignDemand({ ...input, designMonthMode }, region);
    if (isWithinRange(dailyVolumeM3, INPUT_RANGES.dailyVolumeM3)) router.navigate('/draft/hydraulics');
  }

  function confirmDesignMonthMode(currentPreview: DemandPreview, designMonthMode: DesignMonthMode): void {
    setIsMonthSheetOpen(false);
    setValue('hasAnsweredCriticalMonth', true);
    continueWithMode(currentPreview, designMonthMode);
  }

  async function submitStep(): Promise<void> {
    Keyboard.dismiss();
    await trigger('demand', { shouldFocus: true });
    if (!preview) return;

    const mode = resolveDesignMonthMode(preview.input, region);
    const lowestMonth = findLowestSunMonth(region);
    const criticalMonth = findCriticalMonth(preview.input, region);
    if (mode === 'lowest' && criticalMonth !== lowestMonth && !getValues('hasAnsweredCriticalMonth')) {
      setIsMonthSheetOpen(true);
      return;
    }
    if (mode !== preview.input.designMonthMode) {
      showNotice(
        t('criticalMonth.switched', {
          lowest: formatMonth(lowestMonth),
          critical: formatMonth(criticalMonth),
        }),
      );
    }
    continueWithMode(preview, mode);
  }

  return (
    <>
      {volumeError && <ErrorMessage message={volumeError} />}
      <View style={layoutStyles.spreadRow}>
        <View accessible>
          <AppText variant="help" color={colors.textSecondary}>
            {t('figures.waterNeeded')}
          </AppText>
          {preview ? (
            <Figure value={preview.designDemand.dailyVolumeM3} kind="dailyVolume" isOnDark />
          ) : (
            <AppText variant="figure" color={colors.textMuted}>
              —
            </AppText>
          )}
        </View>
        <Button
          label={t('common.next')}
          trailingIcon={ArrowRight}
          onPress={submitStep}
          style={styles.button}
        />
      </View>
      {isMonthSheetOpen && preview && (
        <CriticalMonthSheet
          demand={preview.input}
          region={region}
          onConfirm={(mode) => confirmDesignMonthMode(preview, mode)}
          onClose={() => setIsMonthSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: '42%' },
});
