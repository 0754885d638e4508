import Ruler from 'lucide-react-native/icons/ruler';
import { useState, type ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { useLocalizer } from '@/contexts/LocalizerContext';
import type { PipePreview } from '@/draft/usePipePreview';
import { joinPhrases } from '@/presenters/detail';
import { describeMissingRecommendation, formatInnerDiameter, formatRatedPipeSize } from '@/presenters/pipe';
import { PipeSizeSheet } from './PipeSizeSheet';
import { buildPipeBadge } from './pipeBadge';

type Props = { preview: PipePreview };

/** Shows the pipe that Calculate would use and its status, and opens the list of sizes. */
export function PipeSizeCard({ preview }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { selection, duty, recommendedSize, size, diameterMm, assessment } = preview;
  const badge = assessment && buildPipeBadge(assessment, size !== null && size === recommendedSize, t);

  function describePipe(): string {
    if (size) return joinPhrases([t(`pipeSeries.${size.seriesId}`), t('pipes.change')]);
    if (diameterMm !== null) return formatInnerDiameter(diameterMm, localizer);
    return duty && !recommendedSize
      ? describeMissingRecommendation({ ...duty, ...selection }, localizer)
      : t('pipes.prompt');
  }

  return (
    <Card variant="rows">
      <InfoRow
        icon={Ruler}
        title={size ? formatRatedPipeSize(size, localizer) : t('pipes.title')}
        description={describePipe()}
        trailing={badge && <Badge {...badge} />}
        trailingLabel={badge?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <PipeSizeSheet preview={preview} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}
