import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { CardHeader } from '@/components/ui/CardHeader';
import { ErrorMessage } from '@/components/ui/ErrorMessage';
import { OptionRow } from '@/components/ui/OptionRow';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { colors } from '@/constants/theme';
import { useLocalizer } from '@/contexts/LocalizerContext';
import type { PipeDuty } from '@/domain/hydraulics/pipeHydraulics';
import { assessPipe } from '@/domain/hydraulics/pipeAdvice';
import { listPipeSeries, type PipeSelection } from '@/domain/hydraulics/pipeCatalog';
import type { PipeSize } from '@/types/pipe';
import { joinPhrases } from '@/presenters/detail';
import {
  formatInnerDiameter,
  formatPipeSeries,
  formatPipeSize,
  formatRatedPipeSize,
} from '@/presenters/pipe';
import { buildPipeStatusBadge } from './pipeStatusBadge';

type Props = {
  selection: PipeSelection;
  duty: PipeDuty | null;
  recommendedSize: PipeSize | null;
  onSelect: (size: PipeSize) => void;
  onClose: () => void;
};

export function PipeSizeSheet({ selection, duty, recommendedSize, onSelect, onClose }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, formatQuantity } = localizer;
  const seriesList = listPipeSeries(selection);
  const [seriesId, setSeriesId] = useState(seriesList[0].id);
  const sizes = seriesList.flatMap((series) => (series.id === seriesId ? series.sizes : []));

  function renderSize(size: PipeSize): ReactElement {
    const assessment = duty && assessPipe(duty, size);
    const title = formatPipeSize(size, localizer);
    const subtitle = joinPhrases([
      formatInnerDiameter(size.innerDiameterMm, localizer),
      assessment && formatQuantity(assessment.velocityMs, 'velocity'),
    ]);
    const badge: BadgeProps | null =
      size === recommendedSize
        ? { label: t('common.recommended'), tone: 'accent' }
        : assessment && buildPipeStatusBadge(assessment.pipeStatus, t);
    return (
      <OptionRow
        key={size.id}
        label={[title, subtitle, badge?.label].filter(Boolean).join(', ')}
        isSelected={size.id === selection.pipeSizeId}
        onPress={() => onSelect(size)}
      >
        <CardHeader title={title} subtitle={subtitle} trailing={badge && <Badge {...badge} />} />
      </OptionRow>
    );
  }

  return (
    <Sheet title={t('pipes.title')} onClose={onClose}>
      <AppText variant="help" color={colors.cardTextSecondary}>
        {duty
          ? t('pipes.duty', {
              flow: formatQuantity(duty.flowM3h, 'flow'),
              length: formatQuantity(duty.pipeLengthM, 'length'),
            })
          : t('pipes.dutyMissing')}
      </AppText>
      <SelectField
        label={t('pipes.series')}
        isOnCard
        options={seriesList.map((series) => ({
          value: series.id,
          label: formatPipeSeries(series, localizer),
        }))}
        value={seriesId}
        onChange={setSeriesId}
      />
      {duty && !recommendedSize && <ErrorMessage message={t('pipes.noRecommendation')} isOnCard />}
      {recommendedSize && recommendedSize.seriesId !== seriesId && (
        <Button
          label={t('pipes.useRecommended', { size: formatRatedPipeSize(recommendedSize, localizer) })}
          onPress={() => onSelect(recommendedSize)}
        />
      )}
      {sizes.map(renderSize)}
    </Sheet>
  );
}
