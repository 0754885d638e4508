import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ErrorMessage } from '@/components/ui/ErrorMessage';
import { Figure } from '@/components/ui/Figure';
import { TotalBar } from '@/components/ui/TotalBar';
import { MONTHS } from '@/constants/months';
import { DAILY_VOLUME_RANGE } from '@/constants/numberFields';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { useNotice } from '@/contexts/NoticeContext';
import { computeTotalVolumeM3 } from '@/domain/demand/dailyVolume';
import { computeDesignDemand } from '@/domain/demand/designDemand';
import { findLowestSunMonth, resolveDesignMonthMode } from '@/domain/demand/designMonth';
import { isWithinRange } from '@/domain/math/ranges';
import { buildCriticalMonthAnswer, needsCriticalMonthAnswer } from '@/draft/criticalMonthQuestion';
import { isDemandEmpty } from '@/draft/demandValues';
import { syncDemands } from '@/draft/hydraulicsUpdates';
import {
  useDemandPreview,
  useDraftForm,
  useHydraulicsUpdate,
  type DemandPreview,
} from '@/draft/useDraftForm';
import { describeVolumeError } from '@/presenters/demand';
import type { DemandInput, DesignMonthMode } from '@/types/project';
import type { Region } from '@/types/region';
import { CriticalMonthSheet } from './CriticalMonthSheet';

type Props = { region: Region; onRemoveOpenDemand: () => void };

/** The running total and Next, which resolves the design month before it checks the total. */
export function DemandFooter({ region, onRemoveOpenDemand }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, formatMonth } = localizer;
  const { showNotice } = useNotice();
  const { getValues, setValue, trigger } = useDraftForm();
  const updateHydraulics = useHydraulicsUpdate();
  const preview = useDemandPreview(region);
  const [isMonthSheetOpen, setIsMonthSheetOpen] = useState(false);
  const volumeError = preview && describeVolumeError(preview.designDemand, localizer);

  function continueWithMode(input: DemandInput, designMonthMode: DesignMonthMode): void {
    setValue('site.designMonthMode', designMonthMode);
    const { dailyVolumeM3 } = computeDesignDemand({ ...input, designMonthMode }, region);
    if (!isWithinRange(dailyVolumeM3, DAILY_VOLUME_RANGE)) return;

    const outletType = getValues('hydraulics.outletType');
    updateHydraulics((values, format) => syncDemands(values, input.demands, format));
    if (getValues('hydraulics.outletType') !== outletType)
      showNotice(t('outlet.resetToTank'), '/draft/hydraulics');
    router.navigate('/draft/hydraulics');
  }

  function confirmDesignMonthMode(input: DemandInput, designMonthMode: DesignMonthMode): void {
    setIsMonthSheetOpen(false);
    setValue('criticalMonthAnswer', buildCriticalMonthAnswer(input.demands, region));
    continueWithMode(input, designMonthMode);
  }

  function submitStep(): void {
    Keyboard.dismiss();
    if (!preview) return void trigger('demands', { shouldFocus: true });
    if (isDemandEmpty(getValues(`demands.${getValues('openDemandIndex')}`))) onRemoveOpenDemand();

    const { input, designDemand } = preview;
    if (needsCriticalMonthAnswer(input, region, getValues('criticalMonthAnswer')))
      return setIsMonthSheetOpen(true);

    const mode = resolveDesignMonthMode(input, region);
    if (mode !== input.designMonthMode && !volumeError) {
      const months = {
        lowest: formatMonth(findLowestSunMonth(region)),
        critical: formatMonth(designDemand.usedMonth),
      };
      showNotice(t('criticalMonth.switched', months), '/draft/hydraulics');
    }
    continueWithMode(input, mode);
  }

  function describeTotal({ input, designDemand: { dailyVolumeM3, usedMonth } }: DemandPreview): string {
    const isConstant = MONTHS.every(
      (month) => computeTotalVolumeM3(input.demands, region, month) === dailyVolumeM3,
    );
    return isConstant
      ? t('figures.waterNeeded')
      : t('figures.waterNeededIn', { month: formatMonth(usedMonth) });
  }

  return (
    <>
      {volumeError && <ErrorMessage message={volumeError} />}
      <TotalBar
        label={preview ? describeTotal(preview) : t('figures.waterNeeded')}
        total={<Figure value={preview?.designDemand.dailyVolumeM3 ?? null} kind="dailyVolume" />}
      >
        <Button label={t('common.next')} trailingIcon={ArrowRight} onPress={submitStep} />
      </TotalBar>
      {isMonthSheetOpen && preview && (
        <CriticalMonthSheet
          demands={preview.input.demands}
          region={region}
          onConfirm={(mode) => confirmDesignMonthMode(preview.input, mode)}
          onClose={() => setIsMonthSheetOpen(false)}
        />
      )}
    </>
  );
}
