import Ruler from 'lucide-react-native/icons/ruler';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { spacing } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { assessChosenPipe, recommendPipeSize } from '@/domain/hydraulics/pipeAdvice';
import type { PipeSize } from '@/types/pipe';
import type { Region } from '@/types/region';
import { createNumberEntry, getValidValue } from '@/utils/numberEntry';
import { useDraftForm } from '@/draft/useDraftForm';
import { usePipeDuty } from '@/draft/usePipeDuty';
import { joinPhrases } from '@/presenters/detail';
import { formatChosenPipe, formatRatedPipeSize } from '@/presenters/pipe';
import { PipeSizeSheet } from './PipeSizeSheet';
import { buildPipeStatusBadge } from './pipeStatusBadge';

type Props = { region: Region };

/** Shows how the current pipe suits the duty, offers the recommended size, and opens the list of sizes. */
export function PipeSizeCard({ region }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, inputFormat, formatQuantity } = localizer;
  const { control, setValue } = useDraftForm();
  const {
    pipeMaterial,
    pipeSizeId,
    pipeDiameterMm: diameterEntry,
  } = useWatch({ control, name: 'hydraulics' });
  const duty = usePipeDuty(region);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const selection = { pipeMaterial, pipeSizeId, countryCode: region.countryCode };
  const pipeDiameterMm = getValidValue(diameterEntry, 'pipeDiameterMm', inputFormat);
  const recommendedSize = duty && recommendPipeSize({ ...duty, ...selection });

  function describePipe(): { description: string; badge?: BadgeProps } {
    if (pipeDiameterMm === null) {
      return { description: t(duty && !recommendedSize ? 'pipes.noRecommendation' : 'pipes.prompt') };
    }
    const pipeName = formatChosenPipe({ pipeSizeId, pipeDiameterMm }, localizer);
    if (!duty) return { description: pipeName };

    const { velocityMs, pipeStatus } = assessChosenPipe({ ...duty, ...selection }, pipeDiameterMm);
    return {
      description: joinPhrases([pipeName, formatQuantity(velocityMs, 'velocity')]),
      badge: buildPipeStatusBadge(pipeStatus, t),
    };
  }

  function selectSize(size: PipeSize): void {
    setValue(
      'hydraulics.pipeDiameterMm',
      createNumberEntry(size.innerDiameterMm, 'pipeDiameterMm', inputFormat),
      { shouldValidate: true },
    );
    setValue('hydraulics.pipeSizeId', size.id);
    setIsSheetOpen(false);
  }

  const { description, badge } = describePipe();
  return (
    <Card variant="rows">
      <InfoRow
        icon={Ruler}
        title={t('pipes.title')}
        description={description}
        trailing={badge && <Badge {...badge} />}
        trailingLabel={badge?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {recommendedSize && diameterEntry.text.trim() === '' && (
        <Button
          label={t('pipes.useRecommended', { size: formatRatedPipeSize(recommendedSize, localizer) })}
          onPress={() => selectSize(recommendedSize)}
          style={styles.recommendation}
        />
      )}
      {isSheetOpen && (
        <PipeSizeSheet
          selection={selection}
          duty={duty}
          recommendedSize={recommendedSize}
          onSelect={selectSize}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  recommendation: { marginHorizontal: spacing.gutter, marginBottom: spacing.gutter },
});
