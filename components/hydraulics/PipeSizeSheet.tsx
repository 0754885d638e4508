import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { CardHeader } from '@/components/ui/CardHeader';
import { ErrorMessage } from '@/components/ui/ErrorMessage';
import { OptionRow } from '@/components/ui/OptionRow';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { useLocalizer } from '@/contexts/LocalizerContext';
import { assessPipe } from '@/domain/hydraulics/pipeAdvice';
import { listPipeSeries } from '@/domain/hydraulics/pipeCatalog';
import { selectPipeSize } from '@/draft/hydraulicsUpdates';
import { useHydraulicsUpdate } from '@/draft/useDraftForm';
import type { PipePreview } from '@/draft/usePipePreview';
import { joinPhrases } from '@/presenters/detail';
import {
  describeMissingRecommendation,
  formatInnerDiameter,
  formatPipeSeries,
  formatPipeSize,
} from '@/presenters/pipe';
import type { PipeSize } from '@/types/pipe';
import { buildPipeBadge } from './pipeBadge';

type Props = { preview: PipePreview; onClose: () => void };

/** Mounts scrolled to `recommendedSize`. */
export function PipeSizeSheet({
  preview: { selection, duty, recommendedSize, size: currentSize },
  onClose,
}: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, formatQuantity } = localizer;
  const updateHydraulics = useHydraulicsUpdate();
  const seriesList = listPipeSeries(selection);
  const [seriesId, setSeriesId] = useState(recommendedSize?.seriesId ?? seriesList[0].id);
  const [recommendedY, setRecommendedY] = useState(0);
  const sizes = seriesList.flatMap((series) => (series.id === seriesId ? series.sizes : []));

  function selectSize(size: PipeSize): void {
    updateHydraulics((values, format) => selectPipeSize(values, size, format));
    onClose();
  }

  function renderSize(size: PipeSize): ReactElement {
    const isRecommended = size === recommendedSize;
    const assessment = duty && assessPipe(duty, size);
    const badge = assessment && buildPipeBadge(assessment, isRecommended, t);
    const title = formatPipeSize(size, localizer);
    const subtitle = joinPhrases([
      formatInnerDiameter(size.innerDiameterMm, localizer),
      assessment && formatQuantity(assessment.velocityMs, 'velocity'),
    ]);
    return (
      <View
        key={size.id}
        onLayout={isRecommended ? (event) => setRecommendedY(event.nativeEvent.layout.y) : undefined}
      >
        <OptionRow
          label={[title, subtitle, badge?.label].filter(Boolean).join(', ')}
          isSelected={size === currentSize}
          onPress={() => selectSize(size)}
        >
          <CardHeader title={title} subtitle={subtitle} trailing={badge && <Badge {...badge} />} />
        </OptionRow>
      </View>
    );
  }

  const seriesField = (
    <SelectField
      label={t('pipes.series')}
      options={seriesList.map((series) => ({ value: series.id, label: formatPipeSeries(series, localizer) }))}
      value={seriesId}
      onChange={setSeriesId}
    />
  );

  return (
    <Sheet
      title={t('pipes.title')}
      header={seriesField}
      scrollTargetY={seriesId === recommendedSize?.seriesId ? recommendedY : 0}
      onClose={onClose}
    >
      <AppText variant="help" tone="secondary">
        {duty
          ? t('pipes.duty', {
              flow: formatQuantity(duty.flowM3h, 'flow'),
              length: formatQuantity(duty.pipeLengthM, 'length'),
            })
          : t('pipes.dutyMissing')}
      </AppText>
      {duty && !recommendedSize && (
        <ErrorMessage message={describeMissingRecommendation({ ...duty, ...selection }, localizer)} />
      )}
      {sizes.map(renderSize)}
    </Sheet>
  );
}
