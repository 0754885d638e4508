import { findPipeSize } from '@/domain/hydraulics/pipeCatalog';
import type { Localizer } from '@/i18n/localizer';
import type { PipeSeries, PipeSize } from '@/types/pipe';
import type { HydraulicsInput } from '@/types/project';
import { NO_BREAK_SPACE } from '@/utils/formatNumber';

const FRACTION_GLYPHS: Record<number, string> = { 0: '', 0.25: '¼', 0.5: '½', 0.75: '¾' };

/** The trade name, such as "32 mm" or "1¼ in". It is the same in both unit systems. */
export function formatPipeSize({ nominalSize, nominalUnit }: PipeSize, { t }: Localizer): string {
  const integerPart = nominalSize < 1 ? '' : Math.floor(nominalSize);
  return `${integerPart}${FRACTION_GLYPHS[nominalSize % 1]}${NO_BREAK_SPACE}${t(`units.${nominalUnit}`)}`;
}

function appendRating(name: string, ratingBar: number | null, { formatQuantity }: Localizer): string {
  return ratingBar === null ? name : `${name}, ${formatQuantity(ratingBar, 'pressure')}`;
}

export function formatRatedPipeSize(size: PipeSize, localizer: Localizer): string {
  return appendRating(formatPipeSize(size, localizer), size.ratingBar, localizer);
}

/** Includes the rating when every size of the series has the same one. */
export function formatPipeSeries({ id, sizes }: PipeSeries, localizer: Localizer): string {
  const hasOneRating = sizes.every((size) => size.ratingBar === sizes[0].ratingBar);
  return appendRating(localizer.t(`pipeSeries.${id}`), hasOneRating ? sizes[0].ratingBar : null, localizer);
}

export function formatInnerDiameter(diameterMm: number, { t, formatQuantity }: Localizer): string {
  return t('pipes.inside', { diameter: formatQuantity(diameterMm, 'diameter') });
}

/** The chosen size's trade name, or else the typed bore. */
export function formatChosenPipe(
  pipe: Pick<HydraulicsInput, 'pipeSizeId' | 'pipeDiameterMm'>,
  localizer: Localizer,
): string {
  const size = findPipeSize(pipe.pipeSizeId);
  return size ? formatPipeSize(size, localizer) : formatInnerDiameter(pipe.pipeDiameterMm, localizer);
}

/** What to ask a seller for: the chosen size with its series and rating, or else the material and the typed bore. */
export function formatPipeSpecification(input: HydraulicsInput, localizer: Localizer): string {
  const size = findPipeSize(input.pipeSizeId);
  return size
    ? `${localizer.t(`pipeSeries.${size.seriesId}`)}, ${formatRatedPipeSize(size, localizer)}`
    : `${localizer.t(`pipeMaterials.${input.pipeMaterial}`)}, ${formatInnerDiameter(input.pipeDiameterMm, localizer)}`;
}
